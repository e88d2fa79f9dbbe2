import { limitFunction } from "p-limit";
import { checkAlerts } from "../alerts/checkAlerts.ts";
import { backfillHistory } from "../history/backfill.ts";
import type { CachedResource } from "../http/cachedResponse.ts";
import { pollSource } from "../polling/pollSource.ts";
import { createSources, type Source } from "../polling/sources.ts";
import type { JobContext } from "./context.ts";
import { createScheduler } from "./scheduler.ts";

const EVERY_FIVE_SECONDS = "*/5 * * * * *";
const EVERY_MINUTE = "0 * * * * *";

export type Jobs = {
  /** Resolves when the startup polls and the alert check have finished. */
  initialPoll: Promise<void>;
  /** Resolves when the first backfill run has finished. */
  initialBackfill: Promise<void>;
  /** Polls every source now, ahead of its schedule. */
  pollSources: () => Promise<void>;
  stop: () => Promise<void>;
};

/** Starts polling, the alert check, the history backfill and the refresh of cached responses. */
export function startJobs(context: JobContext, resources: CachedResource[]): Jobs {
  const { pool, logger, signal } = context;
  const { runJob, scheduleJob, stop } = createScheduler(logger, signal);
  const sources = createSources(pool, context.agencies);

  // A resource refreshes serially, so that an older result never overwrites a newer one.
  const refreshers = resources.map(({ refresh }) => limitFunction(refresh, { concurrency: 1 }));
  const refreshResources = () => Promise.all(refreshers.map((refresh) => refresh()));

  async function pollAndPublish(source: Source, isForced: boolean) {
    const wasDue = await pollSource(source, { database: pool, logger, signal, isForced });
    if (!wasDue) return;
    await runJob("refresh", refreshResources);
    // The check also follows a failed level poll, because USACE may supply the level.
    if (source.id === "usgs") await runJob("alert check", () => checkAlerts(context));
  }

  function forcePoll(source: Source) {
    return runJob(`poll ${source.id}`, () => pollAndPublish(source, true));
  }

  /** Resolves after the first poll. Later due times are in the database, shared by replicas. */
  function startPolling(source: Source) {
    const firstPoll = forcePoll(source);
    scheduleJob(`poll ${source.id}`, EVERY_FIVE_SECONDS, async () => {
      await firstPoll;
      await pollAndPublish(source, false);
    });
    return firstPoll;
  }

  async function runForEachSource(poll: (source: Source) => Promise<void>) {
    await Promise.all(sources.map(poll));
  }

  async function backfillAndPublish() {
    await backfillHistory(context);
    await refreshResources();
  }

  scheduleJob("refresh", EVERY_FIVE_SECONDS, refreshResources);
  scheduleJob("backfill", EVERY_MINUTE, backfillAndPublish);

  return {
    initialPoll: runForEachSource(startPolling),
    initialBackfill: runJob("backfill", backfillAndPublish),
    pollSources: () => runForEachSource(forcePoll),
    stop,
  };
}
