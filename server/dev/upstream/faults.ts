import type { RequestHandler, Response } from "express";
import type { Agency, Fault } from "../scenarios.ts";
import type { StubState } from "./stubState.ts";

const OVERSIZED_BODY_BYTES = 12_000_000;

const FAULT_HANDLERS: Record<Fault, (response: Response) => unknown> = {
  500: (response) => response.status(500).json({ title: "Unexpected Problem", status: 500 }),
  429: (response) => response.status(429).set("Retry-After", "600").json({ error: {} }),
  hang: () => undefined,
  html: (response) => response.type("html").send("<html><body>Down for maintenance</body></html>"),
  truncated: (response) => response.type("json").send('{"features": [{"properties": {"val'),
  oversized: (response) =>
    response.json({
      features: [],
      values: [],
      units: "ft",
      text: "x".repeat(OVERSIZED_BODY_BYTES),
    }),
};

/** Answers in place of `agency` while the scenario gives it a fault. */
export function createFaultMiddleware(state: StubState, agency: Agency): RequestHandler {
  return (_request, response, next) => {
    const fault = state.scenario.faults[agency];
    if (fault) FAULT_HANDLERS[fault](response);
    else next();
  };
}
