import { z } from "zod";
import { roundTo } from "../../numbers.ts";
import type { Reading } from "../../readings/reading.ts";
import { convertUnit, type TargetUnit } from "../units.ts";
import { parseBody, parseRows } from "../validation.ts";

// CWMS quality bits 4 (missing) and 16 (rejected) invalidate a row.
const INVALID_QUALITY_MASK = 4 | 16;

const pageSchema = z.object({
  units: z.string(),
  values: z.array(z.unknown()),
  "next-page": z.string().nullish(),
});

/** `[epoch milliseconds, value, quality]` */
const rowSchema = z.tuple([z.int().nonnegative(), z.number().nullable(), z.number()], z.unknown());

export type UsacePage = { readings: Reading[]; nextPage: string | undefined };

export function parseUsacePage(body: unknown, targetUnit: TargetUnit): UsacePage {
  const page = parseBody("USACE page", pageSchema, body);
  const readings = parseRows("USACE row", rowSchema, page.values).flatMap(
    ([observedAtMs, value, quality]) =>
      value === null || (quality & INVALID_QUALITY_MASK) !== 0
        ? []
        : { observedAtMs, value: roundTo(convertUnit(value, page.units, targetUnit), 2) },
  );
  return { readings, nextPage: page["next-page"] ?? undefined };
}
