import { MaterialSymbols_500Medium_Filled } from "@expo-google-fonts/material-symbols/500Medium_Filled";
import { SymbolView, type SymbolViewProps } from "expo-symbols";
import { Platform, useWindowDimensions } from "react-native";
import type { SymbolName } from "@/ui/symbols";
import { useColors, type ColorName } from "@/ui/theme";

const WEIGHT: SymbolViewProps["weight"] = {
  ios: "medium",
  android: { name: "MaterialSymbols_500Medium_Filled", font: MaterialSymbols_500Medium_Filled },
};

type Props = {
  symbol: SymbolName;
  size?: number;
  color?: ColorName;
  /** A color outside the theme. It overrides `color`. */
  tintColor?: string;
};

/** A decorative symbol. Its meaning must also be in nearby text or in the control's label. */
export function Icon({ symbol, size = 20, color = "textSecondary", tintColor }: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <SymbolView
      aria-hidden
      // The iOS view does not translate aria-hidden.
      accessibilityElementsHidden
      name={{ ...symbol, web: symbol.android }}
      weight={WEIGHT}
      // Android draws the symbol as text, which the font scale would enlarge beyond its frame.
      size={Platform.OS === "android" ? size / fontScale : size}
      style={{ width: size, height: size }}
      tintColor={tintColor ?? colors[color]}
    />
  );
}
