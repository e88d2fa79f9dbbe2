import { z } from "zod";
import { createEnumSchema, createTextSchema, uuidSchema } from "../http/validation.ts";

const LENGTH_DESCRIPTION = "The length is counted in Unicode code points, after trimming.";

export const feedbackTypeSchema = createEnumSchema(["bug", "suggestion"]).meta({
  id: "FeedbackType",
});

const messageSchema = createTextSchema(5, 2000).meta({
  id: "FeedbackMessage",
  description: LENGTH_DESCRIPTION,
});

// 254 is the maximum length of an email address.
const contactSchema = createTextSchema(0, 254).meta({
  id: "FeedbackContact",
  description: LENGTH_DESCRIPTION,
});

export const newFeedbackSchema = z
  .object({
    id: uuidSchema,
    type: feedbackTypeSchema,
    message: messageSchema,
    contact: contactSchema.nullish(),
    appVersion: createTextSchema(1, 50),
    sentAt: z.iso.datetime({ offset: true, error: "must be an ISO 8601 time with an offset" }),
  })
  .meta({ id: "NewFeedback" });

export type FeedbackType = z.infer<typeof feedbackTypeSchema>;
export type NewFeedback = z.infer<typeof newFeedbackSchema>;
