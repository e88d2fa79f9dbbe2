import type { ForecastHour } from "@/api/generated";

/** The first match wins. */
const SKY_PATTERNS = [
  ["storm", /thunder|tornado|squall/i],
  ["snow", /snow|sleet|ice|freezing|blizzard/i],
  ["rain", /rain|shower|drizzle/i],
  ["fog", /fog|mist|haze|smoke|dust/i],
  ["partlyCloudy", /partly|few clouds/i],
  ["cloudy", /cloud|overcast/i],
] as const;

export type SkyKind = (typeof SKY_PATTERNS)[number][0] | "clear";

export const SKY_LABELS: Record<SkyKind, string> = {
  storm: "Thunderstorms",
  snow: "Snow",
  rain: "Rain",
  fog: "Fog",
  partlyCloudy: "Partly cloudy",
  cloudy: "Cloudy",
  clear: "Sunny",
};

/** Classifies an NWS description such as "Partly Cloudy". */
export function classifySky(description: string): SkyKind {
  return SKY_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? "clear";
}

type SkyInputs = Pick<ForecastHour, "skyCoverPct" | "precipPct" | "thunderPct" | "tempF">;

/** Classifies NWS grid values. Returns null when they say nothing about the sky. */
export function classifyForecastSky(inputs: SkyInputs): SkyKind | null {
  const { skyCoverPct, precipPct, thunderPct, tempF } = inputs;
  if (thunderPct !== null && thunderPct >= 30) return "storm";
  if (precipPct !== null && precipPct >= 50) return tempF !== null && tempF <= 32 ? "snow" : "rain";
  if (skyCoverPct === null) return null;
  if (skyCoverPct >= 70) return "cloudy";
  return skyCoverPct > 30 ? "partlyCloudy" : "clear";
}
