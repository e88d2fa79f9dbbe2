import type pg from "pg";
import { z } from "zod";
import { runInTransaction } from "../database/transaction.ts";
import { lockDevice } from "../devices/repository.ts";
import { ProblemError } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { deleteRule, insertRule, listDeviceRules, updateRule } from "./repository.ts";
import {
  MAX_RULES_PER_DEVICE,
  thresholdSchemas,
  type AlertCondition,
  type AlertRule,
  type AlertRuleChanges,
  type NewAlertRule,
} from "./schemas.ts";

const levelConditionSchema = z.object({ thresholdFt: thresholdSchemas.LevelThresholdFt });
const changeConditionSchema = z.object({ thresholdFt: thresholdSchemas.ChangeThresholdFt });

function assertThresholdInRange(condition: AlertCondition): void {
  const schema = condition.kind === "change24h" ? changeConditionSchema : levelConditionSchema;
  parseInput(schema, condition);
}

/** Another device's rule gets the same answer as a missing one. */
function requireRule(id: string, rule: AlertRule | undefined): AlertRule {
  if (!rule) throw new ProblemError(404, `This device has no alert rule with id ${id}`);
  return rule;
}

/** Serializes the device's writes, so that the result stays valid until the transaction ends. */
async function lockDeviceRules(client: pg.PoolClient, anonId: string): Promise<AlertRule[]> {
  await lockDevice(client, anonId);
  return listDeviceRules(client, anonId);
}

export function createDeviceRule(
  pool: pg.Pool,
  anonId: string,
  newRule: NewAlertRule,
): Promise<AlertRule> {
  assertThresholdInRange(newRule);
  return runInTransaction(pool, async (client) => {
    const rules = await lockDeviceRules(client, anonId);
    // A retry after a lost response can carry values that the user changed in between.
    const storedRule = rules.find((rule) => rule.id === newRule.id);
    if (!storedRule && rules.length >= MAX_RULES_PER_DEVICE) {
      throw new ProblemError(409, `A device may hold at most ${MAX_RULES_PER_DEVICE} alert rules`);
    }
    const savedRule = storedRule
      ? await updateRule(client, anonId, { ...storedRule, ...newRule })
      : await insertRule(client, anonId, newRule);
    return requireRule(newRule.id, savedRule);
  });
}

export function updateDeviceRule(
  pool: pg.Pool,
  anonId: string,
  id: string,
  changes: AlertRuleChanges,
): Promise<AlertRule> {
  return runInTransaction(pool, async (client) => {
    const rules = await lockDeviceRules(client, anonId);
    const storedRule = rules.find((rule) => rule.id === id);
    const changedRule = { ...requireRule(id, storedRule), ...changes };
    assertThresholdInRange(changedRule);
    return requireRule(id, await updateRule(client, anonId, changedRule));
  });
}

export async function deleteDeviceRule(pool: pg.Pool, anonId: string, id: string): Promise<void> {
  requireRule(id, await deleteRule(pool, anonId, id));
}
