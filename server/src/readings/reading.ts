import { isPlausibleLevel } from "../lake.ts";
import { MINUTE_MS } from "../time.ts";

export type Reading = { observedAtMs: number; value: number };

export const USACE_SERIES = [
  "usace_elevation",
  "usace_storage",
  "usace_inflow",
  "usace_outflow",
] as const;

export type UsaceSeries = (typeof USACE_SERIES)[number];
export type LevelSeries = "usgs_level" | "usace_elevation";
export type Series = LevelSeries | UsaceSeries;

/** How far an agency's clock may run ahead of the server's. */
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

// Far above any flow or storage at this dam. It rejects sentinels such as -3.4e38.
const MAX_MAGNITUDE = 5_000_000;

const VALUE_VALIDATORS: Record<Series, (value: number) => boolean> = {
  usgs_level: isPlausibleLevel,
  usace_elevation: isPlausibleLevel,
  usace_storage: (value) => value >= 0 && value < MAX_MAGNITUDE,
  // Inflow is computed from the change in storage, so evaporation can make it negative.
  usace_inflow: (value) => Math.abs(value) < MAX_MAGNITUDE,
  usace_outflow: (value) => value >= 0 && value < MAX_MAGNITUDE,
};

export function isPlausibleReading(series: Series, reading: Reading, nowMs: number): boolean {
  return (
    reading.observedAtMs <= nowMs + MAX_CLOCK_SKEW_MS && VALUE_VALIDATORS[series](reading.value)
  );
}

/** Sorts by ascending time. Of several readings with one timestamp, the last is kept. */
export function sortAndDeduplicate(readings: Reading[]): Reading[] {
  const readingsByTime = new Map(readings.map((reading) => [reading.observedAtMs, reading]));
  return [...readingsByTime.values()].sort((a, b) => a.observedAtMs - b.observedAtMs);
}
