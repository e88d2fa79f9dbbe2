import type { Conditions } from "@/api/generated";
import { isStale } from "@/conditions/freshness";
import { formatCompassPoint } from "@/format";
import type { Assessment } from "@/scoring/assessment";

const MIN_WIND_MPH = 10;

export type ShelterWind = {
  /** The direction that the wind blows from. */
  directionDeg: number;
  /** "18 mph SSW wind" */
  description: string;
};

/**
 * The wind to find shelter from. Null when it is light, variable, missing or stale, and under a red
 * hazard, where "Sheltered" would read as safe.
 */
export function getShelterWind(conditions: Conditions, assessment: Assessment): ShelterWind | null {
  const { windMph, windDirDeg, isWindForecast, observedAt } = conditions;
  if (windMph === null || windMph < MIN_WIND_MPH || windDirDeg === null) return null;
  if (isStale(observedAt.windMph, assessment.timeMs) || assessment.hazards.length > 0) return null;
  const description = `${windMph} mph ${formatCompassPoint(windDirDeg)} wind`;
  return {
    directionDeg: windDirDeg,
    description: isWindForecast ? `forecast ${description}` : description,
  };
}
