import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { Queryable } from "../database/pool.ts";
import { createCachedResponse, type CachedResource } from "../http/cachedResponse.ts";
import { buildConditions } from "./buildConditions.ts";
import { loadLatestData } from "./repository.ts";
import { conditionsSchema } from "./schemas.ts";

export const conditionsPaths: ZodOpenApiPathsObject = {
  "/conditions": {
    get: {
      operationId: "getConditions",
      summary: "The latest lake, dam and weather values, with the forecast and NWS alerts",
      responses: {
        200: { description: "OK", content: { "application/json": { schema: conditionsSchema } } },
        304: { description: "Unchanged since the ETag in If-None-Match" },
      },
    },
  },
};

export function createConditionsResource(database: Queryable): CachedResource {
  const cachedResponse = createCachedResponse();

  async function refreshConditions() {
    const nowMs = Date.now();
    await cachedResponse.update(buildConditions(await loadLatestData(database, nowMs), nowMs));
  }

  return { path: "/conditions", handleRequest: cachedResponse.send, refresh: refreshConditions };
}
