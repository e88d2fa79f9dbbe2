import type { Conditions, ForecastHour } from "@/api/generated";
import { getStaleReadingTimeMs, isStale } from "@/conditions/freshness";
import { isAlertInEffect } from "@/conditions/weatherAlerts";
import { subtractFeet } from "@/lake";
import { listHazards, type Hazard } from "@/scoring/hazards";
import { computeScores, type Scores } from "@/scoring/scores";
import { isNightAt } from "@/time/daylight";
import { floorTime, HOUR_MS, MINUTE_MS } from "@/time/units";

export type Weather = Omit<ForecastHour, "startsAt" | "skyCoverPct">;

/** The scores and hazards at one time, with the inputs that explain them. */
export type Assessment = {
  timeMs: number;
  weather: Weather;
  poolDifferenceFt: number | null;
  isNight: boolean;
  /** True when the wind, on which every score depends, is forecast rather than observed. */
  isForecast: boolean;
  hazards: Hazard[];
  /** Null without a wind value, because missing wind is not calm. */
  scores: Scores | null;
  /** The time of the stale reading behind this assessment, if there is one. */
  staleReadingTimeMs: number | null;
};

export type ScoredAssessment = Assessment & { scores: Scores };

export function hasScores(assessment: Assessment): assessment is ScoredAssessment {
  return assessment.scores !== null;
}

type AssessmentOptions = {
  weather: Weather;
  timeMs: number;
  /** An NWS alert applies when it covers any part of this span from `timeMs`. */
  durationMs: number;
  isNight: boolean;
  isForecast?: boolean;
  isThunderObserved?: boolean;
  staleReadingTimeMs?: number | null;
};

/** Assesses observed or forecast weather, with the level and the NWS alerts of `conditions`. */
function assessWeather(conditions: Conditions, options: AssessmentOptions): Assessment {
  const { weather, timeMs, durationMs, isNight, isForecast = false } = options;
  const { isThunderObserved = false, staleReadingTimeMs = null } = options;
  const { levelFt, poolFt, levelStatus, weatherAlerts } = conditions;
  const { windMph, gustMph, waveFt, tempF, precipPct, thunderPct } = weather;

  const alertsInEffect = weatherAlerts.filter((alert) =>
    isAlertInEffect(alert, timeMs, timeMs + durationMs),
  );
  const hazards = listHazards({
    alertsInEffect,
    isThunderObserved,
    thunderPct,
    levelStatus,
    tempF,
  });
  const hasWeatherWarning = hazards[0]?.kind === "warning";
  const scores =
    windMph === null
      ? null
      : computeScores({
          windMph,
          gustMph,
          waveFt,
          tempF,
          precipPct,
          levelStatus,
          isNight,
          hasWeatherWarning,
        });

  const poolDifferenceFt = levelFt === null ? null : subtractFeet(levelFt, poolFt);
  return {
    timeMs,
    weather,
    poolDifferenceFt,
    isNight,
    isForecast,
    hazards,
    scores,
    staleReadingTimeMs,
  };
}

/** The chances of rain and thunder are hourly, so cached conditions take them from the forecast. */
function getCurrentChances(conditions: Conditions, nowMs: number) {
  const currentHourMs = floorTime(nowMs, HOUR_MS);
  const [fetchedHour] = conditions.hourlyForecast;
  const hasHourPassed = fetchedHour && Date.parse(fetchedHour.startsAt) < currentHourMs;
  const source = hasHourPassed
    ? conditions.hourlyForecast.find((hour) => Date.parse(hour.startsAt) === currentHourMs)
    : conditions;
  return { precipPct: source?.precipPct ?? null, thunderPct: source?.thunderPct ?? null };
}

/** Assesses the latest readings at the device's time, so that cached conditions age correctly. */
export function assessPresent(conditions: Conditions, nowMs: number): Assessment {
  const { tempF, windMph, gustMph, windDirDeg, waveFt } = conditions;
  return assessWeather(conditions, {
    weather: {
      tempF,
      windMph,
      gustMph,
      windDirDeg,
      waveFt,
      ...getCurrentChances(conditions, nowMs),
    },
    timeMs: nowMs,
    durationMs: MINUTE_MS,
    isNight: isNightAt(nowMs),
    isForecast: conditions.isWindForecast,
    isThunderObserved: conditions.isThunderObserved && !isStale(conditions.observedAt.sky, nowMs),
    staleReadingTimeMs: getStaleReadingTimeMs(conditions, nowMs),
  });
}

/** Assesses a forecast hour from `timeMs`, which defaults to its start, until its end. */
export function assessForecastHour(
  conditions: Conditions,
  hour: ForecastHour,
  timeMs = Date.parse(hour.startsAt),
): Assessment {
  return assessWeather(conditions, {
    weather: hour,
    timeMs,
    durationMs: HOUR_MS - (timeMs % HOUR_MS),
    isNight: isNightAt(timeMs),
    isForecast: true,
  });
}
