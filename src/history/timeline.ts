import type { History, HistoryRange } from "@/api/generated";
import { isHourlyRange, RANGES } from "@/history/ranges";
import { getLakeDayIndex } from "@/time/lakeTime";
import { DAY_MS, HOUR_MS } from "@/time/units";

/** The agencies publish this late in normal operation, so a shorter delay is not a gap. */
const PUBLICATION_DELAY_MS = 2 * HOUR_MS;

export type TimelineValues = (number | null)[];

/** One entry for every hour or day of a range. A value is null where the server had none. */
export type Timeline = {
  range: HistoryRange;
  poolFt: number;
  timesMs: number[];
  levelsFt: TimelineValues;
  inflowsCfs: TimelineValues;
  outflowsCfs: TimelineValues;
};

/** Noon in Central Standard Time, which is on the same date at the lake and in UTC. */
export function getMiddayMs(dayIndex: number): number {
  return dayIndex * DAY_MS + 18 * HOUR_MS;
}

/** Spreads `history` over the whole range that it was requested for at `fetchedAtMs`. */
export function buildTimeline(
  history: History,
  range: HistoryRange,
  fetchedAtMs: number,
): Timeline {
  const { stepMs, stepCount } = RANGES[range];
  const isHourly = isHourlyRange(range);
  // A step is an hour or a day since the epoch. A lake day starts on the same date in UTC.
  const parseStep = (timestamp: string) => Math.floor(Date.parse(timestamp) / stepMs);
  const levelsByStep = new Map(history.levels.map((level) => [parseStep(level.timestamp), level]));
  const flowsByStep = new Map(history.flows.map((flow) => [parseStep(flow.timestamp), flow]));
  const reportedSteps = [...levelsByStep.keys(), ...flowsByStep.keys()];

  const getStepAt = (timeMs: number) =>
    isHourly ? Math.floor(timeMs / HOUR_MS) : getLakeDayIndex(timeMs);
  const firstStep = Math.min(getStepAt(fetchedAtMs) - stepCount, ...reportedSteps);
  const lastStep = Math.max(getStepAt(fetchedAtMs - PUBLICATION_DELAY_MS), ...reportedSteps);
  const steps = Array.from({ length: lastStep - firstStep + 1 }, (_, index) => firstStep + index);

  return {
    range,
    poolFt: history.poolFt,
    timesMs: steps.map((step) => (isHourly ? step * HOUR_MS : getMiddayMs(step))),
    levelsFt: steps.map((step) => levelsByStep.get(step)?.levelFt ?? null),
    inflowsCfs: steps.map((step) => flowsByStep.get(step)?.inflowCfs ?? null),
    outflowsCfs: steps.map((step) => flowsByStep.get(step)?.outflowCfs ?? null),
  };
}

export type TimelinePoint = { timeMs: number; value: number | null };

/** The point at `index`. For a null `index`, the latest point with a value, else the last point. */
export function getPoint(
  { timesMs }: Timeline,
  values: TimelineValues,
  index: number | null,
): TimelinePoint {
  const pointIndex = index ?? values.findLastIndex((value) => value !== null);
  const timeMs = timesMs[pointIndex] ?? timesMs.at(-1) ?? 0;
  return { timeMs, value: values[pointIndex] ?? null };
}

/** The mean level on today's date one year ago, from a daily timeline. */
export function getLevelYearAgo(timeline: Timeline, nowMs: number): TimelinePoint {
  const date = new Date(getMiddayMs(getLakeDayIndex(nowMs)));
  const timeMs = date.setUTCFullYear(date.getUTCFullYear() - 1);
  return { timeMs, value: timeline.levelsFt[timeline.timesMs.indexOf(timeMs)] ?? null };
}
