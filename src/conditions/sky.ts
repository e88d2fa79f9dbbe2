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

/** Classifies an NWS description such as "Partly Cloudy". */
export function classifySky(description: string): SkyKind {
  return SKY_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? "clear";
}
