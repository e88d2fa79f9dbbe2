import { subtractFeet } from "@/lake";

/** "likelyDry" is shown as "<1 ft" and "unknown" as "Unknown". */
export type DepthEstimate =
  { kind: "depth"; depthFt: number } | { kind: "likelyDry" } | { kind: "unknown" };

/** The depth over `bottomElevFt` at `levelFt`, to the nearest foot. */
export function estimateDepth(bottomElevFt: number | null, levelFt: number | null): DepthEstimate {
  if (bottomElevFt === null || levelFt === null) return { kind: "unknown" };
  const depthFt = Math.round(subtractFeet(levelFt, bottomElevFt));
  return depthFt > 0 ? { kind: "depth", depthFt } : { kind: "likelyDry" };
}
