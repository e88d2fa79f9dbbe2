import { Router } from "express";
import type pg from "pg";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonBody, jsonBodyErrorResponses, parseJsonBody } from "../http/jsonBody.ts";
import { writeErrorResponses } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { saveDevice } from "./repository.ts";
import { deviceSchema } from "./schemas.ts";

export const devicesPaths: ZodOpenApiPathsObject = {
  "/devices": {
    post: {
      operationId: "registerDevice",
      summary: "Upserts a device and clears its push token from any other device",
      requestBody: describeJsonBody(deviceSchema),
      responses: {
        204: { description: "Registered" },
        ...writeErrorResponses,
        ...jsonBodyErrorResponses,
      },
    },
  },
};

export function createDevicesRouter(pool: pg.Pool): Router {
  return Router().post("/devices", parseJsonBody, async (request, response) => {
    await saveDevice(pool, parseInput(deviceSchema, request.body));
    response.status(204).end();
  });
}
