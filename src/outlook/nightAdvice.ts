import { listRuns } from "@/outlook/daylightSlots";
import {
  findNextPlanWithWindow,
  isWindowCandidate,
  planDay,
  type DayPlan,
} from "@/outlook/dayPlan";
import type { Outlook } from "@/outlook/outlook";
import { CAUSE_LABELS, isWindowAllDay } from "@/outlook/planText";
import { getDaylightDayIndex, getNextSunEvent } from "@/time/daylight";
import { formatClockTime, formatHour, formatRelativeDay } from "@/time/format";
import { getLakeHour } from "@/time/lakeTime";

const DARK_HEADLINE = "It’s dark on the lake";

/** Says when the day first turns Good, which can be before its best window. */
function getHeadline({ daylight, slots }: DayPlan, day: string): string {
  const { startMs } = listRuns(slots, "overall").find(isWindowCandidate) ?? daylight;
  if (startMs === daylight.startMs) return "Good once the sun is up";
  const determiner = day === "today" ? "this" : day;
  const startHour = getLakeHour(startMs);
  if (startHour < 12) return `Good later ${determiner} morning`;
  return `Good ${determiner} ${startHour < 17 ? "afternoon" : "evening"}`;
}

/** The recommendation after dark, which speaks of the coming day. */
export function getNightAdvice(outlook: Outlook): { headline: string; reason: string } {
  const { timeMs } = outlook.present;
  const plan = planDay(outlook, getDaylightDayIndex(timeMs), "overall");
  if (outlook.isOld || plan.cause === "noForecast") {
    const sunrise = formatClockTime(getNextSunEvent(timeMs).timeMs);
    return { headline: DARK_HEADLINE, reason: `Sunrise is at ${sunrise}` };
  }

  const day = formatRelativeDay(plan.daylight.startMs, timeMs);
  if (!plan.window) {
    const nextPlan = findNextPlanWithWindow(outlook, plan.dayIndex + 1, "overall");
    const suffix = nextPlan ? `, better ${formatRelativeDay(nextPlan.window.startMs, timeMs)}` : "";
    return { headline: DARK_HEADLINE, reason: `${CAUSE_LABELS[plan.cause]} ${day}${suffix}` };
  }

  const { startMs, endMs } = plan.window;
  const hours = `from ${formatHour(startMs)} to ${formatHour(endMs)}`;
  const reason = isWindowAllDay(plan) ? "Looks good all day" : `Best ${hours}`;
  return {
    headline: getHeadline(plan, day),
    reason: day === "today" ? reason : `${reason} ${day}`,
  };
}
