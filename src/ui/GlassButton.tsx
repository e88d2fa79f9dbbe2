import { ActivityIndicator, StyleSheet } from "react-native";
import { GlassSurface } from "@/ui/GlassSurface";
import { Icon } from "@/ui/Icon";
import type { SymbolName } from "@/ui/symbols";
import { MIN_TARGET_SIZE, useColors, type ColorName } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  accessibilityLabel: string;
  symbol: SymbolName;
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
};

/** A round floating button. */
export function GlassButton({
  accessibilityLabel,
  symbol,
  color = "primary",
  isBusy,
  onPress,
}: Props) {
  const colors = useColors();
  return (
    // Glass does not render under a translucent parent, so only the content dims on a press.
    <GlassSurface style={styles.surface}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        style={styles.button}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon symbol={symbol} size={22} color={color} />
        )}
      </Touchable>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: MIN_TARGET_SIZE / 2 },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
