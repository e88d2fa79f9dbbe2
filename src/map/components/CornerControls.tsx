import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LocationPrompt } from "@/map/components/LocationPrompt";
import type { UserLocation } from "@/map/hooks/useUserLocation";
import { GlassButton } from "@/ui/GlassButton";
import { Row } from "@/ui/Row";
import type { SymbolName } from "@/ui/symbols";
import { SPACING } from "@/ui/theme";

const LAYERS_SYMBOL: SymbolName = { ios: "square.2.layers.3d.top.filled", android: "layers" };
const LOCATE_SYMBOL: SymbolName = { ios: "location.fill", android: "near_me" };
const LOCATE_DENIED_SYMBOL: SymbolName = {
  ios: "location.slash.fill",
  android: "near_me_disabled",
};

type Props = { legend: ReactNode; location: UserLocation; onPressLayers: () => void };

/** The legend and the Layers and Locate buttons, along the bottom of the map. */
export function CornerControls({ legend, location, onPressLayers }: Props) {
  const { failure, isDenied } = location;
  return (
    <View style={styles.container}>
      {failure && <LocationPrompt failure={failure} onDismiss={location.dismissFailure} />}
      <Row align="flex-end" style={styles.row}>
        {legend}
        <View style={styles.buttons}>
          <GlassButton accessibilityLabel="Layers" symbol={LAYERS_SYMBOL} onPress={onPressLayers} />
          <GlassButton
            accessibilityLabel={isDenied ? "Show my location, not allowed" : "Show my location"}
            symbol={isDenied ? LOCATE_DENIED_SYMBOL : LOCATE_SYMBOL}
            color={isDenied ? "textSecondary" : "primary"}
            isBusy={location.isLocating}
            onPress={location.locateUser}
          />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    marginTop: "auto",
    padding: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  row: { pointerEvents: "box-none" },
  buttons: { marginLeft: "auto", gap: 10 },
});
