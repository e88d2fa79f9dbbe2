import type { Cause } from "@/outlook/causes";
import {
  getDaylightRange,
  listDaylightSlots,
  listRuns,
  type Run,
  type Slot,
  type TimeRange,
} from "@/outlook/daylightSlots";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import { MIN_GOOD_SCORE } from "@/scoring/rating";
import { getDaylightDayIndex } from "@/time/daylight";
import { HOUR_MS } from "@/time/units";

const MIN_WINDOW_DURATION_MS = 2 * HOUR_MS;
const MAX_POINTS_BELOW_PEAK = 5;
const MAX_DAY_COUNT = 7;

/** A day's best window, or the largest cause of its having none. */
export type DayPlan = {
  dayIndex: number;
  daylight: TimeRange;
  slots: Slot[];
} & ({ window: TimeRange; cause: null } | { window: null; cause: Cause });

const getDurationMs = ({ startMs, endMs }: TimeRange) => endMs - startMs;

export function isWindowCandidate(run: Run): boolean {
  return run.cause === null && getDurationMs(run) >= MIN_WINDOW_DURATION_MS;
}

/** The longest qualifying run. The earliest wins a tie. */
function findBestWindow(runs: Run[]): TimeRange | undefined {
  const candidates = runs.filter(isWindowCandidate);
  const durationMs = Math.max(...candidates.map(getDurationMs));
  return candidates.find((run) => getDurationMs(run) === durationMs);
}

/** The cause that excludes the most hours. Without any, too little daylight remains. */
function findDominantCause(runs: Run[]): Cause {
  const durationsMs = new Map<Cause, number>();
  for (const run of runs) {
    if (run.cause)
      durationsMs.set(run.cause, (durationsMs.get(run.cause) ?? 0) + getDurationMs(run));
  }
  const longestMs = Math.max(...durationsMs.values());
  return (
    [...durationsMs.keys()].find((cause) => durationsMs.get(cause) === longestMs) ?? "darkness"
  );
}

export function planDay(outlook: Outlook, dayIndex: number, subject: ScoreSubject): DayPlan {
  const slots = listDaylightSlots(outlook, dayIndex, subject);
  const peakScore = Math.max(...slots.map(({ hour }) => hour?.scores[subject].value ?? 0));
  const runs = listRuns(
    slots,
    subject,
    Math.max(MIN_GOOD_SCORE, peakScore - MAX_POINTS_BELOW_PEAK),
  );
  const window = findBestWindow(runs);
  const day = { dayIndex, daylight: getDaylightRange(dayIndex), slots };
  if (window) return { ...day, window, cause: null };

  // Wind that only keeps hours from a brief peak leaves them Good, so they are not "too windy".
  const cause = findDominantCause(runs);
  const isBreeze =
    cause === "wind" && listRuns(slots, subject).every((run) => run.cause !== "wind");
  return { ...day, window: null, cause: isBreeze ? "breeze" : cause };
}

/** Up to seven days, from the next sunset's to the last one with a forecast daylight hour. */
export function listWeekDayIndexes(outlook: Outlook): number[] {
  const firstDayIndex = getDaylightDayIndex(outlook.present.timeMs);
  const lastHourMs = Math.max(...outlook.hoursByStartMs.keys());
  return Array.from({ length: MAX_DAY_COUNT }, (_, offset) => firstDayIndex + offset).filter(
    (dayIndex) => Math.max(getDaylightRange(dayIndex).startMs, outlook.currentHourMs) <= lastHourMs,
  );
}

/** The first day of the week, from `firstDayIndex` on, that has a best window. */
export function findNextPlanWithWindow(
  outlook: Outlook,
  firstDayIndex: number,
  subject: ScoreSubject,
) {
  for (const dayIndex of listWeekDayIndexes(outlook).filter((index) => index >= firstDayIndex)) {
    const plan = planDay(outlook, dayIndex, subject);
    if (plan.window) return plan;
  }
  return null;
}
