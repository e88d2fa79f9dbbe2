import { roundTo } from "../numbers.ts";
import type { NwsAlert } from "../sources/nws/parseAlerts.ts";
import type { Grid, GridHour } from "../sources/nws/parseGrid.ts";
import { DAY_MS, floorTime, HOUR_MS, toIsoString } from "../time.ts";
import type { WeatherProducts } from "../weather/repository.ts";
import { isRecentObservation } from "../weather/stationReport.ts";
import type { ForecastHour, WeatherAlert } from "./schemas.ts";

const MAX_WAVE_FT = 4;
const FORECAST_SPAN_MS = 7 * DAY_MS;

type CurrentWeather = Pick<GridHour, "tempF" | "windMph" | "gustMph" | "windDirDeg"> & {
  observedAtMs: number;
  isForecast: boolean;
};

/** An approximate fetch-limited wave height. No agency observes waves on this lake. */
export function estimateWaveFt(windMph: number | null): number | null {
  return windMph === null ? null : roundTo(Math.min(0.0026 * windMph ** 2, MAX_WAVE_FT), 4);
}

export function findGridHour(grid: Grid | undefined, timeMs: number): GridHour | undefined {
  return grid?.hours.find((hour) => hour.startMs === floorTime(timeMs, HOUR_MS));
}

/**
 * The observation that supplies `field`. This hour's forecast replaces it only while stations
 * answer without a recent value. When they stop answering, the last observation keeps its own
 * time, so that the app reports it as stale.
 */
export function selectCurrentWeather(
  field: "windMph" | "tempF",
  { stationReport, grid }: WeatherProducts,
  nowMs: number,
): CurrentWeather | null {
  if (!stationReport) return null;
  const observation = stationReport[field];
  const hasRecentValue = observation && isRecentObservation(observation, stationReport.checkedAtMs);
  const areStationsAnswering = nowMs - stationReport.checkedAtMs <= HOUR_MS;
  const isGridRecent = grid && nowMs - grid.updatedAtMs <= DAY_MS;
  const hour = findGridHour(grid, nowMs);

  if (!hasRecentValue && areStationsAnswering && isGridRecent && hour && hour[field] !== null) {
    return { ...hour, observedAtMs: hour.startMs, isForecast: true };
  }
  return observation && { ...observation, isForecast: false };
}

export function buildHourlyForecast(grid: Grid | undefined, nowMs: number): ForecastHour[] {
  const firstHourMs = floorTime(nowMs, HOUR_MS);
  return (grid?.hours ?? [])
    .filter(({ startMs }) => startMs >= firstHourMs && startMs < firstHourMs + FORECAST_SPAN_MS)
    .map(({ startMs, ...hour }) => ({
      startsAt: toIsoString(startMs),
      ...hour,
      waveFt: estimateWaveFt(hour.windMph),
    }));
}

export function buildWeatherAlerts(alerts: NwsAlert[], nowMs: number): WeatherAlert[] {
  return alerts.flatMap(({ startMs, endMs, ...alert }) => {
    // A message that expires before its onset does not say when the hazard ends.
    const isEndKnown = endMs > startMs;
    if (isEndKnown && endMs <= nowMs) return [];
    const endsAt = isEndKnown ? toIsoString(endMs) : null;
    return { ...alert, startsAt: toIsoString(startMs), endsAt };
  });
}
