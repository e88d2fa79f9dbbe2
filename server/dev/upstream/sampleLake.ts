import { LAKE } from "../../src/lake.ts";
import { DAY_MS, floorTime, HOUR_MS } from "../../src/time.ts";
import type { StubState } from "./stubState.ts";

export function getSampleLevelFt(state: StubState, timeMs: number): number {
  const override = state.levelOverrides.findLast((reading) => reading.observedAtMs <= timeMs);
  if (override) return override.value;
  const { levelFt, levelChange24hFt, dataAgeHours } = state.scenario;
  const latestHourMs = floorTime(state.startedAtMs - dataAgeHours * HOUR_MS, HOUR_MS);
  return levelFt - (levelChange24hFt * Math.max(0, latestHourMs - timeMs)) / DAY_MS;
}

/** A quadratic approximation of the lake's elevation-capacity curve. */
export function getSampleStorageAcreFt(state: StubState, timeMs: number): number {
  const abovePoolFt = getSampleLevelFt(state, timeMs) - LAKE.poolFt;
  return LAKE.conservationCapacityAcreFt + 12_300 * abovePoolFt + 115 * abovePoolFt ** 2;
}

export function getSampleInflowCfs(state: StubState): number {
  return state.scenario.inflowCfs;
}

export function getSampleOutflowCfs(state: StubState): number {
  return state.scenario.outflowCfs;
}
