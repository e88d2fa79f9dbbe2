import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";
import { MISSING_VALUE } from "@/format";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";

const SIZE = 116;
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  (angle) => angle % 90 !== 0,
);
const CARDINAL_LABELS = [
  { label: "N", x: 0, y: -46 },
  { label: "E", x: 50, y: 4 },
  { label: "S", x: 0, y: 54 },
  { label: "W", x: -50, y: 4 },
];

type Props = { windMph: number | null; directionDeg: number | null };

/** The arrow points the way that the wind blows, which is opposite to `directionDeg`. */
export function WindCompass({ windMph, directionDeg }: Props) {
  const colors = useColors();
  return (
    <View style={styles.compass}>
      <Svg
        aria-hidden
        width={SIZE}
        height={SIZE}
        viewBox="-58 -58 116 116"
        style={StyleSheet.absoluteFill}
      >
        <G stroke={colors.textSecondary} strokeOpacity={0.5}>
          {TICK_ANGLES.map((angle) => (
            <Line key={angle} y1={-53} y2={-48} transform={`rotate(${angle})`} />
          ))}
        </G>
        {CARDINAL_LABELS.map(({ label, x, y }) => (
          <SvgText
            key={label}
            x={x}
            y={y}
            fill={colors.textSecondary}
            fontSize={12}
            fontWeight="600"
            textAnchor="middle"
          >
            {label}
          </SvgText>
        ))}
        {directionDeg !== null && (
          <G transform={`rotate(${directionDeg})`} fill={colors.primary}>
            <Path
              d="M0 -42V-29M0 29V38"
              stroke={colors.primary}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Circle cy={-42} r={4} />
            <Path d="M-6.5 34H6.5L0 47Z" />
          </G>
        )}
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={1}>
        {windMph ?? MISSING_VALUE}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={styles.unit}>
        mph
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  unit: { marginTop: -6 },
});
