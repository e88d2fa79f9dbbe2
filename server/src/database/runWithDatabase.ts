import type pg from "pg";
import { connectDatabase } from "./pool.ts";

export type RunWithDatabase = <T>(operation: (pool: pg.Pool) => Promise<T>) => Promise<T>;

/** Connects to `databaseUrl` for the duration of `operation`. */
export async function runWithDatabaseUrl<T>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<T>,
): Promise<T> {
  const pool = await connectDatabase(databaseUrl);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
