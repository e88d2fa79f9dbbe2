import { pino } from "pino";
import { onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../dev/databases.ts";
import { migrateDatabase } from "../../src/database/migrations.ts";
import { connectDatabase } from "../../src/database/pool.ts";

export const silentLogger = pino({ level: "silent" });

/** Creates a migrated database that is dropped when the test ends. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await migrateDatabase(url, silentLogger);
  const pool = await connectDatabase(url);
  onTestFinished(() => pool.end());
  return { url, pool };
}
