import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { TYPOGRAPHY, useColors, type ColorName } from "@/ui/theme";

/** Text scales with the system setting up to this size, or to twice its own. */
const MAX_SCALED_FONT_SIZE = 48;

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: TextStyle["textAlign"];
};

export function Text({ variant = "body", color = "textPrimary", align, style, ...props }: Props) {
  const colors = useColors();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / typography.fontSize))}
      style={[
        typography,
        { color: colors[color], textAlign: align },
        // Tabular spacing suits figures, and leaves gaps in sentences.
        variant !== "body" && variant !== "callout" && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
