import { Router } from "express";
import type pg from "pg";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { CachedResource } from "../http/cachedResponse.ts";

export const placesPaths: ZodOpenApiPathsObject = {};

export const createPlacesResource: (pool: pg.Pool) => CachedResource = () => ({
  router: Router(),
  refresh: () => Promise.resolve(),
});
