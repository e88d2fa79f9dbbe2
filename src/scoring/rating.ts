import type { Hazard } from "@/scoring/hazards";

export type Band = "good" | "fair" | "poor";
/** The word and the color that accompany a score. */
export type Rating = { label: string; tone: Band };

export const MIN_FAIR_SCORE = 40;
export const MIN_GOOD_SCORE = 70;

const BAND_LABELS: Record<Band, string> = { good: "Good", fair: "Fair", poor: "Poor" };

const HAZARD_LABELS: Record<Hazard["kind"], string> = {
  // A warning zeroes the score, so its band already applies.
  warning: BAND_LABELS.poor,
  watch: "Storms",
  observedThunder: "Storms",
  likelyThunder: "Storms",
  flood: "Flood",
  freezing: "Freezing",
};

export function getBand(score: number): Band {
  if (score >= MIN_GOOD_SCORE) return "good";
  return score >= MIN_FAIR_SCORE ? "fair" : "poor";
}

/** A red hazard replaces the band, so that a high score never reads "Good" in a storm or flood. */
export function getRating(score: number, [hazard]: Hazard[]): Rating {
  if (hazard) return { label: HAZARD_LABELS[hazard.kind], tone: "poor" };
  const band = getBand(score);
  return { label: BAND_LABELS[band], tone: band };
}
