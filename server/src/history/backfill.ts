import { setTimeout } from "node:timers/promises";
import { runInTransaction } from "../database/transaction.ts";
import { describeError } from "../errors.ts";
import type { JobContext } from "../jobs/context.ts";
import type { SourceId } from "../polling/schemas.ts";
import type { Reading, Series } from "../readings/reading.ts";
import { saveReadings } from "../readings/repository.ts";
import { getRetryAfterMs } from "../sources/http.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import {
  deleteExpiredAttempts,
  isRateLimited,
  loadAttempts,
  recordAttemptFailure,
  recordAttemptStart,
  recordAttemptSuccess,
  recordRateLimit,
  tryLockBackfill,
} from "./backfillRepository.ts";
import {
  getRefetchTimeMs,
  selectNextWindow,
  type BackfillPlan,
  type BackfillWindow,
} from "./backfillSchedule.ts";

/** Lets the polls that start at the same moment go first, since Today waits for those. */
const START_DELAY_MS = 500;
const FAILURE_BACKOFF_MS = 15 * MINUTE_MS;
/** A fetch is up to three requests with its retries, and the polls need the rest of the limit. */
const USGS_REQUESTS_RESERVED_PER_FETCH = 5;

type BackfillSource<S extends Series> = BackfillPlan<S> & {
  id: SourceId;
  fetchReadings: (window: BackfillWindow<S>) => Promise<Reading[]>;
};

async function backfillWindow<S extends Series>(
  { pool, logger, signal }: JobContext,
  source: BackfillSource<S>,
  window: BackfillWindow<S>,
) {
  // Recorded first, so that a process that is killed during the fetch still counts it.
  const attemptId = await recordAttemptStart(pool, window, Date.now());
  try {
    const readings = await source.fetchReadings(window);
    await saveReadings(pool, window.series, readings);
    const refetchAtMs = getRefetchTimeMs(window, readings.length, Date.now());
    await recordAttemptSuccess(pool, attemptId, refetchAtMs);
  } catch (error) {
    if (signal.aborted) return;
    logger.warn({ series: window.series, error: describeError(error) }, "Backfill failed");
    const retryAfterMs = getRetryAfterMs(error);
    const backoffMs = Math.max(FAILURE_BACKOFF_MS, retryAfterMs);
    await recordAttemptFailure(pool, attemptId, Date.now() + backoffMs);
    if (retryAfterMs > 0) await recordRateLimit(pool, source.id, Date.now() + retryAfterMs);
  }
}

async function backfillSource<S extends Series>(context: JobContext, source: BackfillSource<S>) {
  const { pool, signal } = context;
  // The transaction only holds the lock. Each window commits through the pool as it completes.
  await runInTransaction(pool, async (transaction) => {
    if (!(await tryLockBackfill(transaction, source.id))) return;
    while (!signal.aborted && !(await isRateLimited(pool, source.id, Date.now()))) {
      const attempts = await loadAttempts(pool, source.seriesList);
      const window = selectNextWindow(source, attempts, Date.now());
      if (!window) return;
      await backfillWindow(context, source, window);
    }
  });
}

/** Fetches every window of the last five years that is due, from both agencies concurrently. */
export async function backfillHistory(context: JobContext): Promise<void> {
  const { usgs, usace } = context.agencies;
  await setTimeout(START_DELAY_MS, undefined, { signal: context.signal });
  await deleteExpiredAttempts(context.pool, Date.now());
  const backfills = [
    backfillSource(context, {
      id: "usgs",
      seriesList: ["usgs_level"],
      // 8,641 readings at 15-minute intervals, which is one page.
      windowMs: 90 * DAY_MS,
      maxFetchesPerHour: usgs.hourlyRequestLimit / USGS_REQUESTS_RESERVED_PER_FETCH,
      fetchReadings: usgs.fetchLevelReadings,
    }),
    backfillSource(context, {
      id: "usace",
      seriesList: ["usace_elevation", "usace_inflow", "usace_outflow"],
      windowMs: 180 * DAY_MS,
      maxFetchesPerHour: Infinity,
      fetchReadings: (window) => usace.fetchReadings(window.series, window),
    }),
  ];
  // Shutdown closes the pool once this returns, so a failure is raised only after both have ended.
  await Promise.allSettled(backfills);
  await Promise.all(backfills);
}
