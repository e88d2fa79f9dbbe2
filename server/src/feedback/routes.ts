import { Router } from "express";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import type { Queryable } from "../database/pool.ts";
import { describeJsonBody, jsonBodyErrorResponses, parseJsonBody } from "../http/jsonBody.ts";
import { writeErrorResponses } from "../http/problem.ts";
import { parseInput } from "../http/validation.ts";
import { saveFeedback } from "./repository.ts";
import { newFeedbackSchema } from "./schemas.ts";

export const feedbackPaths: ZodOpenApiPathsObject = {
  "/feedback": {
    post: {
      operationId: "sendFeedback",
      summary: "Stores a bug report or a suggestion; idempotent on id",
      description: "Takes no anonymous ID, because contact would link that ID to a person.",
      requestBody: describeJsonBody(newFeedbackSchema),
      responses: {
        204: { description: "Stored, by this request or an earlier one" },
        ...writeErrorResponses,
        ...jsonBodyErrorResponses,
      },
    },
  },
};

export function createFeedbackRouter(database: Queryable): Router {
  return Router().post("/feedback", parseJsonBody, async (request, response) => {
    await saveFeedback(database, parseInput(newFeedbackSchema, request.body));
    response.status(204).end();
  });
}
