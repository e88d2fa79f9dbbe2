import { Cron } from "croner";
import type { Logger } from "pino";
import { describeError } from "../errors.ts";

type Job = () => Promise<unknown>;

export type Scheduler = {
  /** Runs `job` now. A failure is logged, so the promise never rejects. */
  runJob: (name: string, job: Job) => Promise<void>;
  /** Runs `job` on a cron `pattern`, skipping a run while the previous one is unfinished. */
  scheduleJob: (name: string, pattern: string, job: Job) => void;
  /** Cancels the schedules and waits for running jobs. */
  stop: () => Promise<void>;
};

export function createScheduler(logger: Logger, signal: AbortSignal): Scheduler {
  const schedules: Cron[] = [];
  const runningJobs = new Set<Promise<unknown>>();

  async function runJob(name: string, job: Job) {
    const runningJob = job();
    runningJobs.add(runningJob);
    try {
      await runningJob;
    } catch (error) {
      if (!signal.aborted) logger.error({ job: name, error: describeError(error) }, "Job failed");
    } finally {
      runningJobs.delete(runningJob);
    }
  }

  function scheduleJob(name: string, pattern: string, job: Job) {
    // UTC has no repeated hour in which a schedule could pause.
    schedules.push(new Cron(pattern, { protect: true, utcOffset: 0 }, () => runJob(name, job)));
  }

  async function stopJobs() {
    for (const schedule of schedules) schedule.stop();
    await Promise.allSettled(runningJobs);
  }

  return { runJob, scheduleJob, stop: stopJobs };
}
