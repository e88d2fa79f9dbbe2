import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { LAKE } from "@/lake";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { useLayoutWidth } from "@/ui/useLayoutWidth";
import { buildWavePath } from "@/ui/wavePath";

const SKY_COLOR = "#0B559C";
const SCENE_HEIGHT = 90;
const WAVE_LAYERS = [
  { surfaceY: 48, wavelength: 92, amplitude: 4, color: "#9FD3EE" },
  { surfaceY: 61, wavelength: 124, amplitude: 4, color: "#3E9AD6" },
  { surfaceY: 75, wavelength: 106, amplitude: 3, color: "#1C62AB" },
];

/** The app's name and purpose, above a sunrise on the water. */
export function AppCard() {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Svg aria-hidden width={width} height={SCENE_HEIGHT} style={styles.scene}>
        <Circle cx={width - 52} cy={36} r={28} fill={colors.fairOnSky} />
        {WAVE_LAYERS.map(({ color, ...shape }) => (
          <Path
            key={color}
            d={buildWavePath({ ...shape, width, bottomY: SCENE_HEIGHT })}
            fill={color}
          />
        ))}
      </Svg>
      <Text variant="sheetTitle" color="onColor">
        Lake Day
      </Text>
      <Text color="onColor">Made for {LAKE.name}. Free, with no ads and no account.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingRight: 92, paddingBottom: 60, backgroundColor: SKY_COLOR },
  scene: { position: "absolute", left: 0, bottom: 0 },
});
