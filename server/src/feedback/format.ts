import type { StoredFeedback } from "./repository.ts";

// These can move the cursor, run terminal commands, break a line or reorder it.
const CONTROL_CHARACTERS = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Each line of the message has a prefix, so that it cannot imitate another field or item. */
export function formatFeedbackText(feedback: StoredFeedback): string {
  const { id, type, message, contact, appVersion, sentAt, receivedAt } = feedback;
  const lines = [
    `${receivedAt.toISOString()}  ${type}  ${id}`,
    `  Written: ${sentAt.toISOString()}`,
    `  Version: ${appVersion}`,
    `  Contact: ${contact ?? "(none)"}`,
    ...message.split(/\r?\n/).map((line) => `  > ${line}`),
  ];
  return `${lines.map(escapeControlCharacters).join("\n")}\n`;
}

export function formatFeedbackJson(feedback: StoredFeedback): string {
  // JSON.stringify escapes only the control characters below U+0020.
  return escapeControlCharacters(JSON.stringify(feedback));
}
