import type { Queryable } from "../database/pool.ts";
import { LAKE } from "../lake.ts";
import { toIsoString, type TimeRange } from "../time.ts";
import type { Series } from "./reading.ts";

/** Recomputes the mean of every lake day that has a reading within `range`. */
export async function updateDailyMeans(
  database: Queryable,
  series: Series,
  { startMs, endMs }: TimeRange,
): Promise<void> {
  // An inflow is stamped at the midnight that ends its day, so the offset moves it into that day.
  const timestampOffset = series === "usace_inflow" ? "12 hours" : "0 hours";
  // A day has up to 25 hours. HAVING drops the partial day that this margin adds after `endMs`.
  await database.query(
    `INSERT INTO daily_means (series, day_start, value, reading_count)
     SELECT $1, date_trunc('day', observed_at - $3::interval, $2) AS day_start,
       avg(value::numeric), count(*)
     FROM readings
     WHERE series = $1
       AND observed_at >= date_trunc('day', $4::timestamptz - $3::interval, $2) + $3::interval
       AND observed_at < $5::timestamptz + interval '25 hours'
     GROUP BY day_start
     HAVING min(observed_at) <= $5
     ORDER BY day_start
     ON CONFLICT (series, day_start) DO UPDATE
     SET value = excluded.value, reading_count = excluded.reading_count,
       revision = daily_means.revision + 1
     WHERE (daily_means.value, daily_means.reading_count)
       <> (excluded.value, excluded.reading_count)`,
    [series, LAKE.timeZone, timestampOffset, toIsoString(startMs), toIsoString(endMs)],
  );
}

/** A number that grows whenever a reading is added or revised. */
export async function loadReadingsRevision(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ revision: number | null }>(
    "SELECT sum(revision)::double precision AS revision FROM daily_means",
  );
  return rows[0]?.revision ?? 0;
}
