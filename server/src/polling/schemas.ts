import { z } from "zod";

export const SOURCE_IDS = [
  "usgs",
  "usace",
  "nwsObservations",
  "nwsForecast",
  "nwsGrid",
  "nwsAlerts",
] as const;

export const sourceStatusSchema = z
  .object({
    source: z.enum(SOURCE_IDS),
    status: z.enum(["pending", "ok", "error"]).describe("The result of the latest poll."),
    lastSuccessAt: z.iso.datetime().nullable(),
  })
  .meta({ id: "SourceStatus" });

export type SourceId = (typeof SOURCE_IDS)[number];
export type SourceStatus = z.infer<typeof sourceStatusSchema>;
