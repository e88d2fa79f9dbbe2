import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SkyIcon } from "@/conditions/components/SkyIcon";
import { SKY_LABELS } from "@/conditions/sky";
import { formatTemperature } from "@/format";
import { DaylightStrip } from "@/outlook/components/DaylightStrip";
import { planDay } from "@/outlook/dayPlan";
import { summarizeDay } from "@/outlook/daySummary";
import type { Outlook } from "@/outlook/outlook";
import { formatPlan } from "@/outlook/planText";
import type { ScoreSubject } from "@/scoring/activities";
import { formatShortWeekday, formatWeekday } from "@/time/format";
import { formatIsoDate, getLakeDayIndex } from "@/time/lakeTime";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** On a narrower screen, at the default text size, the strip takes a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 370;
const ICON_SIZE = 22;

type Props = { outlook: Outlook; dayIndex: number; subject: ScoreSubject };

export function WeekRow({ outlook, dayIndex, subject }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;
  const nowMs = outlook.present.timeMs;
  const isToday = dayIndex === getLakeDayIndex(nowMs);
  const plan = planDay(outlook, dayIndex, subject);
  const { sky, highF } = summarizeDay(outlook, dayIndex);
  const planText = formatPlan(plan, nowMs);
  const strip = <DaylightStrip plan={plan} subject={subject} height={10} />;
  const spokenParts = [
    isToday ? "Today" : formatWeekday(plan.daylight.startMs),
    sky && SKY_LABELS[sky],
    highF !== null && `high ${formatTemperature(highF)}`,
    `${plan.window ? "best time" : "no best time"}: ${planText}`,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(", ")}
      accessibilityHint="Shows the day hour by hour"
      onPress={() =>
        router.navigate({ pathname: "/day", params: { date: formatIsoDate(dayIndex) } })
      }
      style={styles.row}
    >
      <Text variant="label" style={{ minWidth: 46 * fontScale }}>
        {isToday ? "Today" : formatShortWeekday(plan.daylight.startMs)}
      </Text>
      <View style={styles.icon}>
        {sky && <SkyIcon kind={sky} isNight={false} size={ICON_SIZE} />}
      </View>
      <Text style={{ minWidth: 36 * fontScale }}>{formatTemperature(highF)}</Text>
      {isSingleLine && <View style={styles.inlineStrip}>{strip}</View>}
      <Text
        variant={plan.window ? "label" : "body"}
        color={plan.window ? "textPrimary" : "textSecondary"}
        align="right"
        style={isSingleLine ? { minWidth: 102 * fontScale } : styles.wrappedPlan}
      >
        {planText}
      </Text>
      {!isSingleLine && <View style={styles.fullWidthStrip}>{strip}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    paddingVertical: SPACING.md,
  },
  icon: { width: ICON_SIZE },
  inlineStrip: { flex: 1 },
  fullWidthStrip: { width: "100%" },
  wrappedPlan: { flexGrow: 1 },
});
