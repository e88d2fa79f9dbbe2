import type { Queryable } from "../../src/database/pool.ts";

/** Inserts `deviceCount` devices, each with its own push token and one "below" rule. */
export async function insertDevicesWithRule(
  database: Queryable,
  deviceCount: number,
  thresholdFt = 593,
): Promise<void> {
  await database.query(
    `WITH new_devices AS (
       INSERT INTO devices (anon_id, push_token, platform)
       SELECT gen_random_uuid(), 'token-' || gen_random_uuid(), 'ios' FROM generate_series(1, $1)
       RETURNING anon_id
     )
     INSERT INTO alert_rules (id, anon_id, kind, threshold_ft)
     SELECT gen_random_uuid(), anon_id, 'below', $2 FROM new_devices`,
    [deviceCount, thresholdFt],
  );
}

export async function countFiredRules(database: Queryable): Promise<number> {
  const { rows } = await database.query("SELECT FROM alert_rules WHERE last_fired_at IS NOT NULL");
  return rows.length;
}
