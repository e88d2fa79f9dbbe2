export type SampleWeather = {
  tempF: number | null;
  windMph: number | null;
  gustMph: number | null;
  windDirDeg: number;
  sky: string;
  precipPct: number;
  thunderPct: number;
};

type SampleAlert = {
  event: string;
  startsInMinutes: number;
  endsInMinutes: number;
  description: string;
  instruction: string;
};

export type Agency = "usgs" | "usace" | "nws";

/** How the upstream stub misbehaves. */
export type Fault = "500" | "429" | "hang" | "html" | "truncated" | "oversized";

/** What the agencies report at the moment the upstream stub starts. */
export type Scenario = {
  levelFt: number;
  levelChange24hFt: number;
  inflowCfs: number;
  outflowCfs: number;
  weather: SampleWeather;
  alerts: SampleAlert[];
  /** How long ago the agencies stopped publishing. */
  dataAgeHours: number;
  /** How far back USGS and USACE have rows. Tests shorten it to keep the backfill small. */
  historyDays: number;
  /** A span for which USGS and USACE have no rows. */
  gap: { startDaysAgo: number; endDaysAgo: number } | null;
  /** Every agency answers, with no rows. */
  isEmpty: boolean;
  faults: Partial<Record<Agency, Fault>>;
};

const normal: Scenario = {
  levelFt: 592,
  levelChange24hFt: -0.04,
  inflowCfs: 120,
  outflowCfs: 310,
  weather: {
    tempF: 75,
    windMph: 18,
    gustMph: 24,
    windDirDeg: 200,
    sky: "Clear",
    precipPct: 10,
    thunderPct: 0,
  },
  alerts: [],
  dataAgeHours: 0,
  historyDays: 2000,
  gap: null,
  isEmpty: false,
  faults: {},
};

const calm: Scenario = {
  ...normal,
  levelFt: 594.2,
  levelChange24hFt: 0.02,
  inflowCfs: 160,
  outflowCfs: 0,
  weather: { ...normal.weather, tempF: 82, windMph: 4, gustMph: null, precipPct: 0 },
};

const storm: Scenario = {
  ...normal,
  levelFt: 595.4,
  levelChange24hFt: 0.62,
  inflowCfs: 3900,
  weather: {
    tempF: 72,
    windMph: 26,
    gustMph: 48,
    windDirDeg: 300,
    sky: "Thunderstorms and Rain",
    precipPct: 90,
    thunderPct: 80,
  },
  alerts: [
    {
      event: "Severe Thunderstorm Warning",
      startsInMinutes: -15,
      endsInMinutes: 60,
      description:
        "A severe thunderstorm was located near Fort Hood, moving east\nat 30 mph.\n\nHAZARD...60 mph wind gusts and quarter size hail.\n\nIMPACT...Expect damage to roofs, docks and trees.",
      instruction: "If on or near Belton Lake, get away from the water and move\nindoors.",
    },
  ],
};

const flood: Scenario = {
  ...calm,
  levelFt: 609.8,
  levelChange24hFt: 1.35,
  inflowCfs: 17_400,
  outflowCfs: 5600,
  weather: { ...calm.weather, tempF: 78, windMph: 7, sky: "Cloudy", precipPct: 30 },
};

const drought: Scenario = {
  ...normal,
  levelFt: 578.6,
  levelChange24hFt: -0.06,
  inflowCfs: -35,
  outflowCfs: 22,
  weather: { ...calm.weather, tempF: 102, windMph: 11, windDirDeg: 160 },
};

const advisory: Scenario = {
  ...normal,
  weather: { ...normal.weather, tempF: 64, windMph: 23, gustMph: 31, sky: "Partly Cloudy" },
  alerts: [
    {
      event: "Lake Wind Advisory",
      startsInMinutes: 90,
      endsInMinutes: 570,
      description:
        "* WHAT...South winds 20 to 25 mph with gusts up to 35 mph.\n\n* WHERE...Bell and Coryell Counties.\n\n* IMPACTS...Strong winds and rough waves on area lakes will create\nhazardous conditions for small craft.",
      instruction: "Boaters should use extra caution, since rough waves can\noverturn small craft.",
    },
  ],
};

export const SCENARIOS = {
  normal,
  calm,
  advisory,
  storm,
  flood,
  drought,
  "dam-outage": { ...normal, faults: { usace: "500" } },
  stale: { ...normal, dataAgeHours: 5 },
  gap: { ...normal, gap: { startDaysAgo: 4.5, endDaysAgo: 3 } },
  empty: { ...normal, isEmpty: true },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
