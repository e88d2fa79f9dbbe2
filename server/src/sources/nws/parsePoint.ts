import { getDistance } from "geolib";
import { z } from "zod";
import { LAKE } from "../../lake.ts";
import { parseBody, parseRows } from "../validation.ts";

const pointSchema = z.object({
  properties: z.object({
    forecast: z.url(),
    forecastGridData: z.url(),
    observationStations: z.url(),
  }),
});

const stationListSchema = z.object({ features: z.array(z.unknown()).min(1) });

const stationSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({ stationIdentifier: z.string().regex(/^\w+$/) }),
});

export type PointLinks = z.infer<typeof pointSchema>["properties"];

export function parsePointLinks(body: unknown): PointLinks {
  return parseBody("NWS point", pointSchema, body).properties;
}

/** Returns station identifiers, nearest to the dam first. */
export function parseStationIds(body: unknown): string[] {
  const { features } = parseBody("NWS station list", stationListSchema, body);
  return parseRows("NWS station", stationSchema, features)
    .map(({ geometry, properties }) => ({
      id: properties.stationIdentifier,
      distanceM: getDistance(LAKE.dam, geometry.coordinates),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map((station) => station.id);
}
