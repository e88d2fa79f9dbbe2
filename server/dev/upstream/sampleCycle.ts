import { LAKE } from "../../src/lake.ts";
import { DAY_MS } from "../../src/time.ts";

// An invented five-year cycle. It depends on the date alone, so a restart continues stored rows.
const CYCLE_START_MS = Date.UTC(2022, 0, 1);
const CYCLE_DAYS = 1826;

/** The lake falls from `startDay` to `lowDay`, and is back at pool on `endDay`. */
const DROUGHTS = [
  { startDay: 190, lowDay: 690, endDay: 865, depthFt: 15.8 },
  { startDay: 960, lowDay: 1070, endDay: 1150, depthFt: 2.1 },
  { startDay: 1330, lowDay: 1420, endDay: 1500, depthFt: 1.5 },
  { startDay: 1660, lowDay: 1740, endDay: 1790, depthFt: 2.6 },
];

/** Each storm as its peak day and the rise in feet. */
const STORMS = [
  [35, 0.7],
  [88, 1.2],
  [150, 1.9],
  [325, 0.6],
  [480, 0.9],
  [762, 1.3],
  [868, 16],
  [935, 2.4],
  [1128, 0.8],
  [1185, 1.3],
  [1222, 2.6],
  [1284, 7.4],
  [1395, 0.5],
  [1522, 1.1],
  [1570, 0.9],
  [1618, 4.2],
  [1765, 1.1],
  [1800, 0.6],
] as const;

/** Eases from 0 to 1 as `value` goes from `start` to `end`. */
export function computeSmoothstep(value: number, start: number, end: number): number {
  const progress = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return progress ** 2 * (3 - 2 * progress);
}

export function getCycleLevelFt(timeMs: number): number {
  const elapsedDays = (timeMs - CYCLE_START_MS) / DAY_MS;
  const day = elapsedDays - Math.floor(elapsedDays / CYCLE_DAYS) * CYCLE_DAYS;
  let levelFt: number = LAKE.poolFt;
  for (const { startDay, lowDay, endDay, depthFt } of DROUGHTS) {
    levelFt -= depthFt * computePulse(day, startDay, lowDay, endDay);
  }
  for (const [peakDay, riseFt] of STORMS) {
    const startDay = peakDay - 2 - riseFt;
    levelFt += riseFt * computePulse(day, startDay, peakDay, peakDay + 14 + 3 * riseFt);
  }
  return levelFt;
}

function computePulse(day: number, startDay: number, peakDay: number, endDay: number): number {
  return computeSmoothstep(day, startDay, peakDay) - computeSmoothstep(day, peakDay, endDay);
}
