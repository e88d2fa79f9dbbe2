import { StyleSheet } from "react-native";
import { MISSING_VALUE } from "@/format";
import { SUBJECT_LABELS, SUBJECT_SYMBOLS, type Activity } from "@/scoring/activities";
import type { Assessment } from "@/scoring/assessment";
import { listCautions } from "@/scoring/cautions";
import { getRating } from "@/scoring/rating";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Card } from "@/ui/Card";
import { CautionNote } from "@/ui/CautionNote";
import { Icon } from "@/ui/Icon";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

export function ActivityCard({
  activity,
  assessment,
}: {
  activity: Activity;
  assessment: Assessment;
}) {
  const score = assessment.scores?.[activity].value;
  const rating = score === undefined ? undefined : getRating(score, assessment.hazards);
  const cautionTitles = listCautions(activity, assessment).map((caution) => caution.title);
  const name = SUBJECT_LABELS[activity];
  const summary = rating ? `${name} ${score}, ${rating.label}` : `${name}, no score`;

  return (
    <Card
      aria-label={[summary, ...cautionTitles].join(". ")}
      {...getScoreLinkProps(activity)}
      style={styles.card}
    >
      <Row style={styles.header}>
        <Icon symbol={SUBJECT_SYMBOLS[activity]} color="primary" />
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Icon symbol={SYMBOLS.chevronRight} size={16} />
      </Row>
      <Row align="baseline" justify="space-between" gap="xs" wrap style={styles.score}>
        <Text variant="title" color={rating ? "textPrimary" : "textSecondary"}>
          {score ?? MISSING_VALUE}
        </Text>
        <Text variant="label" color={rating?.tone ?? "textSecondary"}>
          {rating?.label ?? "No score"}
        </Text>
      </Row>
      <ProgressBar
        percent={score ?? 0}
        color={rating ? `${rating.tone}Fill` : "controlBackground"}
      />
      {cautionTitles.map((title) => (
        <CautionNote key={title} text={title} isCompact />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 14 },
  header: { columnGap: 6 },
  name: { flex: 1 },
  score: { marginVertical: -4 },
});
