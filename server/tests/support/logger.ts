import { pino } from "pino";

export function createRecordingLogger() {
  const logLines = [];
  const logger = pino({ base: null, level: "debug" }, { write: (line) => logLines.push(line) });
  return { logger, logLines };
}
