import type { JobContext } from "../jobs/context.ts";

export const checkAlerts: (context: JobContext) => Promise<void> = () => Promise.resolve();
