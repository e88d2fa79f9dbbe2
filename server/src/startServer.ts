import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { createApp } from "./app.ts";
import { createConditionsResource } from "./conditions/routes.ts";
import type { Config } from "./config.ts";
import { migrateDatabase } from "./database/migrations.ts";
import { connectDatabase } from "./database/pool.ts";
import { createHistoryResource } from "./history/routes.ts";
import { startListening } from "./http/listen.ts";
import { createMessageClasses } from "./http/messageClasses.ts";
import { startJobs, type Jobs } from "./jobs/startJobs.ts";
import { createPlacesResource } from "./places/routes.ts";
import { seedPlaces } from "./places/seed.ts";
import type { PushGateway } from "./push/pushGateway.ts";
import { createAgencyClients } from "./sources/clients.ts";

const DRAIN_TIMEOUT_MS = 10_000;

type ServerOptions = {
  config: Config;
  logger: Logger;
  pushGateway: PushGateway;
  middleware?: RequestHandler[];
};

export type RunningServer = Jobs & { url: string };

/** Migrates the database, loads the stored values, listens and starts the background jobs. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger, pushGateway, middleware = [] } = options;
  const pool = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(config.DATABASE_URL, logger);
  await seedPlaces(pool);

  const resources = [
    createConditionsResource(pool),
    createHistoryResource(pool),
    createPlacesResource(pool),
  ];
  await Promise.all(resources.map((resource) => resource.refresh()));

  const app = createApp({ config, pool, logger, resources, middleware });
  const listener = await startListening(app, config.HOST, config.PORT, createMessageClasses(app));
  logger.info({ url: listener.url }, "Listening");

  const shutdown = new AbortController();
  const { signal } = shutdown;
  const agencies = createAgencyClients(config, signal);
  const jobs = startJobs({ pool, logger, agencies, pushGateway, signal }, resources);

  async function stopServer() {
    shutdown.abort();
    await Promise.all([listener.close(DRAIN_TIMEOUT_MS), jobs.stop()]);
    await pool.end();
  }

  return { ...jobs, url: listener.url, stop: stopServer };
}
