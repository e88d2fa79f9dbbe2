import type { LevelStatus } from "@/api/generated";
import { formatFeet } from "@/format";
import type { BadgeProps } from "@/ui/Badge";

export const LEVEL_STATUS_BADGES: Record<LevelStatus, BadgeProps> = {
  below: { label: "Below pool", tone: "fair" },
  near: { label: "Near pool", tone: "good" },
  above: { label: "Above pool", tone: "primary" },
  flood: { label: "Flood", tone: "poor" },
};

/** "2.0 ft below pool" */
export function describePoolDifference(differenceFt: number): string {
  const distance = formatFeet(Math.abs(differenceFt));
  if (distance === "0.0") return "At pool";
  return `${distance} ft ${differenceFt < 0 ? "below" : "above"} pool`;
}

/** "down 0.04 ft", "up 1.35 ft" or "steady" */
export function describeLevelChange(changeFt: number): string {
  if (changeFt === 0) return "steady";
  return `${changeFt < 0 ? "down" : "up"} ${Math.abs(changeFt).toFixed(2)} ft`;
}

export function getLevelCaution(differenceFt: number): string | null {
  if (differenceFt > 5) return "High water. Watch for floating debris and closed parks.";
  if (differenceFt < -4) return "Low water. Watch for sandbars and stumps.";
  return null;
}
