import { STATUS_CODES } from "node:http";
import type { Response } from "express";
import { z } from "zod";
import type { ZodOpenApiResponseObject, ZodOpenApiResponsesObject } from "zod-openapi";

const PROBLEM_MEDIA_TYPE = "application/problem+json";

const problemSchema = z
  .object({ type: z.string(), title: z.string(), status: z.number(), detail: z.string() })
  .meta({ id: "Problem", description: "An RFC 9457 problem document." });

/** Thrown by a route to answer with a problem document whose `detail` is the message. */
export class ProblemError extends Error {
  readonly status: number;

  constructor(status: number, detail: string) {
    super(detail);
    this.status = status;
  }
}

/** Express and its body parser report a bad request as an error with a 4xx `status`. */
export function isClientError(error: unknown): error is Error & { status: number } {
  if (!(error instanceof Error && "status" in error)) return false;
  return typeof error.status === "number" && error.status >= 400 && error.status < 500;
}

export function sendProblem(response: Response, status: number, detail: string): void {
  const problem: z.infer<typeof problemSchema> = {
    type: "about:blank",
    title: STATUS_CODES[status] ?? "Error",
    status,
    detail,
  };
  response.status(status).type(PROBLEM_MEDIA_TYPE).set("Cache-Control", "no-store").json(problem);
}

export function describeProblemResponse(description: string): ZodOpenApiResponseObject {
  return { description, content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } } };
}

export const databaseErrorResponses: ZodOpenApiResponsesObject = {
  503: describeProblemResponse("The database is unavailable; see Retry-After"),
};

export const writeErrorResponses: ZodOpenApiResponsesObject = {
  400: describeProblemResponse("The request is invalid; detail names the field and its value"),
  429: describeProblemResponse("The address exceeded the write rate limit; see Retry-After"),
  ...databaseErrorResponses,
};
