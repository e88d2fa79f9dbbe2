/** A Saturday morning. The sun rises at 6:34 AM and sets at 8:18 PM. */
export const NOW = "2027-05-15T09:41:00-05:00";

/** A time on the day of `NOW`, such as "09:35". */
export const buildLakeTime = (clockTime) => `2027-05-15T${clockTime}:00-05:00`;

const SOURCES = ["usgs", "usace", "nwsObservations", "nwsForecast", "nwsGrid", "nwsAlerts"];

const TIMESTAMPED_VALUES = [
  ...["levelFt", "storagePct", "inflowCfs", "outflowCfs", "tempF", "sky", "windMph", "waveFt"],
  ...["precipPct", "nextPeriod", "hourlyForecast"],
];

/** A mild day that scores 100. Every value was observed at `fetchedAt` unless overridden. */
export function buildConditions({
  fetchedAt = buildLakeTime("09:35"),
  observedAt = {},
  ...values
} = {}) {
  return {
    fetchedAt,
    poolFt: 594,
    levelFt: 592,
    levelStatus: "below",
    levelChange24hFt: -0.04,
    storagePct: 94.4,
    storageAcreFt: 408_266,
    inflowCfs: 120,
    outflowCfs: 310,
    netCfs: -190,
    tempF: 75,
    windMph: 5,
    gustMph: null,
    windDirDeg: 200,
    waveFt: 0.065,
    precipPct: 10,
    thunderPct: 0,
    sky: "Sunny",
    isThunderObserved: false,
    isWindForecast: false,
    isTempForecast: false,
    isWaveEstimated: true,
    nextPeriodName: "Tonight",
    nextPeriodText: "Mostly Clear",
    nextPeriodTempF: 61,
    observedAt: {
      ...Object.fromEntries(TIMESTAMPED_VALUES.map((name) => [name, fetchedAt])),
      ...observedAt,
    },
    sourceStatuses: SOURCES.map((source) => ({ source, status: "ok", lastSuccessAt: fetchedAt })),
    hourlyForecast: [],
    weatherAlerts: [],
    ...values,
  };
}

/** An NWS alert that is in effect at `NOW`. */
export function buildWeatherAlert(event, values = {}) {
  return {
    id: `urn:oid:${event}`,
    event,
    startsAt: buildLakeTime("09:00"),
    endsAt: buildLakeTime("10:15"),
    headline: null,
    description: null,
    instruction: null,
    ...values,
  };
}

export function buildForecastHour(startsAt, values = {}) {
  const { tempF, windMph, gustMph, windDirDeg, waveFt, precipPct, thunderPct } = buildConditions();
  return {
    startsAt,
    tempF,
    windMph,
    gustMph,
    windDirDeg,
    waveFt,
    precipPct,
    thunderPct,
    skyCoverPct: 10,
    ...values,
  };
}
