import type { Queryable } from "../database/pool.ts";
import { toIsoString } from "../time.ts";
import { updateDailyMeans } from "./dailyMeans.ts";
import { isPlausibleReading, sortAndDeduplicate, type Reading, type Series } from "./reading.ts";

type ReadingRow = { observed_at: Date; value: number };

function toReading(row: ReadingRow | undefined): Reading | null {
  return row ? { observedAtMs: row.observed_at.getTime(), value: row.value } : null;
}

/** Inserts new readings and updates revised ones. It skips implausible ones and deletes nothing. */
export async function saveReadings(
  database: Queryable,
  series: Series,
  readings: Reading[],
): Promise<void> {
  const nowMs = Date.now();
  const plausibleReadings = sortAndDeduplicate(readings).filter((reading) =>
    isPlausibleReading(series, reading, nowMs),
  );
  const [first, last] = [plausibleReadings[0], plausibleReadings.at(-1)];
  if (!first || !last) return;

  await database.query(
    `INSERT INTO readings (series, observed_at, value)
     SELECT $1, * FROM unnest($2::timestamptz[], $3::double precision[])
     ON CONFLICT (series, observed_at) DO UPDATE SET value = excluded.value
     WHERE readings.value <> excluded.value`,
    [
      series,
      plausibleReadings.map((reading) => toIsoString(reading.observedAtMs)),
      plausibleReadings.map((reading) => reading.value),
    ],
  );
  await updateDailyMeans(database, series, {
    startMs: first.observedAtMs,
    endMs: last.observedAtMs,
  });
}

export async function findLatestReading(
  database: Queryable,
  series: Series,
): Promise<Reading | null> {
  const { rows } = await database.query<ReadingRow>(
    "SELECT observed_at, value FROM readings WHERE series = $1 ORDER BY observed_at DESC LIMIT 1",
    [series],
  );
  return toReading(rows[0]);
}

export async function findNearestReading(
  database: Queryable,
  series: Series,
  targetMs: number,
  toleranceMs: number,
): Promise<Reading | null> {
  const { rows } = await database.query<ReadingRow>(
    `SELECT observed_at, value FROM readings
     WHERE series = $1 AND observed_at BETWEEN $2 AND $3
     ORDER BY abs(extract(epoch FROM observed_at - $4)), observed_at
     LIMIT 1`,
    [series, ...[targetMs - toleranceMs, targetMs + toleranceMs, targetMs].map(toIsoString)],
  );
  return toReading(rows[0]);
}
