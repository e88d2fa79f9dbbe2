import { pino } from "pino";
import { parseConfig, productionConfigSchema } from "./config.ts";
import { exitWithError, stopOnSignal } from "./process.ts";
import { createHttpPushGateway } from "./push/pushGateway.ts";
import { startServer } from "./startServer.ts";

try {
  const config = parseConfig(productionConfigSchema, process.env);
  const server = await startServer({
    config,
    logger: pino({ level: config.LOG_LEVEL }),
    pushGateway: createHttpPushGateway(config.PUSH_GATEWAY_URL, config.PUSH_GATEWAY_TOKEN),
  });
  stopOnSignal(server.stop);
} catch (error) {
  exitWithError(error);
}
