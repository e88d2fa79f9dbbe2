import { MAX_CLOCK_SKEW_MS } from "../readings/reading.ts";
import type { Observation } from "../sources/nws/parseObservations.ts";
import { MINUTE_MS } from "../time.ts";

const MAX_OBSERVATION_AGE_MS = 90 * MINUTE_MS;

/** The observation that supplies each value, as of the last time that a station answered. */
export type StationReport = {
  checkedAtMs: number;
  windMph: Observation | null;
  tempF: Observation | null;
  sky: Observation | null;
};

type ReportField = "windMph" | "tempF" | "sky";

export function isRecentObservation(observation: Observation, nowMs: number): boolean {
  return nowMs - observation.observedAtMs <= MAX_OBSERVATION_AGE_MS;
}

/**
 * `observations` are ordered by station distance, then newest first. Each value comes from the
 * first recent observation that has it, or else from the newest one known.
 */
export function buildStationReport(
  observations: Observation[],
  previousReport: StationReport | undefined,
  nowMs: number,
): StationReport {
  function selectObservation(field: ReportField) {
    const candidates = [...observations, previousReport?.[field]]
      .filter((observation) => observation != null)
      .filter((observation) => observation[field] !== null)
      .filter((observation) => observation.observedAtMs <= nowMs + MAX_CLOCK_SKEW_MS);
    const [newest] = candidates.toSorted((a, b) => b.observedAtMs - a.observedAtMs);
    return candidates.find((candidate) => isRecentObservation(candidate, nowMs)) ?? newest ?? null;
  }

  return {
    checkedAtMs: nowMs,
    windMph: selectObservation("windMph"),
    tempF: selectObservation("tempF"),
    sky: selectObservation("sky"),
  };
}
