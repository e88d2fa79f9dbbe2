import type { RequestHandler } from "express";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { Queryable } from "../database/pool.ts";
import {
  createCachedResponse,
  type CachedResource,
  type CachedResponse,
} from "../http/cachedResponse.ts";
import { describeProblemResponse } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { loadReadingsRevision } from "../readings/dailyMeans.ts";
import { floorTime, HOUR_MS } from "../time.ts";
import { loadHistory } from "./loadHistory.ts";
import {
  historyQuerySchema,
  historyRangeSchema,
  historySchema,
  type HistoryRange,
} from "./schemas.ts";

export const historyPaths: ZodOpenApiPathsObject = {
  "/history": {
    get: {
      operationId: "getHistory",
      summary: "Lake levels and flows: hourly up to 30 days, then daily means",
      requestParams: { query: historyQuerySchema },
      responses: {
        200: { description: "OK", content: { "application/json": { schema: historySchema } } },
        304: { description: "Unchanged since the ETag in If-None-Match" },
        400: describeProblemResponse("The range is missing or unknown"),
      },
    },
  },
};

export function createHistoryResource(database: Queryable): CachedResource {
  const cachedResponses = Object.fromEntries(
    historyRangeSchema.options.map((range) => [range, createCachedResponse()]),
  ) as Record<HistoryRange, CachedResponse>;
  let loadedCacheKey: string | undefined;

  async function refreshHistory() {
    const nowMs = Date.now();
    // A response changes only with the readings, or when its range moves on by an hour.
    const cacheKey = `${await loadReadingsRevision(database)}:${floorTime(nowMs, HOUR_MS)}`;
    if (cacheKey === loadedCacheKey) return;
    for (const range of historyRangeSchema.options) {
      await cachedResponses[range].update(await loadHistory(database, range, nowMs));
    }
    loadedCacheKey = cacheKey;
  }

  const sendHistory: RequestHandler = (request, response) => {
    const { range } = parseInput(historyQuerySchema, request.query);
    cachedResponses[range].send(request, response);
  };

  return { path: "/history", handleRequest: sendHistory, refresh: refreshHistory };
}
