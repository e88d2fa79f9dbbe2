import { StyleSheet, View } from "react-native";
import type { DayPlan } from "@/outlook/dayPlan";
import type { ScoreSubject } from "@/scoring/activities";
import { getRating } from "@/scoring/rating";
import { listHourlyTimes } from "@/time/units";
import { RADIUS, useColors } from "@/ui/theme";

/** Good hours outside the best window are dimmed, so that the window stands out. */
export const DIMMED_OPACITY = 0.4;

type Props = { plan: DayPlan; subject: ScoreSubject; height: number };

/** A decorative cell for each daylight hour. Past and missing hours are gray. */
export function DaylightStrip({ plan: { daylight, slots, window }, subject, height }: Props) {
  const colors = useColors();

  function getCellStyle(timeMs: number) {
    const hour = slots.find(({ startMs }) => startMs === timeMs)?.hour;
    if (!hour) return { backgroundColor: colors.controlBackground };
    const { tone } = getRating(hour.scores[subject].value, hour.hazards);
    const isInWindow = window && timeMs >= window.startMs && timeMs < window.endMs;
    const opacity = tone === "good" && !isInWindow ? DIMMED_OPACITY : 1;
    return { backgroundColor: colors[`${tone}Fill`], opacity };
  }

  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      {listHourlyTimes(daylight.startMs, daylight.endMs).map((timeMs) => (
        <View key={timeMs} style={[styles.cell, getCellStyle(timeMs)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 1, borderRadius: RADIUS.pill, overflow: "hidden" },
  cell: { flex: 1 },
});
