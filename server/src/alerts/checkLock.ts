import { setTimeout as sleep } from "node:timers/promises";
import type pg from "pg";
import { runInTransaction } from "../database/transaction.ts";

const RETRY_INTERVAL_MS = 250;

async function tryLock(client: pg.PoolClient): Promise<boolean> {
  const { rowCount } = await client.query(
    "SELECT WHERE pg_try_advisory_xact_lock(hashtext('alert check'))",
  );
  return rowCount === 1;
}

/**
 * Runs `operation` while no other alert check runs on any replica. `lockClient` holds the lock, so
 * PostgreSQL releases it when the process dies. `signal` aborts the wait for the lock.
 */
export function runWithCheckLock<T>(
  pool: pg.Pool,
  signal: AbortSignal,
  operation: (lockClient: pg.PoolClient) => Promise<T>,
): Promise<T> {
  return runInTransaction(pool, async (lockClient) => {
    // Releases the lock of a host that became unreachable without closing its connection.
    await lockClient.query("SET LOCAL idle_in_transaction_session_timeout = '60s'");
    // A blocking lock request would exceed the pool's query timeout.
    while (!(await tryLock(lockClient))) await sleep(RETRY_INTERVAL_MS, undefined, { signal });
    return operation(lockClient);
  });
}
