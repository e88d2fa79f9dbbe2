import type { Config } from "../../config.ts";
import { LAKE } from "../../lake.ts";
import { DAY_MS } from "../../time.ts";
import { createJsonFetcher, UpstreamError } from "../http.ts";
import { parseAlerts, type NwsAlert } from "./parseAlerts.ts";
import { parseForecast, type Forecast } from "./parseForecast.ts";
import { parseGrid, type Grid } from "./parseGrid.ts";
import { parseObservations, type Observation } from "./parseObservations.ts";
import { parsePointLinks, parseStationIds, type PointLinks } from "./parsePoint.ts";

/** The forecast zones and county codes of Bell and Coryell counties. */
const ALERT_ZONES = "TXZ158,TXC027,TXZ157,TXC099";
const STATION_COUNT = 4;
/** Covers 90 minutes at a station that reports every five. */
const OBSERVATION_COUNT = 24;

export type NwsClient = {
  fetchForecast: () => Promise<Forecast>;
  fetchGrid: () => Promise<Grid>;
  /** Observations ordered by station distance, then newest first. Rejects if no station answers. */
  fetchObservations: () => Promise<Observation[]>;
  fetchAlerts: () => Promise<NwsAlert[]>;
};

export function createNwsClient(config: Config, signal: AbortSignal): NwsClient {
  const fetchJson = createJsonFetcher({
    baseUrl: config.NWS_BASE_URL,
    headers: { Accept: "application/geo+json", "User-Agent": config.NWS_USER_AGENT },
    timeoutMs: config.UPSTREAM_TIMEOUT_MS,
    signal,
  });
  let cachedPoint: { links: PointLinks; expiresAtMs: number } | undefined;

  async function fetchPointLinks() {
    const { latitude, longitude } = LAKE.dam;
    const links = parsePointLinks(await fetchJson(`/points/${latitude},${longitude}`));
    cachedPoint = { links, expiresAtMs: Date.now() + DAY_MS };
    return links;
  }

  /** Follows a link of the dam's point. Grids move, so a 404 resolves the point again, once. */
  async function fetchLinkedJson(linkName: keyof PointLinks) {
    const links =
      cachedPoint && cachedPoint.expiresAtMs > Date.now()
        ? cachedPoint.links
        : await fetchPointLinks();
    try {
      return await fetchJson(links[linkName]);
    } catch (error) {
      if (!(error instanceof UpstreamError && error.status === 404)) throw error;
      return fetchJson((await fetchPointLinks())[linkName]);
    }
  }

  async function fetchStationObservations(stationId: string) {
    const url = `/stations/${stationId}/observations`;
    return parseObservations(await fetchJson(url, { limit: OBSERVATION_COUNT }));
  }

  async function fetchObservations() {
    const stationIds = parseStationIds(await fetchLinkedJson("observationStations"));
    const requests = stationIds.slice(0, STATION_COUNT).map(fetchStationObservations);
    // Promise.any rejects, with every cause, only when all stations fail.
    const [results] = await Promise.all([Promise.allSettled(requests), Promise.any(requests)]);
    return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  }

  return {
    fetchForecast: async () => parseForecast(await fetchLinkedJson("forecast")),
    fetchGrid: async () => parseGrid(await fetchLinkedJson("forecastGridData"), Date.now()),
    fetchObservations,
    fetchAlerts: async () =>
      parseAlerts(await fetchJson("/alerts/active", { zone: ALERT_ZONES }), Date.now()),
  };
}
