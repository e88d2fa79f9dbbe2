import { findExclusionCause, type Cause } from "@/outlook/causes";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getSunTimes } from "@/time/daylight";
import { floorTime, HOUR_MS, listHourlyTimes, MINUTE_MS } from "@/time/units";

/** The NWS advises staying off the water for this long after the last thunder. */
const THUNDER_CLEARANCE_MS = 30 * MINUTE_MS;

export type TimeRange = { startMs: number; endMs: number };
/** One clock hour. `hour` is undefined when the forecast lacks it. */
export type Slot = { startMs: number; hour: ScoredAssessment | undefined };
/** Consecutive slots that share a cause. A null cause means that they qualify. */
export type Run = TimeRange & { cause: Cause | null };

/** The clock hours that lie wholly between sunrise and sunset. */
export function getDaylightRange(dayIndex: number): TimeRange {
  const { sunriseMs, sunsetMs } = getSunTimes(dayIndex);
  return { startMs: Math.ceil(sunriseMs / HOUR_MS) * HOUR_MS, endMs: floorTime(sunsetMs, HOUR_MS) };
}

/** The forecast hour at `startMs`, downgraded where the present contradicts it. */
function getReconciledHour(outlook: Outlook, startMs: number, subject: ScoreSubject): Slot["hour"] {
  const { present, observation, currentHourMs, hoursByStartMs } = outlook;
  const forecastHour = hoursByStartMs.get(startMs);
  if (!forecastHour || startMs >= present.timeMs + THUNDER_CLEARANCE_MS) return forecastHour;

  const isCurrentHour = startMs === currentHourMs;
  const presentHazards = present.hazards.filter(
    ({ kind }) => isCurrentHour || kind === "observedThunder",
  );
  const isObservationWorse =
    isCurrentHour &&
    observation !== null &&
    observation.scores[subject].value < forecastHour.scores[subject].value;
  return {
    ...(isObservationWorse ? observation : forecastHour),
    hazards: [...presentHazards, ...forecastHour.hazards],
  };
}

/** The day's daylight hours that have not ended. */
export function listDaylightSlots(
  outlook: Outlook,
  dayIndex: number,
  subject: ScoreSubject,
): Slot[] {
  const daylight = getDaylightRange(dayIndex);
  return listHourlyTimes(Math.max(daylight.startMs, outlook.currentHourMs), daylight.endMs).map(
    (startMs) => ({ startMs, hour: getReconciledHour(outlook, startMs, subject) }),
  );
}

export function listRuns(slots: Slot[], subject: ScoreSubject, minScore?: number): Run[] {
  const runs: Run[] = [];
  for (const { startMs, hour } of slots) {
    const cause = findExclusionCause(hour, subject, minScore);
    const lastRun = runs.at(-1);
    if (lastRun?.cause === cause) lastRun.endMs += HOUR_MS;
    else runs.push({ startMs, endMs: startMs + HOUR_MS, cause });
  }
  return runs;
}
