import { pino } from "pino";
import { databaseConfigSchema, parseConfig } from "./config.ts";
import { migrateDatabase } from "./database/migrations.ts";
import { runWithDatabaseUrl } from "./database/runWithDatabase.ts";
import { seedPlaces } from "./places/seed.ts";
import { exitWithError } from "./process.ts";

try {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  await runWithDatabaseUrl(DATABASE_URL, async (pool) => {
    await migrateDatabase(DATABASE_URL, pino());
    await seedPlaces(pool);
  });
} catch (error) {
  exitWithError(error);
}
