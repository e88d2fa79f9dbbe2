import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";
import { Icon } from "@/ui/Icon";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primaryBackground", foreground: "primary" },
  destructive: { background: "poorBackground", foreground: "poor" },
} as const;

export type ButtonProps = Pick<ViewProps, "style"> & {
  label: string;
  onPress: () => void;
  symbol?: SymbolName;
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  symbol,
  variant = "primary",
  isBusy,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {symbol && !isBusy && <Icon symbol={symbol} color={foreground} />}
      <Text variant="headline" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
