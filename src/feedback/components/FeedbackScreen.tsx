import { useHeaderHeight } from "expo-router/react-navigation";
import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { FeedbackConfirmation } from "@/feedback/components/FeedbackConfirmation";
import { FeedbackForm } from "@/feedback/components/FeedbackForm";
import { FeedbackItemRow } from "@/feedback/components/FeedbackItemRow";
import { useFeedbackForm } from "@/feedback/hooks/useFeedbackForm";
import { feedbackStore } from "@/feedback/queue";
import { usePersistedStore } from "@/storage/persistedStore";
import { useNow } from "@/time/useNow";
import { ListCard } from "@/ui/ListCard";
import { Screen } from "@/ui/Screen";
import { SectionTitle } from "@/ui/SectionTitle";

export function FeedbackScreen() {
  const nowMs = useNow();
  const headerHeight = useHeaderHeight();
  const form = useFeedbackForm();
  const items = usePersistedStore(feedbackStore).value;
  const submittedItem = items.find(({ feedback }) => feedback.id === form.submission.data);

  return (
    // Screen adjusts its insets on iOS only, and an edge-to-edge Android window does not resize.
    <KeyboardAvoidingView
      enabled={Platform.OS === "android"}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}
    >
      <Screen hasNavigationBar title="Feedback" subtitle="Report a bug or share an idea">
        {submittedItem ? (
          <FeedbackConfirmation status={submittedItem.status} onDismiss={form.submission.reset} />
        ) : (
          <FeedbackForm form={form} />
        )}
        {items.length > 0 && (
          <>
            <SectionTitle>Your feedback</SectionTitle>
            <ListCard>
              {items.map((item) => (
                <FeedbackItemRow
                  key={item.feedback.id}
                  item={item}
                  nowMs={nowMs}
                  onRestore={() => form.restoreItem(item)}
                />
              ))}
            </ListCard>
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
