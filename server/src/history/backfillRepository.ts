import type { Queryable } from "../database/pool.ts";
import type { SourceId } from "../polling/schemas.ts";
import type { Series } from "../readings/reading.ts";
import { DAY_MS, toIsoString } from "../time.ts";
import type { BackfillAttempt, BackfillWindow } from "./backfillSchedule.ts";

/** Takes the source's backfill lock until the transaction ends. Returns false if it is held. */
export async function tryLockBackfill(
  transaction: Queryable,
  sourceId: SourceId,
): Promise<boolean> {
  const { rows } = await transaction.query<{ isLocked: boolean }>(
    `SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isLocked"`,
    [`backfill ${sourceId}`],
  );
  return rows[0]?.isLocked ?? false;
}

export async function deleteExpiredAttempts(database: Queryable, nowMs: number): Promise<void> {
  await database.query("DELETE FROM backfill_attempts WHERE expires_at <= $1", [
    toIsoString(nowMs),
  ]);
}

export async function loadAttempts(
  database: Queryable,
  seriesList: Series[],
): Promise<BackfillAttempt[]> {
  const { rows } = await database.query<{
    series: Series;
    window_start: Date;
    status: BackfillAttempt["status"];
    started_at: Date;
    retry_at: Date | null;
  }>(
    `SELECT series, window_start, status, started_at, retry_at
     FROM backfill_attempts WHERE series = ANY($1)`,
    [seriesList],
  );
  return rows.map((row) => ({
    series: row.series,
    windowStartMs: row.window_start.getTime(),
    status: row.status,
    startedAtMs: row.started_at.getTime(),
    retryAtMs: row.retry_at?.getTime() ?? 0,
  }));
}

/** Returns the attempt's ID. */
export async function recordAttemptStart(
  database: Queryable,
  { series, startMs }: BackfillWindow,
  nowMs: number,
): Promise<number> {
  const { rows } = await database.query(
    `INSERT INTO backfill_attempts (series, window_start, started_at, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [series, ...[startMs, nowMs, nowMs + DAY_MS].map(toIsoString)],
  );
  return (rows[0] as { id: number }).id;
}

export async function recordAttemptSuccess(
  database: Queryable,
  attemptId: number,
  refetchAtMs: number,
): Promise<void> {
  await database.query(
    "UPDATE backfill_attempts SET status = 'succeeded', expires_at = $2 WHERE id = $1",
    [attemptId, toIsoString(refetchAtMs)],
  );
}

export async function recordAttemptFailure(
  database: Queryable,
  attemptId: number,
  retryAtMs: number,
): Promise<void> {
  await database.query(
    "UPDATE backfill_attempts SET status = 'failed', retry_at = $2 WHERE id = $1",
    [attemptId, toIsoString(retryAtMs)],
  );
}

/** Whether a Retry-After that the poll or the backfill received is still pending. */
export async function isRateLimited(
  database: Queryable,
  sourceId: SourceId,
  nowMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "SELECT FROM source_polls WHERE source = $1 AND retry_after > $2",
    [sourceId, toIsoString(nowMs)],
  );
  return rowCount === 1;
}

/** Makes the source's poll honor a Retry-After that the backfill received. */
export async function recordRateLimit(
  database: Queryable,
  sourceId: SourceId,
  retryAtMs: number,
): Promise<void> {
  await database.query(
    `INSERT INTO source_polls (source, next_poll_at, retry_after) VALUES ($1, $2, $2)
     ON CONFLICT (source) DO UPDATE SET retry_after = greatest(source_polls.retry_after, $2)`,
    [sourceId, toIsoString(retryAtMs)],
  );
}
