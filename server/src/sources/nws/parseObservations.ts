import { z } from "zod";
import { parseBody, parseRows, textSchema, timeMsSchema } from "../validation.ts";
import { parseQuantity } from "./quantity.ts";

export type Observation = {
  observedAtMs: number;
  windMph: number | null;
  gustMph: number | null;
  windDirDeg: number | null;
  tempF: number | null;
  sky: string | null;
  isThunderObserved: boolean;
};

const collectionSchema = z.object({ features: z.array(z.unknown()) });

const featureSchema = z.object({
  properties: z.looseObject({
    timestamp: timeMsSchema,
    textDescription: textSchema.catch(""),
    presentWeather: z.array(z.object({ weather: z.string().nullish() })).catch([]),
  }),
});

/** Returns one station's observations, newest first. Every field but the time is optional. */
export function parseObservations(body: unknown): Observation[] {
  const { features } = parseBody("NWS observations", collectionSchema, body);
  return parseRows("NWS observation", featureSchema, features)
    .map(({ properties }) => {
      const isThunderObserved =
        /thunder/i.test(properties.textDescription) ||
        properties.presentWeather.some(({ weather }) => weather === "thunderstorms");
      return {
        observedAtMs: properties.timestamp,
        windMph: parseQuantity(properties.windSpeed, "mph"),
        gustMph: parseQuantity(properties.windGust, "mph"),
        windDirDeg: parseQuantity(properties.windDirection, "degrees"),
        tempF: parseQuantity(properties.temperature, "degF"),
        sky: properties.textDescription || (isThunderObserved ? "Thunderstorms" : null),
        isThunderObserved,
      };
    })
    .sort((a, b) => b.observedAtMs - a.observedAtMs);
}
