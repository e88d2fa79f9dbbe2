import { destination, pino } from "pino";
import { parseConfig, productionConfigSchema } from "./config.ts";
import { exitWithError, stopOnSignal } from "./process.ts";
import { createHttpPushGateway } from "./push/pushGateway.ts";
import { startServer } from "./startServer.ts";

try {
  const config = parseConfig(productionConfigSchema, process.env);
  // Buffering avoids a system call per request. pino flushes the buffer on exit.
  const logDestination = destination({ sync: false, minLength: 8192, periodicFlush: 250 });
  const server = await startServer({
    config,
    logger: pino({ level: config.LOG_LEVEL }, logDestination),
    pushGateway: createHttpPushGateway(config.PUSH_GATEWAY_URL, config.PUSH_GATEWAY_TOKEN),
  });
  stopOnSignal(server.stop);
} catch (error) {
  exitWithError(error);
}
