import type { Config } from "../../config.ts";
import { sortAndDeduplicate, type Reading, type UsaceSeries } from "../../readings/reading.ts";
import { toIsoString, type TimeRange } from "../../time.ts";
import { createJsonFetcher } from "../http.ts";
import type { TargetUnit } from "../units.ts";
import { parseUsacePage } from "./parse.ts";

const PAGE_SIZE = 10_000;
const MAX_PAGE_COUNT = 20;

export type UsaceClient = {
  fetchReadings: (series: UsaceSeries, range: TimeRange) => Promise<Reading[]>;
};

export function createUsaceClient(config: Config, signal: AbortSignal): UsaceClient {
  const fetchJson = createJsonFetcher({
    baseUrl: config.USACE_BASE_URL,
    headers: { Accept: "application/json;version=2" },
    timeoutMs: config.UPSTREAM_TIMEOUT_MS,
    signal,
  });
  const definitions: Record<UsaceSeries, { id: string; unit: TargetUnit }> = {
    usace_elevation: { id: config.USACE_ELEVATION_SERIES_ID, unit: "ft" },
    usace_storage: { id: config.USACE_STORAGE_SERIES_ID, unit: "acreFt" },
    usace_inflow: { id: config.USACE_INFLOW_SERIES_ID, unit: "cfs" },
    usace_outflow: { id: config.USACE_OUTFLOW_SERIES_ID, unit: "cfs" },
  };

  async function fetchReadings(series: UsaceSeries, { startMs, endMs }: TimeRange) {
    const { id, unit } = definitions[series];
    // The series ID is part of the URL so that an UpstreamError names it.
    const url = `/timeseries?office=SWF&name=${encodeURIComponent(id)}`;
    const params = {
      begin: toIsoString(startMs),
      end: toIsoString(endMs),
      units: "EN",
      "page-size": PAGE_SIZE,
    };
    let page = parseUsacePage(await fetchJson(url, params), unit);
    const pages = [page];
    while (page.nextPage) {
      // Rows ascend, so a truncated result would lack the newest readings.
      if (pages.length === MAX_PAGE_COUNT) {
        throw new Error(`USACE series ${id} exceeds ${MAX_PAGE_COUNT} pages`);
      }
      page = parseUsacePage(await fetchJson(url, { ...params, page: page.nextPage }), unit);
      pages.push(page);
    }
    return sortAndDeduplicate(pages.flatMap((fetchedPage) => fetchedPage.readings));
  }

  return { fetchReadings };
}
