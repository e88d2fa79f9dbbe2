import type { Queryable } from "../database/pool.ts";
import { toIsoString } from "../time.ts";
import type { AlertRule, NewAlertRule } from "./schemas.ts";

type RuleRow = Omit<AlertRule, "lastFiredAt"> & { lastFiredAt: Date | null };

const RULE_COLUMNS = `id, kind, threshold_ft::float8 AS "thresholdFt", enabled, armed,
  last_fired_at AS "lastFiredAt"`;

async function queryRules<ExtraColumns = unknown>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<(AlertRule & ExtraColumns)[]> {
  const { rows } = await database.query<RuleRow & ExtraColumns>(sql, values);
  return rows.map((row) => ({ ...row, lastFiredAt: row.lastFiredAt?.toISOString() ?? null }));
}

export function listDeviceRules(database: Queryable, anonId: string): Promise<AlertRule[]> {
  return queryRules(
    database,
    `SELECT ${RULE_COLUMNS} FROM alert_rules WHERE anon_id = $1 ORDER BY created_at`,
    [anonId],
  );
}

/** Returns undefined when a rule with the same ID exists. */
export async function insertRule(
  database: Queryable,
  anonId: string,
  { id, kind, thresholdFt }: NewAlertRule,
): Promise<AlertRule | undefined> {
  const [rule] = await queryRules(
    database,
    `INSERT INTO alert_rules (id, anon_id, kind, threshold_ft) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${RULE_COLUMNS}`,
    [id, anonId, kind, thresholdFt],
  );
  return rule;
}

/** Re-arms a rule whose condition changed or that was re-enabled. Returns undefined if missing. */
export async function updateRule(
  database: Queryable,
  anonId: string,
  { id, kind, thresholdFt, enabled }: AlertRule,
): Promise<AlertRule | undefined> {
  const [rule] = await queryRules(
    database,
    `UPDATE alert_rules
     SET kind = $3, threshold_ft = $4, enabled = $5,
       armed = armed OR kind <> $3 OR threshold_ft <> round($4, 2) OR ($5 AND NOT enabled)
     WHERE id = $1 AND anon_id = $2
     RETURNING ${RULE_COLUMNS}`,
    [id, anonId, kind, thresholdFt, enabled],
  );
  return rule;
}

/** Returns the deleted rule, or undefined if it is missing. */
export async function deleteRule(
  database: Queryable,
  anonId: string,
  id: string,
): Promise<AlertRule | undefined> {
  const [rule] = await queryRules(
    database,
    `DELETE FROM alert_rules WHERE id = $1 AND anon_id = $2 RETURNING ${RULE_COLUMNS}`,
    [id, anonId],
  );
  return rule;
}

/** In random order, so that sends that always hang cannot starve the same rules in every check. */
export function listEnabledRules(database: Queryable): Promise<AlertRule[]> {
  return queryRules(
    database,
    `SELECT ${RULE_COLUMNS} FROM alert_rules WHERE enabled ORDER BY random()`,
  );
}

/** Returns undefined when the rule is missing or disabled, or its device has no push token. */
export async function findDeliverableRule(
  database: Queryable,
  id: string,
): Promise<(AlertRule & { pushToken: string }) | undefined> {
  const [rule] = await queryRules<{ pushToken: string }>(
    database,
    `SELECT ${RULE_COLUMNS}, push_token AS "pushToken"
     FROM alert_rules JOIN devices USING (anon_id)
     WHERE id = $1 AND enabled AND push_token IS NOT NULL`,
    [id],
  );
  return rule;
}

export async function rearmRules(database: Queryable, rules: AlertRule[]): Promise<void> {
  await database.query("UPDATE alert_rules SET armed = true WHERE id = ANY($1)", [
    rules.map((rule) => rule.id),
  ]);
}

/** Disarms `rule`, unless its condition was edited while its notification was being sent. */
export async function recordFiring(
  database: Queryable,
  { id, kind, thresholdFt }: AlertRule,
  firedAtMs: number,
): Promise<void> {
  await database.query(
    `UPDATE alert_rules SET last_fired_at = $2, armed = kind <> $3 OR threshold_ft <> $4
     WHERE id = $1`,
    [id, toIsoString(firedAtMs), kind, thresholdFt],
  );
}
