import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, type ViewProps } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Icon } from "@/ui/Icon";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { RADIUS, SHADOWS, SPACING, useColors } from "@/ui/theme";

const TOAST_DURATION_MS = 3000;

export type ToastContent = { message: string; symbol: SymbolName };

/** The state of a toast. `showToast` also announces the message to screen readers. */
export function useToast() {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const showToast = useCallback((content: ToastContent) => {
    // A new object restarts the timeout when the same content is shown again.
    setToast({ ...content });
    AccessibilityInfo.announceForAccessibility(content.message);
  }, []);

  return { toast, showToast };
}

/** A brief message. Its parent positions it, because a native sheet covers the root view. */
export function Toast({ message, symbol, style }: ToastContent & Pick<ViewProps, "style">) {
  const backgroundColor = useColors().textPrimary;
  return (
    <Animated.View entering={FadeIn} style={[styles.toast, { backgroundColor }, style]}>
      <Icon symbol={symbol} size={18} color="cardBackground" />
      <Text variant="label" color="cardBackground" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
