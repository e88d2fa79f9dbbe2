import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { findSafetyCause } from "@/outlook/causes";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { describeHour } from "@/outlook/hourText";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { MAX_SCORE } from "@/scoring/scores";
import { formatHour } from "@/time/format";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const MIN_BAR_HEIGHT = 20;
const MAX_BAR_HEIGHT = 60;

/** One hour of the strip. An observation's bar is solid, and a forecast's is outlined. */
export function HourColumn({ hour }: { hour: ScoredAssessment }) {
  const { timeMs, isForecast, weather, hazards, scores } = hour;
  const colors = useColors();
  const score = scores.overall.value;
  const { tone } = getRating(score, hazards);
  const safetyCause = findSafetyCause(hour);
  const isStormy = safetyCause === "storms" || safetyCause === "stormRisk";
  const label = isForecast ? formatHour(timeMs) : "Now";
  const spokenCaution = safetyCause === "stormRisk" ? ", lightning risk" : "";
  const params = isForecast ? { hour: new Date(timeMs).toISOString() } : {};
  const barStyle = {
    height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * score) / MAX_SCORE,
    borderColor: colors[`${tone}Fill`],
    backgroundColor: colors[isForecast ? (`${tone}Background` as const) : (`${tone}Fill` as const)],
  };

  return (
    <Touchable
      aria-label={`${label}${isForecast ? " forecast" : ""}: ${describeHour(hour, "overall")}${spokenCaution}`}
      accessibilityHint="Shows what makes up the score"
      onPress={() => router.navigate({ pathname: "/score", params })}
      style={styles.column}
    >
      <Text variant="label">{score}</Text>
      <View style={[styles.bar, barStyle]}>
        {safetyCause && (
          <Icon
            symbol={isStormy ? OUTLOOK_SYMBOLS.thunder : SYMBOLS.warning}
            size={13}
            color={isForecast ? tone : "onColor"}
          />
        )}
      </View>
      <Row style={styles.wind}>
        {weather.windMph !== 0 && weather.windDirDeg !== null && (
          <View style={{ transform: [{ rotate: `${weather.windDirDeg + 180}deg` }] }}>
            <Icon symbol={OUTLOOK_SYMBOLS.windArrow} size={12} />
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {weather.windMph}
        </Text>
      </Row>
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    minWidth: 53,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  bar: {
    width: 26,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    borderWidth: 2,
    borderRadius: 9,
    alignItems: "center",
    justifyContent: "center",
  },
  wind: { columnGap: 2 },
});
