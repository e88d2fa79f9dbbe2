import type { Logger } from "pino";
import type { Queryable } from "../database/pool.ts";
import { describeError } from "../errors.ts";
import { getRetryAfterMs } from "../sources/http.ts";
import { claimPoll, recordPollFailure, recordPollSuccess } from "./repository.ts";
import type { Source } from "./sources.ts";

type PollOptions = {
  database: Queryable;
  logger: Logger;
  signal: AbortSignal;
  /** Polls ahead of schedule. A pending Retry-After still applies. */
  isForced: boolean;
};

/** Polls `source` if it is due and records the result. Returns whether it was due. */
export async function pollSource(source: Source, options: PollOptions): Promise<boolean> {
  const { database, logger, signal, isForced } = options;
  const startMs = Date.now();
  // The claim schedules the retry, so a poll that fails or is killed needs no further scheduling.
  const claim = await claimPoll(database, source.id, {
    nowMs: startMs,
    nextPollAtMs: startMs + source.retryIntervalMs,
    isForced,
  });
  if (!claim) return false;
  if (claim.isRateLimited) return true;

  try {
    await source.fetchAndSave();
    await recordPollSuccess(database, source.id, Date.now(), startMs + source.intervalMs);
  } catch (error) {
    // A request aborted by shutdown is not a failure of the source.
    signal.throwIfAborted();
    logger.warn({ source: source.id, error: describeError(error) }, "Poll failed");
    await recordPollFailure(database, source.id, Date.now() + getRetryAfterMs(error));
  }
  return true;
}
