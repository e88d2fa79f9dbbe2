import { z } from "zod";
import { sourceStatusSchema } from "../polling/schemas.ts";

const optionalNumber = z.number().nullable();
const optionalText = z.string().nullable();
const optionalTime = z.iso.datetime().nullable();

const levelStatusSchema = z.enum(["below", "near", "above", "flood"]).meta({ id: "LevelStatus" });

const weatherFields = {
  tempF: optionalNumber,
  windMph: optionalNumber,
  gustMph: optionalNumber,
  windDirDeg: optionalNumber.describe("The direction that the wind blows from."),
  waveFt: optionalNumber,
  precipPct: optionalNumber.describe("The forecast chance of precipitation in this hour."),
  thunderPct: optionalNumber.describe("The forecast chance of thunder in this hour."),
};

const forecastHourSchema = z
  .object({ startsAt: z.iso.datetime(), ...weatherFields, skyCoverPct: optionalNumber })
  .meta({ id: "ForecastHour" });

const weatherAlertSchema = z
  .object({
    id: z.string(),
    event: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: optionalTime.describe("Null when the NWS has not said when the hazard ends."),
    headline: optionalText,
    description: optionalText,
    instruction: optionalText,
  })
  .meta({ id: "WeatherAlert" });

const observedAtSchema = z
  .object({
    levelFt: optionalTime,
    storagePct: optionalTime,
    inflowCfs: optionalTime.describe("The end of the day that the inflow averages."),
    outflowCfs: optionalTime,
    tempF: optionalTime,
    sky: optionalTime,
    windMph: optionalTime.describe("Also the time of gustMph and windDirDeg."),
    waveFt: optionalTime,
    precipPct: optionalTime.describe("Also the time of thunderPct."),
    nextPeriod: optionalTime,
    hourlyForecast: optionalTime,
  })
  .meta({
    id: "ObservedAt",
    description: "When each value was observed, or when its forecast was issued.",
  });

export const conditionsSchema = z
  .object({
    fetchedAt: optionalTime.describe("The latest successful poll of any source."),
    poolFt: z.number(),
    levelFt: optionalNumber,
    levelStatus: levelStatusSchema.nullable(),
    levelChange24hFt: optionalNumber,
    storagePct: optionalNumber.describe("Percent of conservation capacity; over 100 in a flood."),
    storageAcreFt: optionalNumber,
    inflowCfs: optionalNumber.describe("A computed daily mean, which can be negative."),
    outflowCfs: optionalNumber,
    netCfs: optionalNumber,
    ...weatherFields,
    sky: optionalText,
    isThunderObserved: z.boolean().describe("From the same observation as sky."),
    isWindForecast: z.boolean().describe("No station had a recent wind, so it is the forecast."),
    isTempForecast: z.boolean(),
    isWaveEstimated: z.boolean(),
    nextPeriodName: optionalText,
    nextPeriodText: optionalText,
    nextPeriodTempF: optionalNumber,
    observedAt: observedAtSchema,
    sourceStatuses: z.array(sourceStatusSchema),
    hourlyForecast: z.array(forecastHourSchema).describe("Up to 168 hours, from the current one."),
    weatherAlerts: z.array(weatherAlertSchema).describe("In effect or upcoming."),
  })
  .meta({ id: "Conditions", description: "A missing value is null, never 0." });

export type Conditions = z.infer<typeof conditionsSchema>;
export type LevelStatus = z.infer<typeof levelStatusSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;
