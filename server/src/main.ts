import { parseConfig, productionConfigSchema } from "./config.ts";
import { createBufferedLogger } from "./logger.ts";
import { exitWithError, stopOnSignal } from "./process.ts";
import { createHttpPushGateway } from "./push/pushGateway.ts";
import { startServer } from "./startServer.ts";

try {
  const config = parseConfig(productionConfigSchema, process.env);
  const server = await startServer({
    config,
    logger: createBufferedLogger(config.LOG_LEVEL),
    pushGateway: createHttpPushGateway(config.PUSH_GATEWAY_URL, config.PUSH_GATEWAY_TOKEN),
  });
  stopOnSignal(server.stop);
} catch (error) {
  exitWithError(error);
}
