import type { Conditions } from "@/api/generated";
import { findLargestCause, type Cause } from "@/outlook/causes";
import { describeNextChange } from "@/outlook/nextChange";
import { getNightAdvice } from "@/outlook/nightAdvice";
import { getOutlook, type Outlook } from "@/outlook/outlook";
import { hasScores, type Assessment, type ScoredAssessment } from "@/scoring/assessment";
import { getBand, type Band } from "@/scoring/rating";
import { describeHazard, describeWeatherReason } from "@/scoring/reasons";
import { formatDuration } from "@/time/format";

export type Recommendation = {
  /** The answer to "Is today a good lake day?", or null when no plain answer applies. */
  verdict: "yes" | "maybe" | "no" | null;
  headline: string;
  reason: string;
};

const BAND_RECOMMENDATIONS: Record<Band, Omit<Recommendation, "reason">> = {
  good: { verdict: "yes", headline: "A good lake day" },
  fair: { verdict: "maybe", headline: "A fair lake day" },
  poor: { verdict: "no", headline: "Not a lake day" },
};

/** Above this score, the headline omits the largest deduction. */
const MAX_QUALIFIED_SCORE = 90;

const HEADLINE_QUALIFIERS: Partial<Record<Cause, string>> = {
  wind: "breezy",
  rain: "wet",
  cold: "cold",
  heat: "hot",
};

function getDaytimeRecommendation(present: ScoredAssessment, outlook: Outlook): Recommendation {
  const score = present.scores.overall;
  const { verdict, headline } = BAND_RECOMMENDATIONS[getBand(score.value)];
  const change = outlook.isOld ? null : describeNextChange(outlook, present);
  if (!change) return { verdict, headline, reason: describeWeatherReason(score, present.weather) };

  // The change replaces the largest deduction as the reason, so a good headline names that instead.
  const cause = score.value <= MAX_QUALIFIED_SCORE && findLargestCause(present, score.factors);
  const qualifier = verdict === "yes" && cause && HEADLINE_QUALIFIERS[cause];
  return {
    verdict,
    headline: qualifier ? `${headline}, but ${qualifier}` : headline,
    reason: change,
  };
}

/** The one source of advice for Today, the widgets and the voice reply. The first match wins. */
export function getRecommendation(assessment: Assessment, conditions: Conditions): Recommendation {
  const { timeMs, hazards, staleReadingTimeMs, isNight } = assessment;
  const [hazard] = hazards;

  if (hazard) {
    const reason = describeHazard(hazard, assessment);
    if (hazard.kind === "warning") return { verdict: "no", headline: "Stay off the water", reason };
    return {
      verdict: "no",
      headline: hazard.kind === "flood" ? "Not today" : "Not right now",
      reason,
    };
  }
  if (staleReadingTimeMs !== null) {
    const reason = `Readings are ${formatDuration(timeMs - staleReadingTimeMs)} old`;
    return { verdict: null, headline: "Last known conditions", reason };
  }
  if (!hasScores(assessment)) {
    return {
      verdict: null,
      headline: "No score right now",
      reason: "The wind isn’t being reported",
    };
  }
  const outlook = getOutlook(conditions, assessment);
  return isNight
    ? { verdict: null, ...getNightAdvice(outlook) }
    : getDaytimeRecommendation(assessment, outlook);
}
