import type { Conditions } from "@/api/generated";
import { isStale } from "@/conditions/freshness";
import type { Coordinate } from "@/depth/grid";
import { formatFeet } from "@/format";
import { formatClockTime, formatMonthDay } from "@/time/format";

export const LAND_HINT = "Tap on the lake to see depth";

export const DEPTH_SOURCE_NOTES = {
  modeled: "Modeled, not measured here. Sandbars and timber aren’t shown.",
  surveyed: "From a lakebed survey. Sandbars move, and timber isn’t shown.",
};

/** "31.12318, -97.50412". The hyphen is ASCII, so that other apps can parse the text. */
export function formatCoordinate({ latitude, longitude }: Coordinate): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Names the level that a depth is measured from, with its date when it is stale. */
export function describeDepthLevel(conditions: Conditions | undefined, nowMs: number): string {
  if (!conditions || conditions.levelFt === null) return "The lake level isn’t available yet";
  const level = `${formatFeet(conditions.levelFt)} ft`;
  const observedAt = conditions.observedAt.levelFt;
  if (observedAt === null || !isStale(observedAt, nowMs)) return `At today’s level, ${level}`;
  const timeMs = Date.parse(observedAt);
  return `At ${level}, as of ${formatMonthDay(timeMs)}, ${formatClockTime(timeMs)}`;
}
