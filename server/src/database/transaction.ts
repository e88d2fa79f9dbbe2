import type pg from "pg";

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
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}
