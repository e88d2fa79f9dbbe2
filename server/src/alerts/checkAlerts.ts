import { limitFunction } from "p-limit";
import { loadLevel } from "../conditions/level.ts";
import type { Queryable } from "../database/pool.ts";
import { describeError } from "../errors.ts";
import { forEachUntilAborted, waitWithTimeout } from "../jobs/concurrency.ts";
import type { JobContext } from "../jobs/context.ts";
import { SEND_TIMEOUT_MS } from "../push/pushGateway.ts";
import { MINUTE_MS } from "../time.ts";
import { runWithCheckLock } from "./checkLock.ts";
import { evaluateCondition, shouldFire } from "./firingRules.ts";
import { buildNotification } from "./notification.ts";
import {
  findDeliverableRule,
  listArmedRuleIds,
  listDistinctConditions,
  rearmRules,
  recordFiring,
} from "./repository.ts";

type CheckContext = Omit<JobContext, "agencies">;

const DEFAULT_LIMITS = {
  /** Also the most notifications that one crash can duplicate. */
  sendConcurrency: 50,
  sendTimeoutMs: SEND_TIMEOUT_MS,
  /** Shorter than the poll interval, because the next level poll waits for this check. */
  checkTimeoutMs: 10 * MINUTE_MS,
};

type CheckLimits = typeof DEFAULT_LIMITS;

/** Re-arms and fires the rules for the latest level. docs/alerts.md states the guarantees. */
export async function checkAlerts(
  context: CheckContext,
  limitOverrides: Partial<CheckLimits> = {},
): Promise<void> {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const signal = AbortSignal.any([context.signal, AbortSignal.timeout(limits.checkTimeoutMs)]);
  await runWithCheckLock(context.pool, signal, (lockClient) =>
    checkRules({ ...context, signal }, lockClient, limits),
  );
}

async function checkRules(context: CheckContext, lockClient: Queryable, limits: CheckLimits) {
  const { pool, logger, pushGateway, signal } = context;
  const nowMs = Date.now();
  const level = await loadLevel(pool, nowMs);
  if (!level) return;

  const conditions = (await listDistinctConditions(pool)).map((condition) => ({
    ...condition,
    ...evaluateCondition(condition, level, nowMs),
  }));
  const clearedConditions = conditions.filter((condition) => condition.isCleared);
  const metConditions = conditions.filter((condition) => condition.isMet);
  const rearmedCount = await rearmRules(pool, clearedConditions);
  const ruleIds = await listArmedRuleIds(pool, metConditions);

  // Reading through lockClient proves, before each send, that this replica still holds the lock.
  const reloadRule = limitFunction((id: string) => findDeliverableRule(lockClient, id), {
    concurrency: 1,
  });
  const counts = { rearmedCount, matchedCount: ruleIds.length, sentCount: 0, failedCount: 0 };

  await forEachUntilAborted(ruleIds, limits.sendConcurrency, signal, async (id) => {
    // The rule may have been edited, disabled or deleted since it was listed.
    const rule = await reloadRule(id);
    if (!rule || !shouldFire(rule, level, nowMs)) return;
    const { title, body } = buildNotification(rule, level);
    try {
      await waitWithTimeout(pushGateway.send(rule.pushToken, title, body), limits.sendTimeoutMs);
    } catch (error) {
      counts.failedCount += 1;
      const message = describeError(error).replaceAll(rule.pushToken, "[token]");
      if (counts.failedCount === 1) logger.warn({ error: message }, "Push failed");
      return;
    }
    await recordFiring(pool, rule, Date.now());
    counts.sentCount += 1;
  });
  logger.info({ ...counts, durationMs: Date.now() - nowMs }, "Checked alerts");
}
