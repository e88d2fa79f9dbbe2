import type { AlertKind } from "@/api/generated";
import { zChangeThresholdFt, zLevelThresholdFt } from "@/api/generated/zod.gen";
import { LAKE, subtractFeet } from "@/lake";

/** A number with up to two decimals after a point or a comma, then an optional unit. */
const THRESHOLD_PATTERN = /^(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})\s*(?:ft\.?|feet|foot|['’])?$/i;

const DEFAULT_LEVEL_OFFSET_FT = 2;
const DEFAULT_CHANGE_FT = 1;

function getThresholdRange(kind: AlertKind) {
  const [schema, stepFt] =
    kind === "change24h" ? [zChangeThresholdFt, 0.1] : [zLevelThresholdFt, 0.5];
  return { minFt: schema.minValue!, maxFt: schema.maxValue!, stepFt };
}

/** "593.0", or "593.25" for a threshold that was typed in hundredths. */
export function formatThreshold(thresholdFt: number): string {
  return thresholdFt.toFixed(2).replace(/0$/, "");
}

/** Null unless `text` is a threshold in the range of `kind`. */
export function parseThreshold(text: string, kind: AlertKind): number | null {
  const numberText = THRESHOLD_PATTERN.exec(text.trim())?.[1];
  if (numberText === undefined) return null;
  const thresholdFt = Number(numberText.replace(",", "."));
  const { minFt, maxFt } = getThresholdRange(kind);
  return thresholdFt >= minFt && thresholdFt <= maxFt ? thresholdFt : null;
}

export function describeThresholdRange(kind: AlertKind): string {
  const { minFt, maxFt } = getThresholdRange(kind);
  const quantity = kind === "change24h" ? "change" : "level";
  return `Enter a ${quantity} from ${minFt} to ${maxFt} ft, with at most two decimal places.`;
}

function clampThreshold(thresholdFt: number, kind: AlertKind): number {
  const { minFt, maxFt } = getThresholdRange(kind);
  return Math.min(maxFt, Math.max(minFt, thresholdFt));
}

export function stepThreshold(thresholdFt: number, kind: AlertKind, direction: 1 | -1): number {
  const { stepFt } = getThresholdRange(kind);
  return clampThreshold(subtractFeet(thresholdFt, -direction * stepFt), kind);
}

/** A round threshold near the level, for a new rule. */
export function getDefaultThreshold(kind: AlertKind, levelFt: number = LAKE.poolFt): number {
  if (kind === "change24h") return DEFAULT_CHANGE_FT;
  const offsetFt = kind === "above" ? DEFAULT_LEVEL_OFFSET_FT : -DEFAULT_LEVEL_OFFSET_FT;
  return clampThreshold(Math.round(levelFt) + offsetFt, kind);
}
