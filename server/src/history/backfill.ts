import type { JobContext } from "../jobs/context.ts";

export const backfillHistory: (context: JobContext) => Promise<void> = () => Promise.resolve();
