import { StyleSheet, View } from "react-native";
import type { Assessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import type { Recommendation } from "@/scoring/recommendation";
import { ScoreDial } from "@/today/components/ScoreDial";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = { assessment: Assessment; recommendation: Recommendation };

/** The dial, which opens Score Detail, and the recommendation below it. */
export function Verdict({ assessment, recommendation }: Props) {
  const score = assessment.scores?.overall.value;
  const result =
    score === undefined ? null : { score, rating: getRating(score, assessment.hazards) };
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={
          result ? `Lake day score ${score}, ${result.rating.label}` : "No lake day score"
        }
        {...getScoreLinkProps()}
        style={styles.dial}
      >
        <ScoreDial result={result} isDimmed={assessment.staleReadingTimeMs !== null} />
      </Touchable>
      <Text variant="sheetTitle" color="onColor" align="center" role="heading">
        {recommendation.headline}
      </Text>
      <Text variant="callout" color="onColor" align="center">
        {recommendation.reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  dial: { marginBottom: SPACING.md },
});
