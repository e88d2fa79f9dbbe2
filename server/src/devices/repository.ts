import type pg from "pg";
import { runInTransaction } from "../database/transaction.ts";
import type { Device } from "./schemas.ts";

/** Upserts `device` and clears its token from any other, which is an earlier install's row. */
export async function saveDevice(pool: pg.Pool, device: Device): Promise<void> {
  const { anonId, pushToken, platform } = device;
  await runInTransaction(pool, async (client) => {
    if (pushToken !== null) {
      // Without the lock, concurrent registrations of one token would each keep it.
      await client.query("SELECT pg_advisory_xact_lock(hashtext('push token'), hashtext($1))", [
        pushToken,
      ]);
      await client.query(
        "UPDATE devices SET push_token = NULL WHERE push_token = $1 AND anon_id <> $2",
        [pushToken, anonId],
      );
    }
    await client.query(
      `INSERT INTO devices (anon_id, push_token, platform) VALUES ($1, $2, $3)
       ON CONFLICT (anon_id) DO UPDATE SET push_token = $2, platform = $3`,
      [anonId, pushToken, platform],
    );
  });
}

/** Locks the device's row until the transaction ends, inserting it if it is not registered yet. */
export async function lockDevice(client: pg.PoolClient, anonId: string): Promise<void> {
  await client.query(
    "INSERT INTO devices (anon_id) VALUES ($1) ON CONFLICT (anon_id) DO UPDATE SET anon_id = $1",
    [anonId],
  );
}
