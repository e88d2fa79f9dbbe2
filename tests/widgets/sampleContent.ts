import { buildWidgetTimeline } from "@/widgets/timeline";
import {
  buildConditions,
  buildForecastHour,
  buildLakeTime,
  buildWeatherAlert,
  NOW,
} from "../support/conditions";

/** 48 forecast hours from 9:00 AM, all with the same weather. */
export function buildForecast(values = {}) {
  return Array.from({ length: 48 }, (_, hourIndex) => {
    const startMs = Date.parse(buildLakeTime("09:00")) + hourIndex * 3_600_000;
    return buildForecastHour(new Date(startMs).toISOString(), values);
  });
}

/** The entry that applies at `time`, in a timeline that was published at `NOW`. */
export function getEntryAt(time, values = {}) {
  return buildWidgetTimeline(buildConditions(values), Date.parse(NOW)).findLast(
    (entry) => entry.startMs <= Date.parse(time),
  );
}

const BREEZY = { windMph: 18, waveFt: 0.84 };

/** The content of each widget state. The layout tests and the screenshots share it. */
export const SAMPLE_CONTENT = {
  normal: getEntryAt(NOW, BREEZY).content,
  poor: getEntryAt(NOW, { windMph: 28, waveFt: 2.04 }).content,
  warning: getEntryAt(NOW, { weatherAlerts: [buildWeatherAlert("Tornado Warning")] }).content,
  "longest-text": getEntryAt("2027-05-16T09:00:00-05:00", {
    hourlyForecast: buildForecast({ windMph: 45 }),
    weatherAlerts: [
      buildWeatherAlert("Tropical Storm Warning", {
        startsAt: buildLakeTime("20:00"),
        endsAt: null,
      }),
    ],
  }).content,
  storms: getEntryAt(NOW, { thunderPct: 60 }).content,
  flood: getEntryAt(NOW, { levelFt: 609.1, levelStatus: "flood" }).content,
  forecast: getEntryAt(buildLakeTime("15:00"), { hourlyForecast: buildForecast() }).content,
  night: getEntryAt("2027-05-16T01:00:00-05:00", { hourlyForecast: buildForecast() }).content,
  "no-score": getEntryAt(NOW, { windMph: null, observedAt: { windMph: null } }).content,
  "old-data": getEntryAt(buildLakeTime("15:00"), BREEZY).content,
  expired: getEntryAt("2027-05-17T09:41:00-05:00").content,
  "no-data": buildWidgetTimeline(undefined, Date.parse(NOW))[0].content,
};
