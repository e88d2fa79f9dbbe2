import { z } from "zod";
import { createEnumSchema } from "../http/validation.ts";

export const historyRangeSchema = createEnumSchema(["7d", "30d", "1y", "5y"]).meta({
  id: "HistoryRange",
});

export const historyQuerySchema = z.object({ range: historyRangeSchema });

const timestamp = z.iso
  .datetime()
  .describe("The start of the hour (7d, 30d) or of the America/Chicago day (1y, 5y).");

const levelReadingSchema = z
  .object({ timestamp, levelFt: z.number() })
  .meta({ id: "LevelReading" });

const flowReadingSchema = z
  .object({
    timestamp,
    inflowCfs: z
      .number()
      .nullable()
      .describe("The mean of the whole day, in every range. It can be negative."),
    outflowCfs: z.number().nullable(),
  })
  .meta({ id: "FlowReading" });

export const historySchema = z
  .object({
    poolFt: z.number(),
    levels: z.array(levelReadingSchema),
    flows: z.array(flowReadingSchema),
  })
  .meta({ id: "History", description: "Ascending by time. A time without data is omitted." });

export type HistoryRange = z.infer<typeof historyRangeSchema>;
export type History = z.infer<typeof historySchema>;
