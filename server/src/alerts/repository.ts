import type { Queryable } from "../database/pool.ts";
import { toIsoString } from "../time.ts";
import type { AlertCondition, AlertRule, NewAlertRule } from "./schemas.ts";

type RuleRow = Omit<AlertRule, "lastFiredAt"> & { lastFiredAt: Date | null };

const RULE_COLUMNS = `id, kind, threshold_ft::float8 AS "thresholdFt", enabled, armed,
  last_fired_at AS "lastFiredAt"`;
const DELIVERABLE_RULES = `alert_rules JOIN devices USING (anon_id)
  WHERE enabled AND push_token IS NOT NULL`;
/** $1 is an AlertCondition[] as JSON. */
const HAS_CONDITION = `(kind, threshold_ft) IN
  (SELECT * FROM json_to_recordset($1) AS (kind text, "thresholdFt" numeric))`;

function toRule<Row extends RuleRow>({ lastFiredAt, ...columns }: Row) {
  return { ...columns, lastFiredAt: lastFiredAt?.toISOString() ?? null };
}

async function queryRules(database: Queryable, sql: string, values: unknown[]) {
  const { rows } = await database.query<RuleRow>(sql, values);
  return rows.map(toRule);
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

/** Many rules share a condition, so this list stays short however many rules there are. */
export async function listDistinctConditions(database: Queryable): Promise<AlertCondition[]> {
  const { rows } = await database.query<AlertCondition>(
    `SELECT kind, threshold_ft::float8 AS "thresholdFt" FROM alert_rules
     GROUP BY kind, threshold_ft`,
  );
  return rows;
}

/** Returns the number of re-armed rules. */
export async function rearmRules(
  database: Queryable,
  conditions: AlertCondition[],
): Promise<number> {
  const { rowCount } = await database.query(
    `UPDATE alert_rules SET armed = true WHERE enabled AND NOT armed AND ${HAS_CONDITION}`,
    [JSON.stringify(conditions)],
  );
  return rowCount ?? 0;
}

/** In random order, so that sends that always hang cannot starve the same rules in every check. */
export async function listArmedRuleIds(
  database: Queryable,
  conditions: AlertCondition[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM ${DELIVERABLE_RULES} AND armed AND ${HAS_CONDITION} ORDER BY random()`,
    [JSON.stringify(conditions)],
  );
  return rows.map((row) => row.id);
}

/** Returns undefined when the rule is missing or disabled, or its device has no push token. */
export async function findDeliverableRule(
  database: Queryable,
  id: string,
): Promise<(AlertRule & { pushToken: string }) | undefined> {
  // A named statement is planned once per connection instead of once per rule.
  const { rows } = await database.query<RuleRow & { pushToken: string }>({
    name: "findDeliverableRule",
    text: `SELECT ${RULE_COLUMNS}, push_token AS "pushToken" FROM ${DELIVERABLE_RULES} AND id = $1`,
    values: [id],
  });
  return rows[0] && toRule(rows[0]);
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
