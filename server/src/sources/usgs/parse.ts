import { z } from "zod";
import { roundTo } from "../../numbers.ts";
import { sortAndDeduplicate, type Reading } from "../../readings/reading.ts";
import { convertUnit, type TargetUnit } from "../units.ts";
import { parseBody, parseRows, timeMsSchema } from "../validation.ts";

const pageSchema = z.object({
  features: z.array(z.unknown()),
  links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
});

const featureSchema = z.object({
  properties: z.object({
    time_series_id: z.string().default(""),
    monitoring_location_id: z.string(),
    parameter_code: z.string(),
    time: timeMsSchema,
    value: z
      .string()
      .regex(/^-?\d*\.?\d+$/)
      .transform(Number)
      .nullable(),
    unit_of_measure: z.string().default("undeclared"),
  }),
});

export type UsgsSeriesFilter = { locationId: string; parameterCode: string; unit: TargetUnit };

export function parseUsgsPage(body: unknown): { features: unknown[]; nextUrl: string | undefined } {
  const { features, links } = parseBody("USGS page", pageSchema, body);
  return { features, nextUrl: links.find((link) => link.rel === "next")?.href };
}

/**
 * Returns the readings that match `filter`, ascending. One parameter can have several time series;
 * where they share a timestamp, the series with the newest reading wins.
 */
export function parseUsgsReadings(features: unknown[], filter: UsgsSeriesFilter): Reading[] {
  const rows = parseRows("USGS feature", featureSchema, features)
    .map((feature) => feature.properties)
    .filter((row) => row.monitoring_location_id === filter.locationId)
    .filter((row) => row.parameter_code === filter.parameterCode);

  const timeSeries = [...Map.groupBy(rows, (row) => row.time_series_id)].map(([id, seriesRows]) => {
    const readings = seriesRows.flatMap(({ time, value, unit_of_measure: unit }) =>
      value === null
        ? []
        : { observedAtMs: time, value: roundTo(convertUnit(value, unit, filter.unit), 2) },
    );
    const newestMs = readings.reduce((max, reading) => Math.max(max, reading.observedAtMs), 0);
    return { id, readings, newestMs };
  });
  timeSeries.sort((a, b) => a.newestMs - b.newestMs || a.id.localeCompare(b.id));
  return sortAndDeduplicate(timeSeries.flatMap((series) => series.readings));
}
