import type pg from "pg";
import { isDatabaseUnavailable } from "./errors.ts";

/** Returns whether the connection can be reused. */
async function rollBack(client: pg.PoolClient): Promise<boolean> {
  try {
    await client.query("ROLLBACK");
    return true;
  } catch {
    return false;
  }
}

/** Runs `operation` in a transaction that commits when it resolves and rolls back otherwise. */
export async function runInTransaction<T>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await operation(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // ROLLBACK on a failed connection would wait for another timeout. Closing it also rolls back.
    const isReusable = !isDatabaseUnavailable(error) && (await rollBack(client));
    client.release(!isReusable);
    throw error;
  }
}
