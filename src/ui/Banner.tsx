import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const VARIANTS = {
  danger: { background: "dangerBackground", text: "onColor", icon: "onColor" },
  caution: { background: "fairBackground", text: "textPrimary", icon: "fair" },
  neutral: { background: "controlBackground", text: "textPrimary", icon: "textSecondary" },
  onSky: { background: "skyOverlay", text: "onColor", icon: "onColor" },
} as const;

type Props = {
  variant: keyof typeof VARIANTS;
  symbol: SymbolName;
  title: string;
  message?: string;
  /** Makes the whole banner a button. */
  action?: { hint: string; onPress: () => void; symbol?: SymbolName };
  /** Content below the message, such as a link. */
  children?: ReactNode;
};

export function Banner({ variant, symbol, title, message, action, children }: Props) {
  const { background, text, icon } = VARIANTS[variant];
  const style = [styles.banner, { backgroundColor: useColors()[background] }];
  const content = (
    <>
      <Icon symbol={symbol} size={24} color={icon} />
      <View style={styles.text}>
        <Text variant="headline" color={text}>
          {title}
        </Text>
        {message !== undefined && <Text color={text}>{message}</Text>}
        {children}
      </View>
    </>
  );
  return action ? (
    <Touchable style={style} onPress={action.onPress} accessibilityHint={action.hint}>
      {content}
      <Icon symbol={action.symbol ?? SYMBOLS.chevronRight} size={18} color={icon} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={[style, children !== undefined && styles.topAligned]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderCurve: "continuous",
  },
  topAligned: { alignItems: "flex-start" },
  text: { flex: 1 },
});
