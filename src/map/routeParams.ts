import { z } from "zod";
import type { Coordinate } from "@/depth/grid";

function createDegreesSchema(limitDeg: number) {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-limitDeg).max(limitDeg));
}

const coordinateParamsSchema = z.object({
  latitude: createDegreesSchema(85),
  longitude: createDegreesSchema(180),
});

/** The coordinate in a route's query, or null when a link holds anything else. */
export function parseCoordinateParams(params: unknown): Coordinate | null {
  return coordinateParamsSchema.safeParse(params).data ?? null;
}
