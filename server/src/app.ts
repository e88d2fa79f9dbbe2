import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type pg from "pg";
import type { Logger } from "pino";
import { createHealthRouter } from "./health/routes.ts";
import type { CachedResource } from "./http/cachedResponse.ts";
import { createErrorHandler, handleUnknownRoute } from "./http/errorHandler.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { openApiDocument } from "./openapi.ts";

type AppDependencies = {
  pool: pg.Pool;
  logger: Logger;
  resources: CachedResource[];
  trustProxyHops: number;
  /** Runs before every route. */
  middleware: RequestHandler[];
};

export function createApp(dependencies: AppDependencies): Express {
  const { pool, logger, resources, trustProxyHops, middleware } = dependencies;
  const app = express();
  app.set("trust proxy", trustProxyHops);
  app.use(createRequestLogger(logger), helmet(), ...middleware);

  app.use(resources.map((resource) => resource.router));
  app.use(createHealthRouter(pool));
  app.get("/openapi.json", (_request, response) => response.json(openApiDocument));

  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
