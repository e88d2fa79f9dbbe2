import type { OperatorStatus, Place, ReportedClosure } from "@/api/generated";
import { formatFeet } from "@/format";
import { LAKE, subtractFeet } from "@/lake";
import { createTimeFormatter, formatDate } from "@/time/format";
import { DAY_MS } from "@/time/units";

const OPEN_STATUS_MAX_AGE_MS = 30 * DAY_MS;
const OPEN_STATUS_MAX_LEVEL_CHANGE_FT = 2;

const STATUS_LABELS = {
  open: "Open",
  closed: "Closed",
  likelyClosed: "Likely closed",
  mayBeClosed: "May be closed",
  unknown: "Status unknown",
};

export type PlaceStatus = { kind: keyof typeof STATUS_LABELS; label: string; evidence: string };

// A date without a time parses as midnight UTC.
const formatMonthYear = createTimeFormatter({ month: "long", year: "numeric", timeZone: "UTC" });

function buildStatus(kind: PlaceStatus["kind"], evidence: string): PlaceStatus {
  return { kind, label: STATUS_LABELS[kind], evidence };
}

function hasLapsed(status: OperatorStatus, levelFt: number | null, nowMs: number): boolean {
  if (status.value === "closed") return false;
  if (nowMs - Date.parse(status.setAt) > OPEN_STATUS_MAX_AGE_MS) return true;
  if (levelFt === null || status.levelFt === null) return false;
  return Math.abs(subtractFeet(levelFt, status.levelFt)) >= OPEN_STATUS_MAX_LEVEL_CHANGE_FT;
}

function inferRampStatus(closures: ReportedClosure[], levelFt: number): PlaceStatus | null {
  // `ratio` is 1 at the closure's level, 0 at pool and negative on the other side of pool.
  const [closure] = closures
    .map((closure) => ({
      ...closure,
      ratio: subtractFeet(levelFt, LAKE.poolFt) / subtractFeet(closure.levelFt, LAKE.poolFt),
    }))
    .filter(({ ratio }) => Number.isFinite(ratio) && ratio >= 0.5)
    .sort((a, b) => b.ratio - a.ratio);
  if (!closure) return null;

  const month = formatMonthYear(Date.parse(closure.date));
  const evidence = `The lake is at ${formatFeet(levelFt)} ft. This ramp was closed at ${formatFeet(closure.levelFt)} ft in ${month}`;
  return closure.ratio >= 1
    ? buildStatus("likelyClosed", `${evidence}.`)
    : buildStatus("mayBeClosed", `${evidence}, and it may close sooner.`);
}

function estimateRampStatus({ estimatedMinLevelFt }: Place, levelFt: number): PlaceStatus | null {
  if (estimatedMinLevelFt === null || subtractFeet(levelFt, estimatedMinLevelFt) > 0) return null;
  const evidence = `The lake is at ${formatFeet(levelFt)} ft. This ramp is expected to close at about ${formatFeet(estimatedMinLevelFt)} ft.`;
  return buildStatus("mayBeClosed", evidence);
}

/** The operator's status, else what reported closures imply. A level never proves a ramp open. */
export function getPlaceStatus(place: Place, levelFt: number | null, nowMs: number): PlaceStatus {
  const { type, status, reportedClosures } = place;
  if (status && !hasLapsed(status, levelFt, nowMs)) {
    const date = formatDate(Date.parse(status.setAt));
    return buildStatus(status.value, `Reported ${status.value} on ${date}.`);
  }
  const inferredStatus =
    type === "ramp" && levelFt !== null
      ? (inferRampStatus(reportedClosures, levelFt) ?? estimateRampStatus(place, levelFt))
      : null;
  return inferredStatus ?? buildStatus("unknown", "No recent report. Check before you go.");
}
