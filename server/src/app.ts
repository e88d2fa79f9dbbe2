import express, { type Express, type RequestHandler } from "express";
import { strictTransportSecurity, xContentTypeOptions } from "helmet";
import type pg from "pg";
import type { Logger } from "pino";
import { createAlertsRouter } from "./alerts/routes.ts";
import type { Config } from "./config.ts";
import { createDevicesRouter } from "./devices/routes.ts";
import { createFeedbackRouter } from "./feedback/routes.ts";
import { createHealthRouter } from "./health/routes.ts";
import type { CachedResource } from "./http/cachedResponse.ts";
import { createErrorHandler, handleUnknownRoute } from "./http/errorHandler.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { createWriteRateLimit } from "./http/writeRateLimit.ts";
import { openApiDocument } from "./openapi.ts";

type AppDependencies = {
  config: Config;
  pool: pg.Pool;
  logger: Logger;
  resources: CachedResource[];
  /** Runs before every route. */
  middleware: RequestHandler[];
};

export function createApp(dependencies: AppDependencies): Express {
  const { config, pool, logger, resources, middleware } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUST_PROXY_HOPS);
  app.disable("x-powered-by");
  app.use(createRequestLogger(logger));
  // The rest of helmet's headers protect HTML pages, and this server sends only JSON.
  app.use(strictTransportSecurity(), xContentTypeOptions(), ...middleware);

  for (const { path, handleRequest } of resources) app.get(path, handleRequest);
  app.use(createHealthRouter(pool));
  app.get("/openapi.json", (_request, response) => response.json(openApiDocument));

  app.use(createWriteRateLimit(config.WRITES_PER_MINUTE));
  app.use(createDevicesRouter(pool), createAlertsRouter(pool), createFeedbackRouter(pool));

  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
