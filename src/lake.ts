/** Belton Lake, Texas. Elevations are feet above NGVD29. */
export const LAKE = {
  name: "Belton Lake",
  timeZone: "America/Chicago",
  dam: { latitude: 31.1086, longitude: -97.4725 },
  streambedFt: 470,
  poolFt: 594,
  spillwayFt: 631,
  crestFt: 662,
} as const;

/** Subtracts as integer hundredths of a foot, which avoids floating-point error. */
export function subtractFeet(minuendFt: number, subtrahendFt: number): number {
  return (Math.round(minuendFt * 100) - Math.round(subtrahendFt * 100)) / 100;
}
