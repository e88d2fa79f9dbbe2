import type { Queryable } from "../database/pool.ts";
import { LAKE, toHundredths } from "../lake.ts";
import type { LevelSeries, Reading } from "../readings/reading.ts";
import { findLatestReading, findNearestReading } from "../readings/repository.ts";
import { DAY_MS, HOUR_MS } from "../time.ts";
import type { LevelStatus } from "./schemas.ts";

export type Level = { levelFt: number; observedAtMs: number; change24hFt: number | null };

export function getLevelStatus(levelFt: number): LevelStatus {
  const differenceHundredths = toHundredths(levelFt) - toHundredths(LAKE.poolFt);
  if (differenceHundredths < -100) return "below";
  if (differenceHundredths <= 100) return "near";
  return differenceHundredths <= 1000 ? "above" : "flood";
}

/** The USGS level, or the USACE elevation when USGS is over an hour old and USACE is newer. */
export async function loadLevel(database: Queryable, nowMs: number): Promise<Level | null> {
  const usgs = await findLatestReading(database, "usgs_level");
  const usgsObservedAtMs = usgs?.observedAtMs ?? -Infinity;
  if (nowMs - usgsObservedAtMs > HOUR_MS) {
    const usace = await findLatestReading(database, "usace_elevation");
    if (usace && usace.observedAtMs > usgsObservedAtMs) {
      return buildLevel(database, "usace_elevation", usace);
    }
  }
  return usgs && buildLevel(database, "usgs_level", usgs);
}

/** The change is measured within one series, because the two gauges differ slightly. */
async function buildLevel(database: Queryable, series: LevelSeries, latest: Reading) {
  const earlier = await findNearestReading(database, series, latest.observedAtMs - DAY_MS, HOUR_MS);
  return {
    levelFt: latest.value,
    observedAtMs: latest.observedAtMs,
    change24hFt: earlier && (toHundredths(latest.value) - toHundredths(earlier.value)) / 100,
  };
}
