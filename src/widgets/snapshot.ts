import type { Conditions } from "@/api/generated";
import { getLatestReadingTimeMs, getStaleReadingTimeMs, isStale } from "@/conditions/freshness";
import { assessForecastHour, assessPresent, type Assessment } from "@/scoring/assessment";
import { getRecommendation, type Recommendation } from "@/scoring/recommendation";
import { DAY_MS, floorTime, HOUR_MS } from "@/time/units";

const MAX_FORECAST_AGE_MS = DAY_MS;

/** What the widgets and the voice reply report at one time. */
export type Snapshot = {
  conditions: Conditions;
  assessment: Assessment;
  recommendation: Recommendation;
  /** The time of the oldest stale reading, else of the latest reading. */
  readingTimeMs: number | null;
  hasStaleReading: boolean;
};

/** The forecast hour that replaces a stale wind reading at `timeMs`, if there is one. */
function findSubstituteHour(conditions: Conditions, timeMs: number) {
  const { fetchedAt, observedAt, hourlyForecast } = conditions;
  if (!isStale(observedAt.windMph, timeMs)) return undefined;
  if (fetchedAt === null || timeMs - Date.parse(fetchedAt) > MAX_FORECAST_AGE_MS) return undefined;
  return hourlyForecast.find(
    (hour) => Date.parse(hour.startsAt) === floorTime(timeMs, HOUR_MS) && hour.windMph !== null,
  );
}

export function buildSnapshot(conditions: Conditions, timeMs: number): Snapshot {
  const hour = findSubstituteHour(conditions, timeMs);
  const assessment = hour
    ? assessForecastHour(conditions, hour, timeMs)
    : assessPresent(conditions, timeMs);
  const staleReadingTimeMs = getStaleReadingTimeMs(conditions, timeMs);
  return {
    conditions,
    assessment,
    recommendation: getRecommendation(assessment, conditions),
    readingTimeMs: staleReadingTimeMs ?? getLatestReadingTimeMs(conditions),
    hasStaleReading: staleReadingTimeMs !== null,
  };
}
