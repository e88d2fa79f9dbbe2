import type { Request, Response } from "express";
import { ProblemError } from "../http/problem.ts";
import { uuidSchema } from "../http/validation.ts";

/** Returns the anonymous ID in the Authorization header, or throws a 401. */
export function requireAnonId(request: Request, response: Response): string {
  const bearerToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const result = uuidSchema.safeParse(bearerToken);
  if (result.success) return result.data;
  response.set("WWW-Authenticate", "Bearer");
  throw new ProblemError(401, 'Authorization must be "Bearer <anonId>", where anonId is a UUID');
}
