import pg from "pg";
import type { Logger } from "pino";
import { describeError } from "../errors.ts";

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.Pool, "query">;

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;

/** Opens a pool and verifies that the database answers. */
export async function connectDatabase(databaseUrl: string, logger?: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener ends the process. The pool emits it for idle clients only.
  const logConnectionLoss = (error: Error) =>
    logger?.warn({ error: describeError(error) }, "Database connection lost");
  pool.on("error", logConnectionLoss);
  pool.on("connect", (client) => client.on("error", logConnectionLoss));

  try {
    await pool.query("SELECT 1");
    return pool;
  } catch (error) {
    await pool.end();
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}; check DATABASE_URL (${describeError(error)}).`,
    );
  }
}
