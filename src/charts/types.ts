import type { ColorName } from "@/ui/theme";

export type ChartSeries = {
  /** One value for each of `ChartData.timesMs`. A null is drawn as a gap. */
  values: readonly (number | null)[];
  color: ColorName;
  /** One color for each value, blended along the line. `color` then marks only the cursor. */
  pointColors?: readonly ColorName[];
  isDashed?: boolean;
  hasAreaFill?: boolean;
};

export type TimeTick = { timeMs: number; label: string };

export type ChartData = {
  /** Ascending. The time axis runs from the first to the last. */
  timesMs: readonly number[];
  series: readonly ChartSeries[];
  /** A label that would overlap the previous one is omitted. */
  timeTicks?: readonly TimeTick[];
  /** A fixed [min, max]. By default the domain covers every value and the reference line. */
  valueDomain?: readonly [number, number];
  /** A [min, max] that the automatic domain covers too, such as [0, 10] for a wind speed. */
  minValueDomain?: readonly [number, number];
  /** Defaults to `String`. */
  formatValueTick?: (value: number) => string;
  referenceLine?: { value: number; label: string };
  /** `color` defaults to the screen's background. */
  shadedSpans?: readonly { startMs: number; endMs: number; color?: ColorName }[];
};

export type Size = { width: number; height: number };
