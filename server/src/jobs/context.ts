import type pg from "pg";
import type { Logger } from "pino";
import type { PushGateway } from "../push/pushGateway.ts";
import type { AgencyClients } from "../sources/clients.ts";

export type JobContext = {
  pool: pg.Pool;
  logger: Logger;
  agencies: AgencyClients;
  pushGateway: PushGateway;
  /** Aborted at shutdown. The server waits for running jobs, so they must return promptly. */
  signal: AbortSignal;
};
