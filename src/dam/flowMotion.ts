import { scaleLog } from "d3-scale";

const getFlowIntensity = scaleLog([10, 10_000], [0, 1]).clamp(true);

export type FlowMotion = {
  /** 0 at 10 cfs and 1 at 10,000 cfs. */
  intensity: number;
  /** How long the water takes to advance by one dash. */
  cycleDurationMs: number;
  dropletCount: number;
};

/** Each tenfold increase in flow doubles the speed. Returns null when the water is still. */
export function getFlowMotion(flowCfs: number | null): FlowMotion | null {
  if (flowCfs === null || flowCfs <= 0) return null;
  const intensity = getFlowIntensity(flowCfs);
  return {
    intensity,
    cycleDurationMs: Math.round(1600 / 8 ** intensity),
    dropletCount: Math.round(2 + 15 * intensity ** 2),
  };
}
