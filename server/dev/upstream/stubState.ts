import type { Reading } from "../../src/readings/reading.ts";
import { DAY_MS, HOUR_MS } from "../../src/time.ts";
import type { Scenario } from "../scenarios.ts";

export type StubState = {
  scenario: Scenario;
  /** The time that `scenario` describes. */
  startedAtMs: number;
  /** Levels set after the start, ascending. Each holds until the next. */
  levelOverrides: Reading[];
};

/** The time of the newest data that the agencies have published. */
export function getPublishedUntilMs({ scenario }: StubState): number {
  return Date.now() - scenario.dataAgeHours * HOUR_MS;
}

function isInGap({ scenario: { gap }, startedAtMs }: StubState, timeMs: number): boolean {
  const daysAgo = (startedAtMs - timeMs) / DAY_MS;
  return gap !== null && daysAgo <= gap.startDaysAgo && daysAgo > gap.endDaysAgo;
}

/** The multiples of `stepMs` from `startMs` to `endMs` that the agencies have published. */
export function listPublishedTimes(
  state: StubState,
  startMs: number,
  endMs: number,
  stepMs: number,
): number[] {
  if (state.scenario.isEmpty) return [];
  const oldestMs = state.startedAtMs - state.scenario.historyDays * DAY_MS;
  const firstIndex = Math.ceil(Math.max(startMs, oldestMs) / stepMs);
  const lastIndex = Math.floor(Math.min(endMs, getPublishedUntilMs(state)) / stepMs);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, i) => (firstIndex + i) * stepMs,
  ).filter((timeMs) => !isInGap(state, timeMs));
}
