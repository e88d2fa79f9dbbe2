import type { Queryable } from "../database/pool.ts";
import type { Series } from "../readings/reading.ts";
import { toIsoString, type TimeRange } from "../time.ts";

/** Values by epoch milliseconds, ascending. */
export type ValuesByTime = Map<number, number>;

const QUERIES = {
  hour: `SELECT DISTINCT ON (time) date_trunc('hour', observed_at, 'UTC') AS time, value
         FROM readings
         WHERE series = ANY($1)
           AND observed_at >= $2 AND observed_at < $3::timestamptz + interval '1 hour'
         ORDER BY time, array_position($1, series), observed_at`,
  day: `SELECT DISTINCT ON (time) day_start AS time, value
        FROM daily_means
        WHERE series = ANY($1) AND day_start BETWEEN $2 AND $3
        ORDER BY time, array_position($1, series)`,
};

/**
 * Loads the first reading of each hour, or the mean of each lake day. Each value comes from the
 * first of `seriesByPriority` that has one.
 */
export async function loadValues(
  database: Queryable,
  seriesByPriority: Series[],
  step: keyof typeof QUERIES,
  { startMs, endMs }: TimeRange,
): Promise<ValuesByTime> {
  const { rows } = await database.query<{ time: Date; value: number }>(QUERIES[step], [
    seriesByPriority,
    toIsoString(startMs),
    toIsoString(endMs),
  ]);
  return new Map(rows.map(({ time, value }) => [time.getTime(), value]));
}
