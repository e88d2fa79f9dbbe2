import { LAKE } from "../lake.ts";
import { roundTo } from "../numbers.ts";
import { toIsoString } from "../time.ts";
import { getLevelStatus } from "./level.ts";
import type { LatestData } from "./repository.ts";
import type { Conditions } from "./schemas.ts";
import {
  buildHourlyForecast,
  buildWeatherAlerts,
  estimateWaveFt,
  findGridHour,
  selectCurrentWeather,
} from "./weather.ts";

function toOptionalIsoString(timeMs: number | undefined): string | null {
  return timeMs === undefined ? null : toIsoString(timeMs);
}

export function buildConditions(data: LatestData, nowMs: number): Conditions {
  const { level, storage, inflow, outflow, weather, sourceStatuses } = data;
  const wind = selectCurrentWeather("windMph", weather, nowMs);
  const temperature = selectCurrentWeather("tempF", weather, nowMs);
  const sky = weather.stationReport?.sky;
  const currentHour = findGridHour(weather.grid, nowMs);
  const nextPeriod = weather.forecast?.periods.find((period) => period.startMs > nowMs);
  const successTimes = sourceStatuses.flatMap((status) => status.lastSuccessAt ?? []).sort();

  return {
    fetchedAt: successTimes.at(-1) ?? null,
    poolFt: LAKE.poolFt,
    levelFt: level?.levelFt ?? null,
    levelStatus: level && getLevelStatus(level.levelFt),
    levelChange24hFt: level?.change24hFt ?? null,
    storagePct: storage && roundTo((100 * storage.value) / LAKE.conservationCapacityAcreFt, 1),
    storageAcreFt: storage && Math.round(storage.value),
    inflowCfs: inflow?.value ?? null,
    outflowCfs: outflow?.value ?? null,
    netCfs: inflow && outflow && roundTo(inflow.value - outflow.value, 2),
    tempF: temperature?.tempF ?? null,
    windMph: wind?.windMph ?? null,
    gustMph: wind?.gustMph ?? null,
    windDirDeg: wind?.windDirDeg ?? null,
    waveFt: wind && estimateWaveFt(wind.windMph),
    precipPct: currentHour?.precipPct ?? null,
    thunderPct: currentHour?.thunderPct ?? null,
    sky: sky?.sky ?? null,
    isThunderObserved: sky?.isThunderObserved ?? false,
    isWindForecast: wind?.isForecast ?? false,
    isTempForecast: temperature?.isForecast ?? false,
    isWaveEstimated: wind !== null,
    nextPeriodName: nextPeriod?.name ?? null,
    nextPeriodText: nextPeriod?.text ?? null,
    nextPeriodTempF: nextPeriod?.tempF ?? null,
    observedAt: {
      levelFt: toOptionalIsoString(level?.observedAtMs),
      storagePct: toOptionalIsoString(storage?.observedAtMs),
      inflowCfs: toOptionalIsoString(inflow?.observedAtMs),
      outflowCfs: toOptionalIsoString(outflow?.observedAtMs),
      tempF: toOptionalIsoString(temperature?.observedAtMs),
      sky: toOptionalIsoString(sky?.observedAtMs),
      windMph: toOptionalIsoString(wind?.observedAtMs),
      waveFt: toOptionalIsoString(wind?.observedAtMs),
      precipPct: toOptionalIsoString(currentHour && weather.grid?.updatedAtMs),
      nextPeriod: toOptionalIsoString(nextPeriod && weather.forecast?.updatedAtMs),
      hourlyForecast: toOptionalIsoString(weather.grid?.updatedAtMs),
    },
    sourceStatuses,
    hourlyForecast: buildHourlyForecast(weather.grid, nowMs),
    weatherAlerts: buildWeatherAlerts(weather.alerts ?? [], nowMs),
  };
}
