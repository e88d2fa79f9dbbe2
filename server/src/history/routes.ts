import { Router } from "express";
import type pg from "pg";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { CachedResource } from "../http/cachedResponse.ts";

export const historyPaths: ZodOpenApiPathsObject = {};

export const createHistoryResource: (pool: pg.Pool) => CachedResource = () => ({
  router: Router(),
  refresh: () => Promise.resolve(),
});
