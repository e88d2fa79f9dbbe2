import type { Conditions } from "@/api/generated";
import type { Assessment } from "@/scoring/assessment";
import { getBand, type Band } from "@/scoring/rating";
import { describeHazard, describeWeatherReason } from "@/scoring/reasons";
import { getNextSunEvent } from "@/time/daylight";
import { formatClockTime, formatDuration } from "@/time/format";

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

/** The one source of advice for Today, the widgets and the voice reply. The first match wins. */
export function getRecommendation(assessment: Assessment, _conditions: Conditions): Recommendation {
  const { timeMs, hazards, staleReadingTimeMs, isNight, scores, weather } = assessment;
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
  if (!scores) {
    return {
      verdict: null,
      headline: "No score right now",
      reason: "The wind isn’t being reported",
    };
  }
  if (isNight) {
    const reason = `Sunrise is at ${formatClockTime(getNextSunEvent(timeMs).timeMs)}`;
    return { verdict: null, headline: "It’s dark on the lake", reason };
  }
  const reason = describeWeatherReason(scores.overall, weather);
  return { ...BAND_RECOMMENDATIONS[getBand(scores.overall.value)], reason };
}
