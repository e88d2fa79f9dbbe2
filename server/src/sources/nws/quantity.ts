import { z } from "zod";
import { findConverter } from "../units.ts";

const PLAUSIBLE_RANGES = {
  mph: { min: 0, max: 250 },
  degF: { min: -60, max: 140 },
  degrees: { min: 0, max: 360 },
  percent: { min: 0, max: 100 },
};

export type WeatherUnit = keyof typeof PLAUSIBLE_RANGES;

// MADIS quality flags X and B are rejected, Q is questioned. Older responses prefix them with "qc:".
const UNUSABLE_QUALITY = /^(qc:)?[XBQ]$/;

const quantitySchema = z.object({
  value: z.number(),
  unitCode: z.string(),
  qualityControl: z.string().nullish(),
});

/**
 * Converts an NWS `{ value, unitCode }` quantity to an integer in `targetUnit`. Returns null when
 * it is absent, malformed, flagged, implausible or in an unknown unit.
 */
export function parseQuantity(quantity: unknown, targetUnit: WeatherUnit): number | null {
  const { data } = quantitySchema.safeParse(quantity);
  if (!data || UNUSABLE_QUALITY.test(data.qualityControl ?? "")) return null;
  const convert = findConverter(data.unitCode, targetUnit);
  if (!convert) return null;
  const value = convert(data.value);
  const { min, max } = PLAUSIBLE_RANGES[targetUnit];
  return value >= min && value <= max ? Math.round(value) : null;
}
