import { destination, pino, type Logger } from "pino";

/** Logs to standard output in batches, which avoids a system call per request. Flushes on exit. */
export function createBufferedLogger(level: string): Logger {
  return pino(
    { level, base: null },
    destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  );
}
