import { z } from "zod";
import { LAKE } from "../lake.ts";

/** How far outside the lake's bounding box a place may lie. */
const BOUNDS_MARGIN_DEG = 0.25;

const levelSchema = z.number().min(LAKE.streambedFt).max(LAKE.crestFt);

const reportedClosureSchema = z.object({ levelFt: levelSchema, date: z.iso.date() }).meta({
  id: "ReportedClosure",
  description: "A level at which a ramp was reported closed. It is a bound, not a threshold.",
});

export const operatorStatusSchema = z
  .object({
    value: z.enum(["open", "closed"]),
    setAt: z.iso.datetime(),
    levelFt: z.number().nullable().describe("The latest lake level at setAt."),
  })
  .meta({ id: "OperatorStatus" });

export const placeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: z.enum(["ramp", "marina", "park"]).meta({ id: "PlaceType" }),
    lat: z.number(),
    lon: z.number(),
    amenities: z.array(z.string()).describe("snake_case keys. An absent amenity is unknown."),
    notes: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    access: z.enum(["public", "restricted", "semiPrivate"]).meta({ id: "PlaceAccess" }).nullable(),
    isConfirmed: z.boolean().describe("False when the sources leave doubt that it is in service."),
    parkId: z.string().nullable().describe("The id of the park that contains this place."),
    reportedClosures: z.array(reportedClosureSchema),
    estimatedMinLevelFt: levelSchema
      .nullable()
      .describe("The low level at which a ramp is expected to close."),
    status: operatorStatusSchema.nullable(),
  })
  .meta({ id: "Place" });

function createSingleLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " ").trim().normalize())
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, "Invalid text: expected no control characters");
}

function createCoordinateSchema(lakeMinDeg: number, lakeMaxDeg: number) {
  const [minDeg, maxDeg] = [lakeMinDeg - BOUNDS_MARGIN_DEG, lakeMaxDeg + BOUNDS_MARGIN_DEG];
  const message = `Too far from the lake: expected ${minDeg.toFixed(2)} to ${maxDeg.toFixed(2)}`;
  return z.number().min(minDeg, message).max(maxDeg, message);
}

const idSchema = createSingleLineSchema(80).regex(
  /^[a-z\d]+(-[a-z\d]+)*$/,
  "Invalid id: expected lowercase words joined by hyphens",
);

const amenitySchema = createSingleLineSchema(40).regex(
  /^[a-z\d]+(_[a-z\d]+)*$/,
  "Invalid amenity: expected lowercase words joined by underscores",
);

/** One record of a places file. Unknown keys are rejected, so that a misspelled one is not lost. */
export const placeRecordSchema = z.strictObject({
  id: idSchema,
  name: createSingleLineSchema(100).min(1),
  type: placeSchema.shape.type,
  lat: createCoordinateSchema(LAKE.bounds.south, LAKE.bounds.north),
  lon: createCoordinateSchema(LAKE.bounds.west, LAKE.bounds.east),
  amenities: z
    .array(amenitySchema)
    .max(40)
    .overwrite((amenities) => [...new Set(amenities)])
    .default([]),
  notes: createSingleLineSchema(500).default(""),
  address: createSingleLineSchema(200).min(1).nullable().default(null),
  phone: createSingleLineSchema(30).min(1).nullable().default(null),
  access: placeSchema.shape.access.default(null),
  isConfirmed: z.boolean().default(true),
  parkId: idSchema.nullable().default(null),
  reportedClosures: z.array(reportedClosureSchema.strict()).max(40).default([]),
  estimatedMinLevelFt: levelSchema.nullable().default(null),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceRecord = z.infer<typeof placeRecordSchema>;
export type OperatorStatus = z.infer<typeof operatorStatusSchema>;
