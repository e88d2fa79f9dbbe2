import type { Queryable } from "../database/pool.ts";
import { loadSourceStatuses } from "../polling/repository.ts";
import type { SourceStatus } from "../polling/schemas.ts";
import type { Reading } from "../readings/reading.ts";
import { findLatestReading } from "../readings/repository.ts";
import { loadWeatherProducts, type WeatherProducts } from "../weather/repository.ts";
import { loadLevel, type Level } from "./level.ts";

export type LatestData = {
  sourceStatuses: SourceStatus[];
  level: Level | null;
  storage: Reading | null;
  inflow: Reading | null;
  outflow: Reading | null;
  weather: WeatherProducts;
};

export async function loadLatestData(database: Queryable, nowMs: number): Promise<LatestData> {
  return {
    // Statuses are read first, so that a reported success is never newer than the values.
    sourceStatuses: await loadSourceStatuses(database),
    level: await loadLevel(database, nowMs),
    storage: await findLatestReading(database, "usace_storage"),
    inflow: await findLatestReading(database, "usace_inflow"),
    outflow: await findLatestReading(database, "usace_outflow"),
    weather: await loadWeatherProducts(database),
  };
}
