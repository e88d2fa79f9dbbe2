import { setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from "@/ui/theme";
import { Toast, useToast, type ToastContent } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";

/** Longer text does not fit on one line beside the button, so it gets a smaller font. */
const MAX_SINGLE_LINE_LENGTH = 22;

const COPIED_TOAST: ToastContent = {
  message: "Copied",
  symbol: { ios: "checkmark.circle.fill", android: "check_circle" },
};
const FAILURE_TOAST: ToastContent = { message: "Couldn’t copy", symbol: SYMBOLS.warning };

type Props = {
  text: string;
  /** The name of the Copy button, such as "Copy coordinates". */
  accessibilityLabel: string;
};

/** Shows `text` beside a button that copies it. A toast appears above the button. */
export function CopyField({ text, accessibilityLabel }: Props) {
  const colors = useColors();
  const { toast, showToast } = useToast();

  async function copyText() {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? COPIED_TOAST : FAILURE_TOAST);
    if (isCopied) await notificationAsync(NotificationFeedbackType.Success);
  }

  return (
    <View>
      <Row style={[styles.field, { backgroundColor: colors.screenBackground }]}>
        <Text
          selectable
          variant={text.length > MAX_SINGLE_LINE_LENGTH ? "captionStrong" : "headline"}
          style={styles.text}
        >
          {text}
        </Text>
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => void copyText()}
          style={[styles.button, { backgroundColor: colors.primary }]}
        >
          <Icon
            symbol={{ ios: "doc.on.doc.fill", android: "content_copy" }}
            size={18}
            color="onPrimary"
          />
          <Text variant="headline" color="onPrimary">
            Copy
          </Text>
        </Touchable>
      </Row>
      {toast && <Toast {...toast} style={styles.toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACING.xs, paddingLeft: SPACING.lg, borderRadius: 26 },
  text: { flex: 1 },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  toast: { position: "absolute", right: 0, bottom: "100%", marginBottom: SPACING.sm },
});
