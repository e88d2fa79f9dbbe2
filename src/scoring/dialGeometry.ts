import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from "@/scoring/rating";
import { MAX_SCORE } from "@/scoring/scores";

export const DIAL_SWEEP_RADIANS = (240 * Math.PI) / 180;

/** The score range of each band's arc, less a gap between neighbors. */
export const DIAL_BANDS = [
  { band: "poor", startScore: 0, endScore: MIN_FAIR_SCORE - 1 },
  { band: "fair", startScore: MIN_FAIR_SCORE + 1, endScore: MIN_GOOD_SCORE - 1 },
  { band: "good", startScore: MIN_GOOD_SCORE + 1, endScore: MAX_SCORE },
] as const;

/** The position of `score` on a dial centered at the origin. */
export function getDialPoint(score: number, radius: number): { x: number; y: number } {
  "worklet";
  const angle = (score / MAX_SCORE - 0.5) * DIAL_SWEEP_RADIANS;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function buildDialArcPath(startScore: number, endScore: number, radius: number): string {
  const start = getDialPoint(startScore, radius);
  const end = getDialPoint(endScore, radius);
  const isLargeArc = ((endScore - startScore) / MAX_SCORE) * DIAL_SWEEP_RADIANS > Math.PI;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`;
}
