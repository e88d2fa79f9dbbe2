import { Router } from "express";
import { z } from "zod";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { Queryable } from "../database/pool.ts";
import { databaseErrorResponses } from "../http/problem.ts";

export const healthPaths: ZodOpenApiPathsObject = {
  "/health": {
    get: {
      operationId: "getHealth",
      summary: "Whether the server can reach its database",
      responses: {
        200: {
          description: "Ready",
          content: { "application/json": { schema: z.object({ status: z.literal("ok") }) } },
        },
        ...databaseErrorResponses,
      },
    },
  },
};

export function createHealthRouter(database: Queryable): Router {
  return Router().get("/health", async (_request, response) => {
    await database.query("SELECT 1");
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });
}
