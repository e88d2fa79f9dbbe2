import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the method, first path segment and status: no address, header, ID, query or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, url }, response, next) => {
    const startMs = performance.now();
    response.on("close", () => {
      const path = /^\/[a-z.]*(?=$|[/?])/.exec(url)?.[0];
      // The status is null when the client disconnected before the response.
      const status = response.headersSent ? response.statusCode : null;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, path, status, durationMs }, "Request");
    });
    next();
  };
}
