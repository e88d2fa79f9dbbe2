/** Belton Lake, Texas. Elevations are feet above NGVD29. */
export const LAKE = {
  name: "Belton Lake",
  timeZone: "America/Chicago",
  dam: { latitude: 31.1086, longitude: -97.4725 },
  bounds: { west: -97.63, south: 31.1, east: -97.42, north: 31.3 },
  streambedFt: 470,
  poolFt: 594,
  crestFt: 662,
  conservationCapacityAcreFt: 432_631,
} as const;

export function isPlausibleLevel(levelFt: number): boolean {
  return levelFt >= LAKE.streambedFt && levelFt <= LAKE.crestFt;
}

/** Levels are compared as integer hundredths of a foot, which avoids floating-point error. */
export function toHundredths(feet: number): number {
  return Math.round(feet * 100);
}
