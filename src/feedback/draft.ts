import { z } from "zod";
import { zFeedbackContact, zFeedbackMessage, zFeedbackType } from "@/api/generated/zod.gen";
import { formatInteger } from "@/format";
import { createPersistedStore } from "@/storage/persistedStore";

const MIN_MESSAGE_LENGTH = zFeedbackMessage.minLength!;
export const MAX_MESSAGE_LENGTH = zFeedbackMessage.maxLength!;
const MAX_CONTACT_LENGTH = zFeedbackContact.maxLength!;

const draftSchema = z.object({ type: zFeedbackType, message: z.string(), contact: z.string() });

export type FeedbackDraft = z.infer<typeof draftSchema>;

export const FEEDBACK_TYPE_LABELS = { bug: "Bug", suggestion: "Suggestion" } as const;

export const EMPTY_DRAFT: FeedbackDraft = { type: "suggestion", message: "", contact: "" };

export const draftStore = createPersistedStore("feedback-draft", draftSchema, EMPTY_DRAFT);

/** Pasted text can hold a NUL, which the server refuses and the user cannot see. */
export function normalizeText(text: string): string {
  return text.replaceAll("\0", "").trim();
}

/** The length in Unicode code points after trimming, which is how the server counts. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

function validateLength(text: string, minLength: number, maxLength: number): string | undefined {
  const length = countCharacters(text);
  if (length < minLength) return `Write at least ${minLength} characters.`;
  if (length > maxLength) return `Shorten this to ${formatInteger(maxLength)} characters.`;
  return undefined;
}

/** Each field's error message, or undefined for a valid field. */
export function validateDraft({ message, contact }: FeedbackDraft) {
  return {
    message: validateLength(message, MIN_MESSAGE_LENGTH, MAX_MESSAGE_LENGTH),
    contact: validateLength(contact, 0, MAX_CONTACT_LENGTH),
  };
}
