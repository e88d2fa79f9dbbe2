import { formatCompassPoint, formatTemperature } from "@/format";
import type { Slot } from "@/outlook/daylightSlots";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { formatHour, formatTimestamp } from "@/time/format";

/** "score 83, Good, wind 18 mph from SSW, gusts 24" */
export function describeHour(
  { scores, hazards, weather }: ScoredAssessment,
  subject: ScoreSubject,
) {
  const { value } = scores[subject];
  const { windMph, windDirDeg, gustMph } = weather;
  const direction = windMph && windDirDeg !== null ? ` from ${formatCompassPoint(windDirDeg)}` : "";
  const gusts = gustMph === null ? "" : `, gusts ${gustMph}`;
  return `score ${value}, ${getRating(value, hazards).label}, wind ${windMph} mph${direction}${gusts}`;
}

/** "5 PM: 81°, rain 10%, thunder 0%", less the values that are missing. */
export function formatSlotWeather({ startMs, hour }: Slot): string {
  if (!hour) return `${formatHour(startMs)}: no forecast`;
  const { tempF, precipPct, thunderPct } = hour.weather;
  const details = [
    formatTemperature(tempF),
    precipPct !== null && `rain ${precipPct}%`,
    thunderPct !== null && `thunder ${thunderPct}%`,
  ];
  return `${formatHour(startMs)}: ${details.filter(Boolean).join(", ")}`;
}

/** Every value of a chart point, for a screen reader. */
export function describeSlot(slot: Slot, subject: ScoreSubject): string {
  return formatSlotWeather(slot) + (slot.hour ? `, ${describeHour(slot.hour, subject)}` : "");
}

/** "Forecast 4:05 AM" */
export function formatIssueTime({ issuedAtMs, present }: Outlook): string {
  return issuedAtMs === null
    ? "Forecast"
    : `Forecast ${formatTimestamp(issuedAtMs, present.timeMs)}`;
}
