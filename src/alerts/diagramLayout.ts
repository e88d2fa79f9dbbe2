import type { AlertCondition, LatestLevel } from "@/alerts/condition";
import { formatThreshold } from "@/alerts/threshold";
import { formatFeet } from "@/format";
import { LAKE, subtractFeet } from "@/lake";

/** A label sits above its line, so this is also the minimum distance between two lines. */
export const LABEL_HEIGHT = 26;

const TOP_LINE_Y = 32;
const BOTTOM_MARGIN = 24;
const MIN_SPAN_FT = 4;

export type Marker = { type: "level" | "pool" | "threshold"; elevationFt: number; label: string };

function listReferenceMarkers(condition: AlertCondition | null, level: LatestLevel): Marker[] {
  const pool: Marker = {
    type: "pool",
    elevationFt: LAKE.poolFt,
    label: `Pool ${formatFeet(LAKE.poolFt)}`,
  };
  if (condition === null) return [pool];

  const { kind, thresholdFt } = condition;
  const threshold = formatThreshold(thresholdFt);
  if (kind !== "change24h") {
    return [
      pool,
      { type: "threshold", elevationFt: thresholdFt, label: `Your alert ${threshold}` },
    ];
  }

  const previousLevelFt = subtractFeet(level.levelFt, level.change24hFt ?? 0);
  return [thresholdFt, -thresholdFt].map((dropFt) => ({
    type: "threshold",
    elevationFt: subtractFeet(previousLevelFt, dropFt),
    label: `${dropFt > 0 ? "Down" : "Up"} ${threshold} ft`,
  }));
}

/** One line for each distinct elevation, from top to bottom, with the markers at that elevation. */
export function computeDiagramLines(
  condition: AlertCondition | null,
  level: LatestLevel,
  height: number,
) {
  const levelLabel = `${level.isStale ? "Last reading" : "Now"} ${formatFeet(level.levelFt)}`;
  const markers: Marker[] = [
    { type: "level", elevationFt: level.levelFt, label: levelLabel },
    ...listReferenceMarkers(condition, level),
  ];
  const elevationsFt = [...new Set(markers.map((marker) => marker.elevationFt))];
  const maxFt = Math.max(...elevationsFt);
  const minFt = Math.min(...elevationsFt);
  const spanFt = Math.max(maxFt - minFt, MIN_SPAN_FT);
  const topFt = (maxFt + minFt + spanFt) / 2;
  // Each label reserves its height, and only the remaining height is drawn to scale.
  const scaledHeight =
    height - BOTTOM_MARGIN - TOP_LINE_Y - (elevationsFt.length - 1) * LABEL_HEIGHT;

  return elevationsFt
    .sort((a, b) => b - a)
    .map((elevationFt, lineIndex) => ({
      y: TOP_LINE_Y + lineIndex * LABEL_HEIGHT + ((topFt - elevationFt) / spanFt) * scaledHeight,
      markers: markers.filter((marker) => marker.elevationFt === elevationFt),
    }));
}
