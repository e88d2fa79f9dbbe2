import pMap from "p-map";
import type { Queryable } from "../database/pool.ts";
import { USACE_SERIES, type UsaceSeries } from "../readings/reading.ts";
import { saveReadings } from "../readings/repository.ts";
import type { AgencyClients } from "../sources/clients.ts";
import { DAY_MS, MINUTE_MS, type TimeRange } from "../time.ts";
import { loadWeatherProducts, saveWeatherProducts } from "../weather/repository.ts";
import { buildStationReport } from "../weather/stationReport.ts";
import type { SourceId } from "./schemas.ts";

export type Source = {
  id: SourceId;
  intervalMs: number;
  /** The interval after a failed poll. */
  retryIntervalMs: number;
  fetchAndSave: () => Promise<unknown>;
};

const DEFAULT_SCHEDULE = { intervalMs: 15 * MINUTE_MS, retryIntervalMs: 2 * MINUTE_MS };

/** Long enough for the 24-hour change, a late daily inflow and recent revisions. */
function getPollRange(): TimeRange {
  const nowMs = Date.now();
  return { startMs: nowMs - 4 * DAY_MS, endMs: nowMs };
}

export function createSources(database: Queryable, { usgs, usace, nws }: AgencyClients): Source[] {
  async function updateLevel() {
    await saveReadings(database, "usgs_level", await usgs.fetchLevelReadings(getPollRange()));
  }

  async function updateUsaceSeries(series: UsaceSeries) {
    await saveReadings(database, series, await usace.fetchReadings(series, getPollRange()));
  }

  async function updateStationReport() {
    const observations = await nws.fetchObservations();
    const previous = await loadWeatherProducts(database);
    const stationReport = buildStationReport(observations, previous.stationReport, Date.now());
    await saveWeatherProducts(database, { stationReport });
  }

  return [
    {
      ...DEFAULT_SCHEDULE,
      id: "usgs",
      // USGS allows about 50 anonymous requests an hour, so a failure is not retried sooner.
      retryIntervalMs: DEFAULT_SCHEDULE.intervalMs,
      fetchAndSave: updateLevel,
    },
    {
      ...DEFAULT_SCHEDULE,
      id: "usace",
      fetchAndSave: () => pMap(USACE_SERIES, updateUsaceSeries, { stopOnError: false }),
    },
    { ...DEFAULT_SCHEDULE, id: "nwsObservations", fetchAndSave: updateStationReport },
    {
      ...DEFAULT_SCHEDULE,
      id: "nwsForecast",
      fetchAndSave: async () =>
        saveWeatherProducts(database, { forecast: await nws.fetchForecast() }),
    },
    {
      ...DEFAULT_SCHEDULE,
      id: "nwsGrid",
      fetchAndSave: async () => saveWeatherProducts(database, { grid: await nws.fetchGrid() }),
    },
    {
      ...DEFAULT_SCHEDULE,
      id: "nwsAlerts",
      intervalMs: 2 * MINUTE_MS,
      fetchAndSave: async () => saveWeatherProducts(database, { alerts: await nws.fetchAlerts() }),
    },
  ];
}
