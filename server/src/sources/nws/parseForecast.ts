import { z } from "zod";
import type { TimeRange } from "../../time.ts";
import { parseBody, parseRows, textSchema, timeMsSchema } from "../validation.ts";
import { parseQuantity } from "./quantity.ts";

type ForecastPeriod = TimeRange & {
  name: string;
  text: string | null;
  tempF: number | null;
};

export type Forecast = { updatedAtMs: number; periods: ForecastPeriod[] };

const forecastSchema = z.object({
  properties: z.object({ updateTime: timeMsSchema, periods: z.array(z.unknown()).min(1) }),
});

const periodSchema = z.object({
  name: textSchema,
  startTime: timeMsSchema,
  endTime: timeMsSchema,
  shortForecast: textSchema.nullish(),
  // A number beside `temperatureUnit`, or a quantity under the forecast_temperature_qv flag.
  temperature: z.unknown().optional(),
  temperatureUnit: z.string().nullish(),
});

export function parseForecast(body: unknown): Forecast {
  const { properties } = parseBody("NWS forecast", forecastSchema, body);
  const periods = parseRows("NWS period", periodSchema, properties.periods).map((period) => ({
    name: period.name,
    startMs: period.startTime,
    endMs: period.endTime,
    text: period.shortForecast || null,
    tempF: parseQuantity(
      typeof period.temperature === "number"
        ? { value: period.temperature, unitCode: period.temperatureUnit }
        : period.temperature,
      "degF",
    ),
  }));
  periods.sort((a, b) => a.startMs - b.startMs);
  return { updatedAtMs: properties.updateTime, periods };
}
