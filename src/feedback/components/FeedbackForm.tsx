import { StyleSheet } from "react-native";
import { zFeedbackType } from "@/api/generated/zod.gen";
import { countCharacters, FEEDBACK_TYPE_LABELS, MAX_MESSAGE_LENGTH } from "@/feedback/draft";
import type { FeedbackFormState } from "@/feedback/hooks/useFeedbackForm";
import { formatInteger } from "@/format";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { FieldError, TextField } from "@/ui/TextField";
import { SPACING } from "@/ui/theme";

/** Bounds the stored draft. It exceeds the valid length, so a long paste is reported, not cut. */
const MAX_INPUT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

const TYPE_OPTIONS = zFeedbackType.options.map((value) => ({
  value,
  label: FEEDBACK_TYPE_LABELS[value],
}));

const MESSAGE_PLACEHOLDERS = {
  bug: "What went wrong, and what were you doing at the time?",
  suggestion: "What would make Lake Day better?",
};

export function FeedbackForm({ form }: { form: FeedbackFormState }) {
  const { draft, errors, submission, editDraft, submitDraft } = form;
  const messageLength = countCharacters(draft.message);
  const counterColor = messageLength > MAX_MESSAGE_LENGTH ? "poor" : "textSecondary";
  return (
    <Card style={styles.card}>
      <SegmentedControl
        accessibilityLabel="Type of feedback"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => editDraft({ type })}
      />
      <TextField
        label="Message"
        labelAccessory={
          <Text variant="caption" color={counterColor}>
            {formatInteger(messageLength)} of {formatInteger(MAX_MESSAGE_LENGTH)}
          </Text>
        }
        placeholder={MESSAGE_PLACEHOLDERS[draft.type]}
        value={draft.message}
        onChangeText={(message) => editDraft({ message })}
        error={errors?.message}
        maxLength={MAX_INPUT_LENGTH}
        multiline
        style={styles.message}
      />
      <TextField
        label="Contact (optional)"
        placeholder="Email or phone"
        hint="Only if you’d like a reply. Feedback is sent without your anonymous ID."
        value={draft.contact}
        onChangeText={(contact) => editDraft({ contact })}
        error={errors?.contact}
        maxLength={MAX_INPUT_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {submission.isError && (
        <FieldError message="Couldn’t save this on your phone. Free up some storage and try again." />
      )}
      <Button
        label="Send"
        symbol={{ ios: "paperplane.fill", android: "send" }}
        isBusy={submission.isPending}
        onPress={submitDraft}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  message: { minHeight: 132, maxHeight: 220, textAlignVertical: "top" },
});
