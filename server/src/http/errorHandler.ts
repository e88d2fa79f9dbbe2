import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../database/errors.ts";
import { isClientError, ProblemError, sendProblem } from "./problem.ts";

export const handleUnknownRoute: RequestHandler = (request, response) => {
  sendProblem(response, 404, `No route matches ${request.method} ${request.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
    } else if (error instanceof ProblemError || isClientError(error)) {
      sendProblem(response, error.status, error.message);
    } else if (isDatabaseUnavailable(error)) {
      sendProblem(response.set("Retry-After", "10"), 503, "The database is unavailable");
    } else {
      logger.error({ stack: error instanceof Error ? error.stack : error }, "Request failed");
      sendProblem(response, 500, "The request failed unexpectedly");
    }
  };
}
