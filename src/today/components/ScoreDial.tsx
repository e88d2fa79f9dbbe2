import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { MISSING_VALUE } from "@/format";
import {
  buildDialArcPath,
  DIAL_BANDS,
  DIAL_SWEEP_RADIANS,
  getDialPoint,
} from "@/scoring/dialGeometry";
import type { Rating } from "@/scoring/rating";
import { MAX_SCORE } from "@/scoring/scores";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_RADIUS = 88;
const BAND_RADIUS = 104;
const TRACK_WIDTH = 15;
const TRACK_LENGTH = TRACK_RADIUS * DIAL_SWEEP_RADIANS;
const TRACK_PATH = buildDialArcPath(0, MAX_SCORE, TRACK_RADIUS);

type Props = { result: { score: number; rating: Rating } | null; isDimmed?: boolean };

export function ScoreDial({ result, isDimmed }: Props) {
  const colors = useColors();
  return (
    <View style={styles.dial}>
      <Svg width={216} height={166} viewBox="-108 -108 216 166">
        <G fill="none" strokeLinecap="round" opacity={isDimmed ? 0.35 : 1}>
          {DIAL_BANDS.map(({ band, startScore, endScore }) => (
            <Path
              key={band}
              d={buildDialArcPath(startScore, endScore, BAND_RADIUS)}
              stroke={result ? colors[`${band}OnSky`] : colors.skyOverlay}
              strokeWidth={3}
            />
          ))}
          <Path d={TRACK_PATH} stroke={colors.skyOverlay} strokeWidth={TRACK_WIDTH} />
          {result && <ScoreArc score={result.score} color={colors[`${result.rating.tone}OnSky`]} />}
        </G>
      </Svg>
      <View style={styles.readout}>
        <Text
          variant="dial"
          color="onColor"
          style={[isDimmed && styles.dimmedScore, !result && styles.missingScore]}
        >
          {result?.score ?? MISSING_VALUE}
        </Text>
        <Text variant="headline" color="onColor" maxFontSizeMultiplier={1.3} style={styles.label}>
          {result?.rating.label}
        </Text>
      </View>
    </View>
  );
}

/** Sweeps to `score`. Reanimated skips the animation under Reduce Motion. */
function ScoreArc({ score, color }: { score: number; color: string }) {
  const sweptScore = useSharedValue(0);
  useEffect(() => {
    sweptScore.set(withTiming(score, { duration: 900, easing: Easing.out(Easing.cubic) }));
  }, [score, sweptScore]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: TRACK_LENGTH * (1 - sweptScore.get() / MAX_SCORE),
  }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getDialPoint(sweptScore.get(), TRACK_RADIUS);
    return { cx: x, cy: y };
  });

  return (
    <G stroke={color}>
      <AnimatedPath
        d={TRACK_PATH}
        strokeWidth={TRACK_WIDTH}
        strokeDasharray={[TRACK_LENGTH, 2 * TRACK_LENGTH]}
        animatedProps={arcProps}
      />
      <AnimatedCircle r={5.75} strokeWidth={3.5} fill="#26404D" animatedProps={knobProps} />
    </G>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: "center" },
  readout: { position: "absolute", top: 61, left: 0, right: 0, alignItems: "center" },
  dimmedScore: { opacity: 0.7 },
  missingScore: { fontWeight: "300", opacity: 0.7 },
  label: { fontSize: 20, lineHeight: 24 },
});
