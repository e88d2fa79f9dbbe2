import { randomBytes } from "node:crypto";
import pg from "pg";
import { databaseConfigSchema, parseConfig } from "../src/config.ts";
import { runWithDatabaseUrl } from "../src/database/runWithDatabase.ts";

export type DevDatabase = { url: string; drop: () => Promise<void> };

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Creates, if it is missing, the database of DATABASE_URL with `nameSuffix` appended. */
export async function ensureDatabase(nameSuffix: string): Promise<DevDatabase> {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const baseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)) || "lakeday";
  const name = baseName + nameSuffix;
  const maintenanceUrl = replaceDatabaseName(DATABASE_URL, "postgres");

  await runWithDatabaseUrl(maintenanceUrl, async (pool) => {
    const { rowCount } = await pool.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) await pool.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });

  async function dropDatabase() {
    // DROP DATABASE waits for a checkpoint, which can exceed the pool's query timeout.
    const client = new pg.Client(maintenanceUrl);
    await client.connect();
    // WITH (FORCE) fails for an ordinary role while autovacuum is connected.
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
    await client.query(`DROP DATABASE ${pg.escapeIdentifier(name)}`);
    await client.end();
  }

  return { url: replaceDatabaseName(DATABASE_URL, name), drop: dropDatabase };
}

export function createTemporaryDatabase(): Promise<DevDatabase> {
  return ensureDatabase(`_temporary_${randomBytes(6).toString("hex")}`);
}
