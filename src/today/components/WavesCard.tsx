import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { getWaveLabel } from "@/conditions/waves";
import { formatFeet, NOT_REPORTED } from "@/format";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Measurement } from "@/ui/Measurement";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";
import { useLoopProgress } from "@/ui/useLoopProgress";
import { buildWavePath } from "@/ui/wavePath";

const WATER_HEIGHT = 68;
/** Wider than any card by at least one wavelength, which is how far a layer drifts. */
const LAYER_WIDTH = 600;
const WAVE_LAYERS = [
  { surfaceY: 12, wavelength: 96, opacity: 0.22, durationMs: 9000 },
  { surfaceY: 29, wavelength: 78, opacity: 0.4, durationMs: 6000 },
  { surfaceY: 47, wavelength: 110, opacity: 0.8, durationMs: 6500 },
];

export function WavesCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { waveFt, isWaveEstimated, observedAt } = conditions;
  return (
    <Card {...getScoreLinkProps()} style={styles.card}>
      <CardHeader
        symbol={SYMBOLS.waves}
        title="Waves"
        detail={formatObservedAt(observedAt.waveFt, nowMs)}
      />
      <Measurement value={waveFt === null ? null : formatFeet(waveFt)} unit="ft" />
      {waveFt === null ? (
        <Text color="textSecondary">{NOT_REPORTED}</Text>
      ) : (
        <>
          <Text color="textSecondary">
            <Text variant="label">{getWaveLabel(waveFt)}</Text>
            {isWaveEstimated && " · estimated"}
          </Text>
          <View aria-hidden style={styles.water}>
            {WAVE_LAYERS.map((layer) => (
              <WaveLayer key={layer.surfaceY} {...layer} amplitude={Math.min(1 + 5 * waveFt, 11)} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

type WaveLayerProps = (typeof WAVE_LAYERS)[number] & { amplitude: number };

function WaveLayer({ opacity, durationMs, wavelength, ...shape }: WaveLayerProps) {
  const colors = useColors();
  const progress = useLoopProgress(durationMs);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -wavelength * progress.get() }],
  }));
  const path = buildWavePath({ ...shape, wavelength, width: LAYER_WIDTH, bottomY: WATER_HEIGHT });
  return (
    <Animated.View style={[styles.layer, driftStyle]}>
      <Svg width={LAYER_WIDTH} height={WATER_HEIGHT}>
        <Path d={path} fill={colors.water} fillOpacity={opacity} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: WATER_HEIGHT + SPACING.sm },
  water: { position: "absolute", left: 0, right: 0, bottom: 0, height: WATER_HEIGHT },
  layer: { position: "absolute" },
});
