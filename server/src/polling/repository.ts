import type { Queryable } from "../database/pool.ts";
import { toIsoString } from "../time.ts";
import { SOURCE_IDS, type SourceId, type SourceStatus } from "./schemas.ts";

type ClaimOptions = { nowMs: number; nextPollAtMs: number; isForced: boolean };

/**
 * Atomically moves a due source's next poll to `nextPollAtMs`, so that one replica polls it.
 * A poll that a pending Retry-After prevents counts as failed. Returns null when it is not due.
 */
export async function claimPoll(
  database: Queryable,
  sourceId: SourceId,
  { nowMs, nextPollAtMs, isForced }: ClaimOptions,
): Promise<{ isRateLimited: boolean } | null> {
  const { rows } = await database.query<{ isRateLimited: boolean }>(
    `INSERT INTO source_polls (source, next_poll_at) VALUES ($1, $2)
     ON CONFLICT (source) DO UPDATE SET
       next_poll_at = excluded.next_poll_at,
       status = CASE WHEN source_polls.retry_after > $3 THEN 'error' ELSE source_polls.status END
     WHERE $4 OR source_polls.next_poll_at <= $3
     RETURNING coalesce(retry_after > $3, false) AS "isRateLimited"`,
    [sourceId, toIsoString(nextPollAtMs), toIsoString(nowMs), isForced],
  );
  return rows[0] ?? null;
}

export async function recordPollSuccess(
  database: Queryable,
  sourceId: SourceId,
  nowMs: number,
  nextPollAtMs: number,
): Promise<void> {
  await database.query(
    `UPDATE source_polls
     SET status = 'ok', last_success_at = $2, next_poll_at = $3, retry_after = NULL
     WHERE source = $1`,
    [sourceId, toIsoString(nowMs), toIsoString(nextPollAtMs)],
  );
}

export async function recordPollFailure(
  database: Queryable,
  sourceId: SourceId,
  retryAtMs: number,
): Promise<void> {
  await database.query(
    "UPDATE source_polls SET status = 'error', retry_after = $2 WHERE source = $1",
    [sourceId, toIsoString(retryAtMs)],
  );
}

export async function loadSourceStatuses(database: Queryable): Promise<SourceStatus[]> {
  const { rows } = await database.query<{
    source: string;
    status: SourceStatus["status"];
    last_success_at: Date | null;
  }>("SELECT source, status, last_success_at FROM source_polls");
  return SOURCE_IDS.map((source) => {
    const row = rows.find((candidate) => candidate.source === source);
    return {
      source,
      status: row?.status ?? "pending",
      lastSuccessAt: row?.last_success_at?.toISOString() ?? null,
    };
  });
}
