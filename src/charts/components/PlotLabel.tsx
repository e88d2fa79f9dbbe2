import { MAX_LABEL_SCALE, type ChartLabel } from "@/charts/layout";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type Props = { label: ChartLabel; align?: "left" | "center"; color?: ColorName };

export function PlotLabel({ label, align = "center", color = "textSecondary" }: Props) {
  return (
    <Text
      variant="caption"
      color={color}
      align={align}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={{ position: "absolute", ...label.frame }}
    >
      {label.text}
    </Text>
  );
}
