import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { getProblem, isNoContentStatus } from "@/api/errors";
import { sendFeedback, type NewFeedback } from "@/api/generated";
import { zNewFeedback } from "@/api/generated/zod.gen";
import { APP_VERSION } from "@/device/appVersion";
import { normalizeText, type FeedbackDraft } from "@/feedback/draft";
import { createPersistedStore } from "@/storage/persistedStore";

const MAX_SENT_ITEM_COUNT = 20;
/** With these statuses the server refuses the content, so a retry cannot succeed. */
const REJECTION_STATUSES = [400, 413, 422];

const itemSchema = z.object({
  // Without the length limits, so that a change of limit cannot invalidate the stored queue.
  feedback: zNewFeedback.extend({ message: z.string(), contact: z.string().nullable() }),
  status: z.enum(["queued", "sent", "rejected"]),
  rejectionReason: z.string().optional(),
});

export type FeedbackItem = z.infer<typeof itemSchema>;

/** The user's feedback, newest first. */
export const feedbackStore = createPersistedStore("feedback-items", z.array(itemSchema), []);

function removeOldSentItems(items: FeedbackItem[]): FeedbackItem[] {
  const oldItems = items.filter(({ status }) => status === "sent").slice(MAX_SENT_ITEM_COUNT);
  return items.filter((item) => !oldItems.includes(item));
}

/** Stores a valid draft for delivery and resolves to its ID. */
export async function enqueueFeedback({ type, message, contact }: FeedbackDraft): Promise<string> {
  const feedback = {
    id: randomUUID(),
    type,
    message: normalizeText(message),
    contact: normalizeText(contact) || null,
    appVersion: APP_VERSION,
    sentAt: new Date().toISOString(),
  };
  await feedbackStore.update((items) => [{ feedback, status: "queued" }, ...items]);
  return feedback.id;
}

export async function removeFeedback(id: string): Promise<void> {
  await feedbackStore.update((items) => items.filter(({ feedback }) => feedback.id !== id));
}

async function attemptDelivery(
  feedback: NewFeedback,
  signal: AbortSignal,
): Promise<Omit<FeedbackItem, "feedback">> {
  try {
    await sendFeedback({ body: feedback, validateStatus: isNoContentStatus, signal });
    return { status: "sent" };
  } catch (error) {
    const problem = getProblem(error);
    return problem && REJECTION_STATUSES.includes(problem.status)
      ? { status: "rejected", rejectionReason: problem.detail }
      : { status: "queued" };
  }
}

async function listQueuedItems(): Promise<FeedbackItem[]> {
  return (await feedbackStore.load()).filter(({ status }) => status === "queued").reverse();
}

/** Attempts each queued item once, oldest first. Resolves to the number that remain queued. */
export async function deliverQueuedFeedback(signal: AbortSignal): Promise<number> {
  for (const { feedback } of await listQueuedItems()) {
    const result = await attemptDelivery(feedback, signal);
    if (result.status === "queued") continue;
    await feedbackStore.update((items) =>
      removeOldSentItems(
        items.map((item) => (item.feedback.id === feedback.id ? { feedback, ...result } : item)),
      ),
    );
  }
  return (await listQueuedItems()).length;
}
