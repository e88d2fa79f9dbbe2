import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { MIN_CAUTION_THUNDER_PCT } from "@/scoring/cautions";
import type { Hazard } from "@/scoring/hazards";
import { MIN_GOOD_SCORE } from "@/scoring/rating";
import { findLargestDeduction, MIN_COMFORTABLE_TEMP_F, type Factor } from "@/scoring/scores";

/** What keeps an hour out of a best window. */
export type Cause =
  | "warning"
  | "storms"
  | "stormRisk"
  | "flood"
  | "freezing"
  | "wind"
  | "breeze"
  | "rain"
  | "cold"
  | "heat"
  | "darkness"
  | "noForecast";

const HAZARD_CAUSES: Record<Hazard["kind"], Cause> = {
  warning: "warning",
  watch: "storms",
  observedThunder: "storms",
  likelyThunder: "storms",
  flood: "flood",
  freezing: "freezing",
};

const FACTOR_CAUSES = {
  warning: "warning",
  wind: "wind",
  waves: "wind",
  precipitation: "rain",
  daylight: "darkness",
  level: "flood",
} as const;

/** The red hazard or the thunder chance that rules `hour` out whatever its score. */
export function findSafetyCause({ hazards: [hazard], weather }: ScoredAssessment): Cause | null {
  if (hazard) return HAZARD_CAUSES[hazard.kind];
  return (weather.thunderPct ?? 0) >= MIN_CAUTION_THUNDER_PCT ? "stormRisk" : null;
}

/** The safety cause of `hour`, or else the cause of the largest deduction in `factors`. */
export function findLargestCause(hour: ScoredAssessment, factors: Factor[]): Cause | null {
  const safetyCause = findSafetyCause(hour);
  if (safetyCause) return safetyCause;
  const factor = findLargestDeduction({ factors });
  if (!factor) return null;
  if (factor.name !== "temperature") return FACTOR_CAUSES[factor.name];
  return (hour.weather.tempF ?? 0) < MIN_COMFORTABLE_TEMP_F ? "cold" : "heat";
}

/** Why `hour` is missing, unsafe or below `minScore`, or null when it qualifies. */
export function findExclusionCause(
  hour: ScoredAssessment | undefined,
  subject: ScoreSubject,
  minScore = MIN_GOOD_SCORE,
): Cause | null {
  if (!hour) return "noForecast";
  const { value, factors } = hour.scores[subject];
  return value >= minScore ? findSafetyCause(hour) : findLargestCause(hour, factors);
}
