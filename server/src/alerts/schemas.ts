import { z } from "zod";
import { createEnumSchema, createRangeSchema, uuidSchema } from "../http/validation.ts";

export const MAX_RULES_PER_DEVICE = 10;

const alertKindSchema = createEnumSchema(["above", "below", "change24h"]).meta({ id: "AlertKind" });

/** The valid range of thresholdFt depends on the kind, so no other schema refers to these. */
export const thresholdSchemas = {
  LevelThresholdFt: createRangeSchema(550, 650).describe("thresholdFt of an above or below rule."),
  ChangeThresholdFt: createRangeSchema(0.1, 10).describe("thresholdFt of a change24h rule."),
};

const conditionFields = {
  kind: alertKindSchema,
  thresholdFt: z
    .number("must be a number")
    .describe("A LevelThresholdFt or a ChangeThresholdFt, by kind. Rounded to hundredths."),
};

const enabledSchema = z.boolean("must be a boolean");

export const alertRuleIdSchema = z.object({ id: uuidSchema });

export const newAlertRuleSchema = z
  .object({ id: uuidSchema, ...conditionFields })
  .meta({ id: "NewAlertRule" });

export const alertRuleChangesSchema = z
  .object({ ...conditionFields, enabled: enabledSchema })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, "must have kind, thresholdFt or enabled")
  .meta({ id: "AlertRuleChanges" });

export const alertRuleSchema = z
  .object({
    ...newAlertRuleSchema.shape,
    enabled: enabledSchema,
    armed: z.boolean().describe("False from a notification until the level moves back."),
    lastFiredAt: z.iso.datetime().nullable(),
  })
  .meta({ id: "AlertRule" });

export const alertRuleListSchema = z
  .array(alertRuleSchema)
  .max(MAX_RULES_PER_DEVICE)
  .meta({ id: "AlertRuleList", description: "A device's rules, oldest first." });

export const alertRuleCountSchema = z
  .int()
  .min(0)
  .max(MAX_RULES_PER_DEVICE)
  .describe("The number of rules that a device may hold.");

export type AlertRule = z.infer<typeof alertRuleSchema>;
export type AlertCondition = Pick<AlertRule, "kind" | "thresholdFt">;
export type NewAlertRule = z.infer<typeof newAlertRuleSchema>;
export type AlertRuleChanges = z.infer<typeof alertRuleChangesSchema>;
