import { destination, pino, type Logger } from "pino";

/** Logs to standard output in batches, which avoids a system call per request. Flushes on exit. */
export function createBufferedLogger(level: string): Logger {
  // In its default string mode, the destination measures the whole batch again for every line.
  const output = destination({
    sync: false,
    contentMode: "buffer",
    minLength: 12_288,
    periodicFlush: 250,
  });
  // @ts-expect-error -- In buffer mode write() takes a Buffer, which its declaration omits.
  return pino({ level, base: null }, { write: (line) => output.write(Buffer.from(line)) });
}
