import { bboxPolygon } from "@turf/bbox-polygon";
import { booleanIntersects } from "@turf/boolean-intersects";
import { z } from "zod";
import { LAKE } from "../../lake.ts";
import type { TimeRange } from "../../time.ts";
import { parseBody, parseRows, textSchema, timeMsSchema } from "../validation.ts";

export type NwsAlert = TimeRange & {
  id: string;
  event: string;
  headline: string | null;
  description: string | null;
  instruction: string | null;
};

const { west, south, east, north } = LAKE.bounds;
const LAKE_BOUNDING_BOX = bboxPolygon([west, south, east, north]);

const ringsSchema = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);

const geometrySchema = z.union([
  z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema) }),
]);

const collectionSchema = z.object({ features: z.array(z.unknown()) });
const optionalTextSchema = textSchema.nullable().catch(null);
const optionalTimeMsSchema = timeMsSchema.nullable().catch(null);

// Every field that a warning can be shown without has a fallback, so a defect there cannot hide it.
const featureSchema = z.object({
  geometry: geometrySchema.nullable().catch(null),
  properties: z.object({
    id: textSchema,
    event: textSchema,
    status: z.string(),
    messageType: z.string().catch("Alert"),
    headline: optionalTextSchema,
    description: optionalTextSchema,
    instruction: optionalTextSchema,
    effective: optionalTimeMsSchema,
    onset: optionalTimeMsSchema,
    expires: timeMsSchema,
    ends: optionalTimeMsSchema,
    references: z.array(z.object({ identifier: z.string() })).catch([]),
  }),
});

/** Returns the actual, current messages that cover the lake, including those not yet in effect. */
export function parseAlerts(body: unknown, nowMs: number): NwsAlert[] {
  const { features } = parseBody("NWS alerts", collectionSchema, body);
  const messages = parseRows("NWS alert", featureSchema, features)
    // An alert without a polygon covers its whole zone.
    .filter(({ geometry }) => !geometry || booleanIntersects(geometry, LAKE_BOUNDING_BOX))
    .map((feature) => feature.properties)
    .filter((message) => message.status === "Actual");
  const supersededIds = new Set(
    messages.flatMap((message) => message.references.map((reference) => reference.identifier)),
  );
  return messages
    .filter((message) => message.messageType !== "Cancel" && !supersededIds.has(message.id))
    .map((message) => ({
      id: message.id,
      event: message.event,
      headline: message.headline,
      description: message.description,
      instruction: message.instruction,
      startMs: message.onset ?? message.effective ?? nowMs,
      // `expires` is when the message lapses, which can precede the hazard itself.
      endMs: message.ends ?? message.expires,
    }))
    .sort((a, b) => a.startMs - b.startMs);
}
