import express, { Router, type ErrorRequestHandler, type RequestHandler } from "express";
import type { z } from "zod";
import type { ZodOpenApiRequestBodyObject, ZodOpenApiResponsesObject } from "zod-openapi";
import { describeProblemResponse, isClientError, ProblemError } from "./problem.ts";

const MAX_BODY_BYTES = 32 * 1024;
const TOO_LARGE_DETAIL = `body must be at most ${MAX_BODY_BYTES / 1024} kB`;
const MEDIA_TYPE_DETAIL = "Content-Type must be application/json";

const validateHeaders: RequestHandler = (request, _response, next) => {
  if (request.is("json") === false) throw new ProblemError(415, MEDIA_TYPE_DETAIL);
  // express.json reads an oversized body to its end before it reports the error.
  if (Number(request.get("Content-Length")) > MAX_BODY_BYTES) {
    throw new ProblemError(413, TOO_LARGE_DETAIL);
  }
  next();
};

const describeParseError: ErrorRequestHandler = (error: unknown, _request, _response, next) => {
  if (error instanceof ProblemError || !isClientError(error)) next(error);
  else if (error.status === 413) next(new ProblemError(413, TOO_LARGE_DETAIL));
  else next(new ProblemError(error.status, `body must be valid JSON: ${error.message}`));
};

export const parseJsonBody: RequestHandler = Router()
  .use(validateHeaders)
  // With strict off, a JSON scalar reaches the route's schema, whose error names the value.
  .use(express.json({ limit: MAX_BODY_BYTES, strict: false }))
  .use(describeParseError);

export function describeJsonBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: true, content: { "application/json": { schema } } };
}

export const jsonBodyErrorResponses: ZodOpenApiResponsesObject = {
  413: describeProblemResponse(TOO_LARGE_DETAIL),
  415: describeProblemResponse(MEDIA_TYPE_DETAIL),
};
