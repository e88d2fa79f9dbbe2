import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { MINUTE_MS } from "../time.ts";
import { sendProblem } from "./problem.ts";

const READ_METHODS = new Set(["GET", "HEAD", "OPTIONS"]);

/** Limits writes per client address. The counters are in memory, so no address is stored. */
export function createWriteRateLimit(writesPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: writesPerMinute,
    skip: (request) => READ_METHODS.has(request.method),
    standardHeaders: true,
    legacyHeaders: false,
    // The warning about a malformed address would print that address.
    validate: { ip: false },
    handler: (_request, response) =>
      sendProblem(response, 429, `An address may send at most ${writesPerMinute} writes a minute`),
  });
}
