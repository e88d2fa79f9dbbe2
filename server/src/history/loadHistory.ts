import type { Queryable } from "../database/pool.ts";
import { LAKE } from "../lake.ts";
import { roundTo } from "../numbers.ts";
import { HOUR_MS, toIsoString, type TimeRange } from "../time.ts";
import { getTimeRange, RANGES, toLakeTime } from "./ranges.ts";
import { loadValues, type ValuesByTime } from "./repository.ts";
import type { History, HistoryRange } from "./schemas.ts";

/** USACE publishes one inflow a day, so each hour takes the mean of its day. */
async function loadHourlyInflows(database: Queryable, { startMs, endMs }: TimeRange) {
  const dayRange = { startMs: toLakeTime(startMs).startOf("day").toMillis(), endMs };
  const dailyInflows = await loadValues(database, ["usace_inflow"], "day", dayRange);
  const hourlyInflows: ValuesByTime = new Map();
  for (const [dayStartMs, inflowCfs] of dailyInflows) {
    const dayEndMs = toLakeTime(dayStartMs).plus({ days: 1 }).toMillis();
    const lastHourMs = Math.min(dayEndMs - HOUR_MS, endMs);
    for (let hourMs = Math.max(dayStartMs, startMs); hourMs <= lastHourMs; hourMs += HOUR_MS) {
      hourlyInflows.set(hourMs, inflowCfs);
    }
  }
  return hourlyInflows;
}

function roundFlow(flowCfs: number | undefined): number | null {
  return flowCfs === undefined ? null : Math.round(flowCfs);
}

export async function loadHistory(
  database: Queryable,
  range: HistoryRange,
  nowMs: number,
): Promise<History> {
  const { step } = RANGES[range];
  const timeRange = getTimeRange(range, nowMs);
  const levels = await loadValues(database, ["usgs_level", "usace_elevation"], step, timeRange);
  const outflows = await loadValues(database, ["usace_outflow"], step, timeRange);
  const inflows = await (step === "hour"
    ? loadHourlyInflows(database, timeRange)
    : loadValues(database, ["usace_inflow"], step, timeRange));
  const flowTimesMs = [...new Set([...inflows.keys(), ...outflows.keys()])].sort((a, b) => a - b);

  return {
    poolFt: LAKE.poolFt,
    levels: [...levels].map(([timeMs, levelFt]) => ({
      timestamp: toIsoString(timeMs),
      levelFt: roundTo(levelFt, 2),
    })),
    flows: flowTimesMs.map((timeMs) => ({
      timestamp: toIsoString(timeMs),
      inflowCfs: roundFlow(inflows.get(timeMs)),
      outflowCfs: roundFlow(outflows.get(timeMs)),
    })),
  };
}
