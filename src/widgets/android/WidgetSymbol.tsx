import { PixelRatio } from "react-native";
import { IconWidget } from "react-native-android-widget";
import type { SymbolName } from "@/ui/symbols";

/** app.config.ts copies this font into the Android project. Symbol names are its ligatures. */
const FONT_NAME = "MaterialSymbols_500Medium_Filled";

export function WidgetSymbol({ symbol, size }: { symbol: SymbolName; size: number }) {
  return (
    <IconWidget
      font={FONT_NAME}
      icon={symbol.android}
      // IconWidget always applies the system's font scale.
      size={size / PixelRatio.getFontScale()}
      style={{ color: "#FFFFFF" }}
    />
  );
}
