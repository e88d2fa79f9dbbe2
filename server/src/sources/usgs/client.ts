import type { Config } from "../../config.ts";
import type { Reading } from "../../readings/reading.ts";
import { toIsoString, type TimeRange } from "../../time.ts";
import { createJsonFetcher } from "../http.ts";
import { parseUsgsPage, parseUsgsReadings, type UsgsSeriesFilter } from "./parse.ts";

const PAGE_SIZE = 10_000;
const MAX_PAGE_COUNT = 5;

/** Parameter 62614 is the lake surface elevation above NGVD29. */
const LEVEL_SERIES: UsgsSeriesFilter = {
  locationId: "USGS-08102000",
  parameterCode: "62614",
  unit: "ft",
};

export type UsgsClient = {
  /** How many requests USGS allows in an hour. */
  hourlyRequestLimit: number;
  fetchLevelReadings: (range: TimeRange) => Promise<Reading[]>;
};

export function createUsgsClient(config: Config, signal: AbortSignal): UsgsClient {
  const fetchJson = createJsonFetcher({
    baseUrl: config.USGS_BASE_URL,
    // A "next" link can omit f=json, so the format is also negotiated.
    headers: { Accept: "application/geo+json, application/json", "X-Api-Key": config.USGS_API_KEY },
    timeoutMs: config.UPSTREAM_TIMEOUT_MS,
    signal,
  });

  async function fetchLevelReadings({ startMs, endMs }: TimeRange) {
    let page = parseUsgsPage(
      await fetchJson("/collections/continuous/items", {
        f: "json",
        monitoring_location_id: LEVEL_SERIES.locationId,
        parameter_code: LEVEL_SERIES.parameterCode,
        time: `${toIsoString(startMs)}/${toIsoString(endMs)}`,
        skipGeometry: "true",
        limit: PAGE_SIZE,
      }),
    );
    const pages = [page];
    // Paging has been seen not to terminate. The limit holds over a year of 15-minute readings.
    while (page.nextUrl && pages.length < MAX_PAGE_COUNT) {
      page = parseUsgsPage(await fetchJson(page.nextUrl));
      pages.push(page);
    }
    const features = pages.flatMap((fetchedPage) => fetchedPage.features);
    return parseUsgsReadings(features, LEVEL_SERIES);
  }

  return { hourlyRequestLimit: config.USGS_API_KEY ? 1000 : 50, fetchLevelReadings };
}
