import type { Conditions, ForecastHour, WeatherAlert } from "@/api/generated";
import { isStale } from "@/conditions/freshness";
import {
  assessForecastHour,
  hasScores,
  type Assessment,
  type ScoredAssessment,
} from "@/scoring/assessment";
import { DAY_MS, floorTime, HOUR_MS } from "@/time/units";

/** The NWS reissues its grid several times a day. */
const OLD_FORECAST_AGE_MS = DAY_MS;

type ScoredHour = ScoredAssessment & Pick<ForecastHour, "skyCoverPct">;
type ScoredForecast = ReadonlyMap<number, ScoredHour>;

/** The scored forecast as seen from `present.timeMs`. */
export type Outlook = {
  present: Assessment;
  /** `present`, when its wind is a current observation. */
  observation: ScoredAssessment | null;
  currentHourMs: number;
  /** Omits the hours that have no wind value, and therefore no score. */
  hoursByStartMs: ScoredForecast;
  weatherAlerts: WeatherAlert[];
  issuedAtMs: number | null;
  isOld: boolean;
};

const scoredForecasts = new WeakMap<Conditions, ScoredForecast>();

function scoreForecast(conditions: Conditions): ScoredForecast {
  const hoursByStartMs = new Map<number, ScoredHour>();
  for (const hour of conditions.hourlyForecast) {
    const assessment = assessForecastHour(conditions, hour);
    if (hasScores(assessment)) {
      hoursByStartMs.set(assessment.timeMs, { ...assessment, skyCoverPct: hour.skyCoverPct });
    }
  }
  return hoursByStartMs;
}

/** Scores the forecast once per `conditions` object, so later calls take constant time. */
export function getOutlook(conditions: Conditions, present: Assessment): Outlook {
  const hoursByStartMs = scoredForecasts.get(conditions) ?? scoreForecast(conditions);
  scoredForecasts.set(conditions, hoursByStartMs);

  const { windMph: windObservedAt, hourlyForecast: issuedAt } = conditions.observedAt;
  const isObserved = !present.isForecast && !isStale(windObservedAt, present.timeMs);
  const issuedAtMs = issuedAt === null ? null : Date.parse(issuedAt);
  return {
    present,
    observation: isObserved && hasScores(present) ? present : null,
    currentHourMs: floorTime(present.timeMs, HOUR_MS),
    hoursByStartMs,
    weatherAlerts: conditions.weatherAlerts,
    issuedAtMs,
    isOld: issuedAtMs !== null && present.timeMs - issuedAtMs > OLD_FORECAST_AGE_MS,
  };
}

/** The hours that have not ended and that start from `startMs` until, but excluding, `endMs`. */
export function listForecastHours(outlook: Outlook, startMs = 0, endMs = Infinity): ScoredHour[] {
  const firstHourMs = Math.max(startMs, outlook.currentHourMs);
  return [...outlook.hoursByStartMs.values()].filter(
    ({ timeMs }) => timeMs >= firstHourMs && timeMs < endMs,
  );
}
