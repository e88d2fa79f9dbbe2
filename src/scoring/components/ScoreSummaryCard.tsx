import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { NextWindowLink } from "@/outlook/components/NextWindowLink";
import { OldForecastNote } from "@/outlook/components/OldForecastNote";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { summarizeScore } from "@/scoring/factorText";
import { getRating } from "@/scoring/rating";
import { MAX_SCORE } from "@/scoring/scores";
import { getDaylightDayIndex } from "@/time/daylight";
import { formatHour, formatRelativeDay } from "@/time/format";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Measurement } from "@/ui/Measurement";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";

type Props = { subject: ScoreSubject; assessment: ScoredAssessment; outlook: Outlook };

export function ScoreSummaryCard({ subject, assessment, outlook }: Props) {
  const { scores, hazards, timeMs, isForecast } = assessment;
  const score = scores[subject];
  const rating = getRating(score.value, hazards);
  return (
    <Card>
      {isForecast && <ForecastHeading assessment={assessment} outlook={outlook} />}
      <Row justify="space-between" wrap>
        <Measurement value={String(score.value)} unit={`of ${MAX_SCORE}`} variant="hero" />
        <Badge {...rating} />
      </Row>
      <ProgressBar percent={score.value} color={`${rating.tone}Fill`} height={12} />
      <Text variant="headline" style={styles.summary}>
        {summarizeScore(subject, score, assessment)}
      </Text>
      {hazards.length === 0 && (
        <NextWindowLink
          outlook={outlook}
          firstDayIndex={getDaylightDayIndex(Math.max(timeMs, outlook.present.timeMs))}
          subject={subject}
          onOpenDate={(date) => router.navigate({ pathname: "/day", params: { date, subject } })}
        />
      )}
      <OldForecastNote outlook={outlook} />
    </Card>
  );
}

function ForecastHeading({ assessment, outlook: { present } }: Omit<Props, "subject">) {
  const { timeMs } = assessment;
  const backgroundColor = useColors().primaryBackground;
  return (
    <Row style={[styles.forecastHeading, { backgroundColor }]}>
      <Icon symbol={SYMBOLS.clock} size={18} color="primary" />
      <Text variant="label" color="primary" role="heading" style={styles.forecastTitle}>
        {assessment === present
          ? "Based on forecast wind"
          : `Forecast for ${formatHour(timeMs)} ${formatRelativeDay(timeMs, present.timeMs)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: SPACING.xs },
  forecastHeading: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  forecastTitle: { flex: 1 },
});
