import { describeOverdueWarningCheck } from "@/conditions/freshness";
import { LAKE } from "@/lake";
import type { Assessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { createTimeFormatter, formatDuration } from "@/time/format";
import type { Snapshot } from "@/widgets/snapshot";

export const VOICE_QUESTION = "“Is today a good lake day?”";
export const NO_DATA_REPLY = "Open Lake Day once to load the lake’s conditions.";

const OBSERVED_ANSWERS = { yes: "Yes", maybe: "Maybe", no: "No" };
/** Stale readings never yield a plain yes, even when the forecast replaces them. */
const FORECAST_ANSWERS = { yes: "Probably", maybe: "Maybe", no: "Probably not" };

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

/** Abbreviations in the app's text that a speech engine can misread. */
const ABBREVIATIONS: [RegExp, string][] = [
  [/ mph\b/g, " miles an hour"],
  [/ ft\b/g, " feet"],
  [/°F?/g, " degrees"],
  [/%/g, " percent"],
  [/−/g, "minus "],
  ...WEEKDAYS.map((day): [RegExp, string] => [
    new RegExp(`\\b${day.slice(0, 3)}(?= \\d)`, "g"),
    day,
  ]),
];

const formatSpokenDate = createTimeFormatter({ month: "long", day: "numeric" });

function expandAbbreviations(text: string): string {
  return ABBREVIATIONS.reduce((result, [pattern, words]) => result.replace(pattern, words), text);
}

function describeVerdict({ assessment, recommendation, hasStaleReading }: Snapshot): string {
  const { verdict, headline } = recommendation;
  if (assessment.hazards.length > 0) return `No. ${headline}`;
  if (verdict === null) return headline;
  const answer = (hasStaleReading ? FORECAST_ANSWERS : OBSERVED_ANSWERS)[verdict];
  // "A good lake day, but breezy" becomes "Yes, but breezy".
  return headline.replace(/^[^,]+/, answer);
}

function describeScore({ scores, hazards, staleReadingTimeMs, isForecast, isNight }: Assessment) {
  if (!scores) return null;
  const { value } = scores.overall;
  const result = `${value}, ${getRating(value, hazards).label}`;
  if (staleReadingTimeMs !== null) return `${LAKE.name} scored ${result}`;
  // At night the headline can describe the next day, so the score needs its own time.
  const subject = isNight ? `Right now, ${LAKE.name}` : LAKE.name;
  return `${subject} ${isForecast ? "is forecast to score" : "scores"} ${result}`;
}

function describeReadingAge({ assessment, readingTimeMs, hasStaleReading }: Snapshot) {
  if (!hasStaleReading || readingTimeMs === null) return null;
  return `Readings are ${formatDuration(assessment.timeMs - readingTimeMs)} old`;
}

/** The answer to `VOICE_QUESTION`: the recommendation, the score, its band and one reason. */
export function buildSpokenReply(snapshot: Snapshot): string {
  const { conditions, assessment, recommendation } = snapshot;
  // The set drops the age when it is already the recommendation's reason.
  const sentences = new Set([
    describeVerdict(snapshot),
    describeScore(assessment),
    recommendation.reason,
    describeReadingAge(snapshot),
    describeOverdueWarningCheck(conditions, assessment.timeMs),
  ]);
  return expandAbbreviations(`${[...sentences].filter(Boolean).join(". ")}.`);
}

export function buildExpiredReply(updatedAtMs: number): string {
  return `The lake’s data is old. It was last updated on ${formatSpokenDate(updatedAtMs)}. Open Lake Day to refresh it.`;
}
