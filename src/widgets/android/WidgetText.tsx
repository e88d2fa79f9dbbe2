import { TextWidget, type HexColor } from "react-native-android-widget";
import { FIXED_COLORS } from "@/ui/theme";

type Props = {
  text: string;
  size: number;
  weight?: "400" | "600" | "700";
  color?: string;
  maxLines?: number;
};

/** The widget is a bitmap of a fixed size, so its text scales with that size and not the font. */
export function WidgetText(props: Props) {
  const { text, size, weight = "600", color = FIXED_COLORS.onColor, maxLines = 1 } = props;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontWeight: weight, color: color as HexColor }}
    />
  );
}
