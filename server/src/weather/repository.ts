import type { Queryable } from "../database/pool.ts";
import type { NwsAlert } from "../sources/nws/parseAlerts.ts";
import type { Forecast } from "../sources/nws/parseForecast.ts";
import type { Grid } from "../sources/nws/parseGrid.ts";
import type { StationReport } from "./stationReport.ts";

/** These types are stored as JSON, so changing one requires a migration. */
export type WeatherProducts = {
  stationReport?: StationReport;
  forecast?: Forecast;
  grid?: Grid;
  alerts?: NwsAlert[];
};

/** Replaces the products present in `products` and leaves the others. */
export async function saveWeatherProducts(
  database: Queryable,
  products: WeatherProducts,
): Promise<void> {
  await database.query(
    `INSERT INTO weather_products (name, content) SELECT key, value FROM jsonb_each($1)
     ON CONFLICT (name) DO UPDATE SET content = excluded.content`,
    [products],
  );
}

export async function loadWeatherProducts(database: Queryable): Promise<WeatherProducts> {
  const { rows } = await database.query<{ products: WeatherProducts | null }>(
    "SELECT jsonb_object_agg(name, content) AS products FROM weather_products",
  );
  return rows[0]?.products ?? {};
}
