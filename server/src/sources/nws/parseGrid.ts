import { Interval } from "luxon";
import { z } from "zod";
import { floorTime, HOUR_MS } from "../../time.ts";
import { parseBody, parseRows, timeMsSchema } from "../validation.ts";
import { parseQuantity, type WeatherUnit } from "./quantity.ts";

// The grid spans at most eight days.
const MAX_HOUR_COUNT = 8 * 24;

export type GridHour = {
  startMs: number;
  tempF: number | null;
  windMph: number | null;
  gustMph: number | null;
  windDirDeg: number | null;
  precipPct: number | null;
  thunderPct: number | null;
  skyCoverPct: number | null;
};

export type Grid = { updatedAtMs: number; hours: GridHour[] };

const layerSchema = z
  .object({ uom: z.string().nullish(), values: z.array(z.unknown()).default([]) })
  .nullish();

const gridSchema = z.object({
  properties: z.object({
    updateTime: timeMsSchema,
    temperature: layerSchema,
    windSpeed: layerSchema,
    windGust: layerSchema,
    windDirection: layerSchema,
    probabilityOfPrecipitation: layerSchema,
    probabilityOfThunder: layerSchema,
    skyCover: layerSchema,
  }),
});

const layerValueSchema = z.object({ validTime: z.string(), value: z.number().nullable() });

/** Returns a lookup of the value whose interval contains a time. Layers have their own intervals. */
function createLayerLookup(layer: z.infer<typeof layerSchema>, targetUnit: WeatherUnit) {
  // Probability layers can omit `uom`. A speed or temperature without one is unusable.
  const unitCode = layer?.uom ?? "percent";
  const intervals = parseRows("NWS grid value", layerValueSchema, layer?.values ?? []).flatMap(
    ({ validTime, value }) => {
      const interval = Interval.fromISO(validTime, { zone: "utc" });
      if (!interval.isValid) return [];
      return { startMs: interval.start.toMillis(), endMs: interval.end.toMillis(), value };
    },
  );
  return (timeMs: number) => {
    const interval = intervals.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    return parseQuantity({ value: interval?.value, unitCode }, targetUnit);
  };
}

/** Expands the grid into hours from the one containing `nowMs`, omitting hours with no value. */
export function parseGrid(body: unknown, nowMs: number): Grid {
  const { properties } = parseBody("NWS grid", gridSchema, body);
  const getTempF = createLayerLookup(properties.temperature, "degF");
  const getWindMph = createLayerLookup(properties.windSpeed, "mph");
  const getGustMph = createLayerLookup(properties.windGust, "mph");
  const getWindDirDeg = createLayerLookup(properties.windDirection, "degrees");
  const getPrecipPct = createLayerLookup(properties.probabilityOfPrecipitation, "percent");
  const getThunderPct = createLayerLookup(properties.probabilityOfThunder, "percent");
  const getSkyCoverPct = createLayerLookup(properties.skyCover, "percent");

  const hours: GridHour[] = [];
  for (let hourIndex = 0; hourIndex < MAX_HOUR_COUNT; hourIndex++) {
    const startMs = floorTime(nowMs, HOUR_MS) + hourIndex * HOUR_MS;
    const values = {
      tempF: getTempF(startMs),
      windMph: getWindMph(startMs),
      gustMph: getGustMph(startMs),
      windDirDeg: getWindDirDeg(startMs),
      precipPct: getPrecipPct(startMs),
      thunderPct: getThunderPct(startMs),
      skyCoverPct: getSkyCoverPct(startMs),
    };
    if (Object.values(values).some((value) => value !== null)) hours.push({ startMs, ...values });
  }
  if (hours.length === 0) throw new Error("Invalid NWS grid. No layer has a current value");
  return { updatedAtMs: properties.updateTime, hours };
}
