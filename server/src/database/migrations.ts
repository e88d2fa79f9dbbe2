import path from "node:path";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";

/** Applies pending migrations. Replicas that start together wait on one advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, "../../migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: (message) => logger.debug(message),
  });
  logger.info({ appliedCount: migrations.length }, "Database schema is up to date");
}
