import type { LevelStatus } from "@/api/generated";
import type { Activity, ScoreSubject } from "@/scoring/activities";

export const MAX_SCORE = 100;
export const WAVE_ALLOWANCE_FT = 1;
export const MIN_COMFORTABLE_TEMP_F = 50;
export const MAX_COMFORTABLE_TEMP_F = 100;
export const MAX_DRY_PRECIP_PCT = 50;

export const WIND_LIMITS_MPH: Record<Activity, number> = {
  fishing: 15,
  skiing: 12,
  boating: 18,
  kayaking: 10,
};

export type ScoreInputs = {
  windMph: number;
  gustMph: number | null;
  waveFt: number | null;
  tempF: number | null;
  precipPct: number | null;
  levelStatus: LevelStatus | null;
  isNight: boolean;
  hasWeatherWarning: boolean;
};

/** The points that each factor costs an activity. A missing input costs nothing. */
const DEDUCTIONS = {
  warning: ({ hasWeatherWarning }) => (hasWeatherWarning ? 100 : 0),
  wind: (inputs, activity) => 4 * Math.max(0, getScoredWindMph(inputs) - WIND_LIMITS_MPH[activity]),
  waves: ({ waveFt }, activity) =>
    (activity === "kayaking" ? 60 : 30) * Math.max(0, (waveFt ?? 0) - WAVE_ALLOWANCE_FT),
  temperature: ({ tempF }) =>
    tempF !== null && (tempF < MIN_COMFORTABLE_TEMP_F || tempF > MAX_COMFORTABLE_TEMP_F) ? 15 : 0,
  precipitation: ({ precipPct }) => ((precipPct ?? 0) > MAX_DRY_PRECIP_PCT ? 20 : 0),
  daylight: ({ isNight }, activity) => (isNight ? (activity === "fishing" ? 10 : 50) : 0),
  level: ({ levelStatus }) => (levelStatus === "flood" ? 30 : 0),
} satisfies Record<string, (inputs: ScoreInputs, activity: Activity) => number>;

export type FactorName = keyof typeof DEDUCTIONS;
/** `delta` is a negative integer or 0. */
export type Factor = { name: FactorName; delta: number };
export type Score = { value: number; factors: Factor[] };
export type Scores = Record<ScoreSubject, Score>;

const FACTOR_NAMES = Object.keys(DEDUCTIONS) as FactorName[];

/** The gust when it exceeds the wind by more than 10 mph, otherwise the wind. */
export function getScoredWindMph({ windMph, gustMph }: Pick<ScoreInputs, "windMph" | "gustMph">) {
  return gustMph !== null && gustMph > windMph + 10 ? gustMph : windMph;
}

function buildFactor(name: FactorName, points: number): Factor {
  // The epsilon rounds 4.4999999 (30 × (1.15 − 1)) up, and subtracting from 0 avoids -0.
  return { name, delta: 0 - Math.round(points + 1e-9) };
}

export function sumFactors(factors: Factor[]): number {
  return factors.reduce((sum, factor) => sum + factor.delta, 0);
}

function computeActivityScore(inputs: ScoreInputs, activity: Activity): Score {
  const factors = FACTOR_NAMES.map((name) => buildFactor(name, DEDUCTIONS[name](inputs, activity)));
  return { value: Math.max(0, MAX_SCORE + sumFactors(factors)), factors };
}

function computeOverallScore(scores: Score[]): Score {
  const computeMean = (getValue: (score: Score) => number) =>
    scores.reduce((sum, score) => sum + getValue(score), 0) / scores.length;
  return {
    value: Math.round(computeMean((score) => score.value)),
    factors: FACTOR_NAMES.map((name, index) =>
      buildFactor(name, -computeMean((score) => score.factors[index]?.delta ?? 0)),
    ),
  };
}

export function computeScores(inputs: ScoreInputs): Scores {
  const fishing = computeActivityScore(inputs, "fishing");
  const skiing = computeActivityScore(inputs, "skiing");
  const boating = computeActivityScore(inputs, "boating");
  const kayaking = computeActivityScore(inputs, "kayaking");
  const overall = computeOverallScore([fishing, skiing, boating, kayaking]);
  return { overall, fishing, skiing, boating, kayaking };
}

/** The factor that costs the most points, or undefined when none costs any. */
export function findLargestDeduction({ factors }: Pick<Score, "factors">): Factor | undefined {
  const lowestDelta = Math.min(...factors.map((factor) => factor.delta));
  return factors.find((factor) => factor.delta < 0 && factor.delta === lowestDelta);
}
