import type { Config } from "../config.ts";
import { createNwsClient, type NwsClient } from "./nws/client.ts";
import { createUsaceClient, type UsaceClient } from "./usace/client.ts";
import { createUsgsClient, type UsgsClient } from "./usgs/client.ts";

export type AgencyClients = { usgs: UsgsClient; usace: UsaceClient; nws: NwsClient };

/** `signal` aborts every pending request. */
export function createAgencyClients(config: Config, signal: AbortSignal): AgencyClients {
  return {
    usgs: createUsgsClient(config, signal),
    usace: createUsaceClient(config, signal),
    nws: createNwsClient(config, signal),
  };
}
