import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import type { AlertCondition, LatestLevel } from "@/alerts/condition";
import { computeDiagramLines, LABEL_HEIGHT, type Marker } from "@/alerts/diagramLayout";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";
import { useLayoutWidth } from "@/ui/useLayoutWidth";
import { buildWavePath } from "@/ui/wavePath";

const WAVE_SHAPE = { wavelength: 60, amplitude: 3 };

type Props = { condition: AlertCondition | null; level: LatestLevel; height: number };

/** A cross-section of the lake with the threshold drawn against the level. */
export function ThresholdDiagram({ condition, level, height }: Props) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const lines = computeDiagramLines(condition, level, height);
  const labels = lines.flatMap(({ markers }) => markers.map(({ label }) => label));

  return (
    <View
      accessible
      role="img"
      aria-label={`From highest to lowest: ${labels.join(", ")}`}
      onLayout={onLayout}
      style={[styles.diagram, { height, backgroundColor: colors.screenBackground }]}
    >
      <Svg width={width} height={height}>
        {lines.flatMap(({ y, markers }) =>
          markers.map(({ type, label }) => (
            <MarkerShape key={label} type={type} y={y} width={width} height={height} />
          )),
        )}
      </Svg>
      {lines.map(({ y, markers }) => (
        <Row key={y} gap="xs" style={[styles.labels, { top: y - LABEL_HEIGHT }]}>
          {markers.map(({ type, label }) => (
            <Text
              key={label}
              variant="captionStrong"
              color={type === "threshold" ? "fair" : "textPrimary"}
              maxFontSizeMultiplier={1.2}
              style={[
                styles.label,
                type === "threshold" && { backgroundColor: colors.fairBackground },
              ]}
            >
              {label}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

type MarkerShapeProps = { type: Marker["type"]; y: number; width: number; height: number };

function MarkerShape({ type, y, width, height }: MarkerShapeProps) {
  const colors = useColors();
  const endpoints = { x1: 0, x2: width, y1: y, y2: y };
  switch (type) {
    case "level": {
      const path = buildWavePath({ ...WAVE_SHAPE, width, surfaceY: y, bottomY: height });
      return <Path d={path} fill={colors.water} fillOpacity={0.36} />;
    }
    case "pool":
      return <Line {...endpoints} stroke={colors.textSecondary} strokeDasharray="4 4" />;
    case "threshold":
      return <Line {...endpoints} stroke={colors.fair} strokeWidth={2.5} />;
  }
}

const styles = StyleSheet.create({
  diagram: {
    borderRadius: RADIUS.card,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  labels: { position: "absolute", left: SPACING.sm, height: LABEL_HEIGHT },
  label: { paddingHorizontal: 6, borderRadius: 6, overflow: "hidden" },
});
