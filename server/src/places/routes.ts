import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { Queryable } from "../database/pool.ts";
import { createCachedResponse, type CachedResource } from "../http/cachedResponse.ts";
import { listPlaces } from "./repository.ts";
import { placeSchema } from "./schemas.ts";

export const placesPaths: ZodOpenApiPathsObject = {
  "/places": {
    get: {
      operationId: "getPlaces",
      summary: "The lake's ramps, marinas and parks, ordered by id",
      responses: {
        200: {
          description: "OK",
          content: { "application/json": { schema: placeSchema.array() } },
        },
        304: { description: "Unchanged since the ETag in If-None-Match" },
      },
    },
  },
};

export function createPlacesResource(database: Queryable): CachedResource {
  const cachedResponse = createCachedResponse();
  return {
    path: "/places",
    handleRequest: cachedResponse.send,
    refresh: async () => cachedResponse.update(await listPlaces(database)),
  };
}
