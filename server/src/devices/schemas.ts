import { z } from "zod";
import { createEnumSchema, createTextSchema, uuidSchema } from "../http/validation.ts";

export const deviceSchema = z
  .object({
    anonId: uuidSchema,
    pushToken: createTextSchema(1, 4096)
      .nullable()
      .describe("Null without notification permission."),
    platform: createEnumSchema(["ios", "android"]),
  })
  .meta({ id: "Device" });

export type Device = z.infer<typeof deviceSchema>;
