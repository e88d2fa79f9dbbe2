import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "@/ui/theme";

type Props = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Moves children that do not fit, as with large text, to a new line. */
  wrap?: boolean;
};

export function Row({ gap = "sm", align = "center", justify, wrap, style, ...props }: Props) {
  const rowStyle: ViewStyle = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    columnGap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[rowStyle, style]} {...props} />;
}
