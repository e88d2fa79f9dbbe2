export const MISSING_VALUE = "—";
export const NOT_REPORTED = "Not reported";

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const integerFormatter = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

/** Prefixes a typographic sign, unless `magnitude` has rounded to zero. */
function prefixSign(value: number, magnitude: string, plusSign: "+" | ""): string {
  if (!/[1-9]/.test(magnitude)) return magnitude;
  return (value < 0 ? "−" : plusSign) + magnitude;
}

function formatTenths(feet: number): string {
  const hundredths = Math.round(Math.abs(feet) * 100);
  return (Math.round(hundredths / 10) / 10).toFixed(1);
}

/** "592.0" */
export function formatFeet(feet: number): string {
  return prefixSign(feet, formatTenths(feet), "");
}

/** "+15.1", "−2.0", "0.0" */
export function formatSignedFeet(feet: number): string {
  return prefixSign(feet, formatTenths(feet), "+");
}

/** "408,266", "−190" */
export function formatInteger(value: number): string {
  return prefixSign(value, integerFormatter.format(Math.abs(value)), "");
}

/** "75°" */
export function formatTemperature(tempF: number | null): string {
  return tempF === null ? MISSING_VALUE : `${formatInteger(tempF)}°`;
}

/** "SSW" */
export function formatCompassPoint(directionDeg: number): string {
  return COMPASS_POINTS[Math.round(directionDeg / 22.5) % COMPASS_POINTS.length] ?? "";
}

/** "Mostly Clear" becomes "Mostly clear". */
export function formatSentenceCase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}
