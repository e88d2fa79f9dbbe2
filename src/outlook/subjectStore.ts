import { z } from "zod";
import { SCORE_SUBJECTS, type ScoreSubject } from "@/scoring/activities";
import { createPersistedStore, usePersistedStore } from "@/storage/persistedStore";

const subjectStore = createPersistedStore<{ subject: ScoreSubject }>(
  "outlook-subject",
  z.object({ subject: z.enum(SCORE_SUBJECTS) }),
  { subject: "overall" },
);

/** The activity that was last chosen in Day detail. */
export function useSavedSubject(): ScoreSubject {
  return usePersistedStore(subjectStore).value.subject;
}

export function saveSubject(subject: ScoreSubject): void {
  subjectStore.update(() => ({ subject })).catch(console.warn);
}
