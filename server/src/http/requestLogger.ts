import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs the method, first path segment and status: no address, header, ID, query or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        path: /^\/[a-z.]*(?=$|[/?])/.exec(request.originalUrl)?.[0],
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: (error: Error) => error.message,
    },
  });
}
