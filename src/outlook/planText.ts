import type { Cause } from "@/outlook/causes";
import { findNextPlanWithWindow, listWeekDayIndexes, type DayPlan } from "@/outlook/dayPlan";
import { formatValueRange, getValueRange, getWeatherRange } from "@/outlook/daySummary";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import { formatHour, formatHourRange, formatRelativeDay } from "@/time/format";

export const CAUSE_LABELS: Record<Cause, string> = {
  warning: "Warning",
  storms: "Storms",
  stormRisk: "Storm risk",
  flood: "Flood",
  freezing: "Freezing",
  wind: "Too windy",
  breeze: "Breezy",
  rain: "Rain likely",
  cold: "Too cold",
  heat: "Too hot",
  darkness: "Too late",
  noForecast: "No forecast",
};

export function isWindowAllDay({ window, daylight }: DayPlan): boolean {
  return window?.startMs === daylight.startMs && window.endMs === daylight.endMs;
}

/** "7 AM–2 PM", "Until 2 PM" once it has begun, "All day", or a cause such as "Too windy". */
export function formatPlan(plan: DayPlan, nowMs: number): string {
  if (!plan.window) return CAUSE_LABELS[plan.cause];
  if (isWindowAllDay(plan)) return "All day";
  const { startMs, endMs } = plan.window;
  return startMs <= nowMs ? `Until ${formatHour(endMs)}` : formatHourRange(startMs, endMs);
}

/** "Best for kayaking", or "Best time" for the overall score. */
export function formatWindowTitle(subject: ScoreSubject): string {
  return subject === "overall" ? "Best time" : `Best for ${subject}`;
}

/** The first best window from `firstDayIndex` on and its day. Null without a forecast to search. */
export function describeNextWindow(outlook: Outlook, firstDayIndex: number, subject: ScoreSubject) {
  if (!listWeekDayIndexes(outlook).includes(firstDayIndex)) return null;
  const plan = findNextPlanWithWindow(outlook, firstDayIndex, subject);
  if (!plan) return { text: "No good time in the rest of the forecast", dayIndex: null };

  const nowMs = outlook.present.timeMs;
  const day = formatRelativeDay(plan.window.startMs, nowMs);
  const hours = formatPlan(plan, nowMs).replace(/^[A-Z]/, (letter) => letter.toLowerCase());
  return { text: `${formatWindowTitle(subject)} ${day}: ${hours}`, dayIndex: plan.dayIndex };
}

/** The scores, wind and temperature in the best window, or over the daylight when there is none. */
export function listPlanDetails({ window, daylight, slots }: DayPlan, subject: ScoreSubject) {
  const { startMs, endMs } = window ?? daylight;
  const hours = slots
    .filter((slot) => slot.startMs >= startMs && slot.startMs < endMs)
    .flatMap(({ hour }) => hour ?? []);
  const score = window && getValueRange(hours.map(({ scores }) => scores[subject].value));
  const windMph = getWeatherRange(hours, "windMph");
  const tempF = getWeatherRange(hours, "tempF");
  const details = [
    score ? `Score ${formatValueRange(score)}` : "No best time",
    windMph && `wind ${formatValueRange(windMph)} mph`,
    tempF && `${formatValueRange(tempF)}°`,
  ];
  return details.filter((detail) => detail !== null);
}
