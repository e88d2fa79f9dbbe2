import { LAKE } from "../../src/lake.ts";
import { DAY_MS, floorTime, HOUR_MS } from "../../src/time.ts";
import { computeSmoothstep, getCycleLevelFt } from "./sampleCycle.ts";
import type { StubState } from "./stubState.ts";

/** The scenario's values hold exactly for this many days, and fade into the sample cycle before. */
const SCENARIO_DAYS = 2;
const FLOW_TRANSITION_DAYS = 2;
/** The net flow that raises the lake by a foot in a day. */
const CFS_PER_FT_PER_DAY = 6200;
const EVAPORATION_CFS = 190;

function getAgeDays({ scenario, startedAtMs }: StubState, timeMs: number): number {
  const latestHourMs = floorTime(startedAtMs - scenario.dataAgeHours * HOUR_MS, HOUR_MS);
  return Math.max(0, latestHourMs - timeMs) / DAY_MS;
}

function blendByAge(recent: number, earlier: number, ageDays: number, transitionDays: number) {
  const weight = computeSmoothstep(ageDays, SCENARIO_DAYS, SCENARIO_DAYS + transitionDays);
  return recent + (earlier - recent) * weight;
}

function getScenarioLevelFt(state: StubState, timeMs: number): number {
  const { levelFt, levelChange24hFt } = state.scenario;
  const ageDays = getAgeDays(state, timeMs);
  // Twice the time that the lake would take to reach `levelFt` from pool at its current rate.
  const transitionDays =
    (2 * Math.max(1, Math.abs(levelFt - LAKE.poolFt))) / Math.max(0.05, Math.abs(levelChange24hFt));
  const trendFt = levelFt - levelChange24hFt * ageDays;
  return blendByAge(trendFt, getCycleLevelFt(timeMs), ageDays, transitionDays);
}

export function getSampleLevelFt(state: StubState, timeMs: number): number {
  const override = state.levelOverrides.findLast((reading) => reading.observedAtMs <= timeMs);
  return override?.value ?? getScenarioLevelFt(state, timeMs);
}

/** A quadratic approximation of the lake's elevation-capacity curve. */
export function getSampleStorageAcreFt(state: StubState, timeMs: number): number {
  const abovePoolFt = getSampleLevelFt(state, timeMs) - LAKE.poolFt;
  return LAKE.conservationCapacityAcreFt + 12_300 * abovePoolFt + 115 * abovePoolFt ** 2;
}

/** The gates pass a minimum flow below pool, and open in steps above it. */
function getReleaseCfs(levelFt: number): number {
  const gateStepCount = Math.floor(Math.max(0, levelFt - LAKE.poolFt) * 2);
  return Math.min(5600, 28 + 350 * gateStepCount);
}

/** Computed from the change in level, as USACE does, so it is noisy and can be negative. */
export function getSampleInflowCfs(state: StubState, timeMs: number): number {
  const levelFt = getScenarioLevelFt(state, timeMs);
  const riseFt = levelFt - getScenarioLevelFt(state, timeMs - DAY_MS);
  const balanceCfs = getReleaseCfs(levelFt) + EVAPORATION_CFS + riseFt * CFS_PER_FT_PER_DAY;
  const noiseCfs = 70 * Math.sin(Math.floor(timeMs / DAY_MS) ** 2);
  const inflowCfs = Math.max(30, balanceCfs) + noiseCfs;
  const ageDays = getAgeDays(state, timeMs);
  return blendByAge(state.scenario.inflowCfs, inflowCfs, ageDays, FLOW_TRANSITION_DAYS);
}

export function getSampleOutflowCfs(state: StubState, timeMs: number): number {
  const releaseCfs = getReleaseCfs(getScenarioLevelFt(state, timeMs));
  const ageDays = getAgeDays(state, timeMs);
  return blendByAge(state.scenario.outflowCfs, releaseCfs, ageDays, FLOW_TRANSITION_DAYS);
}
