import { useMutation, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { Keyboard } from "react-native";
import { draftStore, EMPTY_DRAFT, validateDraft, type FeedbackDraft } from "@/feedback/draft";
import { restartFeedbackDelivery } from "@/feedback/hooks/useFeedbackDelivery";
import { enqueueFeedback, removeFeedback, type FeedbackItem } from "@/feedback/queue";
import { usePersistedStore } from "@/storage/persistedStore";

const MUTATION_KEY = ["enqueueFeedback"];

export type FeedbackFormState = ReturnType<typeof useFeedbackForm>;

/** The form's state. Each edit is stored, so the draft survives leaving the screen or the app. */
export function useFeedbackForm() {
  const queryClient = useQueryClient();
  const storedDraft = usePersistedStore(draftStore).value;
  // A text input needs its value synchronously, and the store changes only after its write.
  const [editedDraft, setEditedDraft] = useState<FeedbackDraft | null>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const draft = editedDraft ?? storedDraft;
  const errors = validateDraft(draft);

  function saveDraft(nextDraft: FeedbackDraft) {
    setEditedDraft(nextDraft);
    return draftStore.update(() => nextDraft);
  }

  const submission = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: enqueueFeedback,
    onSuccess: () => {
      setAreErrorsVisible(false);
      saveDraft(EMPTY_DRAFT).catch(console.warn);
      restartFeedbackDelivery(queryClient);
      void notificationAsync(NotificationFeedbackType.Success);
    },
  });

  function editDraft(values: Partial<FeedbackDraft>) {
    saveDraft({ ...draft, ...values }).catch(console.warn);
  }

  function submitDraft() {
    setAreErrorsVisible(true);
    if (errors.message || errors.contact) return;
    // A second tap can arrive before the button has rendered as busy.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY })) return;
    Keyboard.dismiss();
    submission.mutate(draft);
  }

  /** Moves a rejected item into the form, after any message that is already there. */
  function restoreItem({ feedback }: FeedbackItem) {
    submission.reset();
    saveDraft({
      type: feedback.type,
      message: `${draft.message}\n\n${feedback.message}`.trim(),
      contact: draft.contact || (feedback.contact ?? ""),
    })
      .then(() => removeFeedback(feedback.id))
      .catch(console.warn);
  }

  return {
    draft,
    errors: areErrorsVisible ? errors : null,
    submission,
    editDraft,
    submitDraft,
    restoreItem,
  };
}
