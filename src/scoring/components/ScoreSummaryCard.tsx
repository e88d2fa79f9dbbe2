import { StyleSheet } from "react-native";
import type { ScoreSubject } from "@/scoring/activities";
import type { Assessment } from "@/scoring/assessment";
import { summarizeScore } from "@/scoring/factorText";
import { getRating } from "@/scoring/rating";
import { MAX_SCORE, type Score } from "@/scoring/scores";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Measurement } from "@/ui/Measurement";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

type Props = { subject: ScoreSubject; score: Score; assessment: Assessment };

export function ScoreSummaryCard({ subject, score, assessment }: Props) {
  const rating = getRating(score.value, assessment.hazards);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Measurement value={String(score.value)} unit={`of ${MAX_SCORE}`} variant="hero" />
        <Badge {...rating} />
      </Row>
      <ProgressBar percent={score.value} color={`${rating.tone}Fill`} height={12} />
      <Text variant="headline" style={styles.summary}>
        {summarizeScore(subject, score, assessment)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACING.xs } });
