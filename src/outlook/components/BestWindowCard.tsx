import { StyleSheet, View } from "react-native";
import { SkyIcon } from "@/conditions/components/SkyIcon";
import { formatTemperature } from "@/format";
import { DaylightStrip } from "@/outlook/components/DaylightStrip";
import { NextWindowLink } from "@/outlook/components/NextWindowLink";
import { OldForecastNote } from "@/outlook/components/OldForecastNote";
import type { DayPlan } from "@/outlook/dayPlan";
import type { DaySummary } from "@/outlook/daySummary";
import { formatIssueTime } from "@/outlook/hourText";
import type { Outlook } from "@/outlook/outlook";
import { formatPlan, formatWindowTitle, listPlanDetails } from "@/outlook/planText";
import { SUBJECT_SYMBOLS, type ScoreSubject } from "@/scoring/activities";
import { formatHour } from "@/time/format";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

type Props = {
  outlook: Outlook;
  plan: DayPlan;
  summary: DaySummary;
  subject: ScoreSubject;
  onChangeDate: (date: string) => void;
};

export function BestWindowCard({ outlook, plan, summary, subject, onChangeDate }: Props) {
  return (
    <Card>
      <CardHeader
        symbol={SUBJECT_SYMBOLS[subject]}
        title={formatWindowTitle(subject)}
        detail={formatIssueTime(outlook)}
      />
      <OldForecastNote outlook={outlook} />
      <View>
        <Row gap="xs">
          <Text variant="title" color={plan.window ? "good" : "textPrimary"} style={styles.title}>
            {formatPlan(plan, outlook.present.timeMs)}
          </Text>
          {summary.sky && <SkyIcon kind={summary.sky} isNight={false} size={26} />}
          {summary.highF !== null && (
            <Text variant="sheetTitle">{formatTemperature(summary.highF)}</Text>
          )}
        </Row>
        <Row accessible gap="xs" wrap>
          {listPlanDetails(plan, subject).map((detail, index, details) => (
            <Text key={detail} color="textSecondary">
              {index < details.length - 1 ? `${detail} ·` : detail}
            </Text>
          ))}
        </Row>
      </View>
      <View aria-hidden style={styles.strip}>
        <DaylightStrip plan={plan} subject={subject} height={14} />
        <Row justify="space-between">
          {[plan.daylight.startMs, plan.daylight.endMs].map((timeMs) => (
            <Text key={timeMs} variant="caption" color="textSecondary">
              {formatHour(timeMs)}
            </Text>
          ))}
        </Row>
      </View>
      {!plan.window && (
        <NextWindowLink
          outlook={outlook}
          firstDayIndex={plan.dayIndex + 1}
          subject={subject}
          onOpenDate={onChangeDate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  strip: { gap: SPACING.xs, marginTop: SPACING.xs },
});
