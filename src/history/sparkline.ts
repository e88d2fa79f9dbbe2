import { buildChartGeometry, type SeriesGeometry } from "@/charts/geometry";
import { getCharacterSize, layOutReferenceLine } from "@/charts/layout";
import type { Size } from "@/charts/types";
import { LEVEL_SERIES } from "@/history/series";
import type { Timeline } from "@/history/timeline";
import { HOUR_MS } from "@/time/units";

/** The fill continues this far past the last reading, which keeps its marker off the edge. */
const TRAILING_FILL_MS = 9 * HOUR_MS;
const MIN_SPAN_FT = 1;

/** Lays out the levels of `timeline` without axes. At least one level must be present. */
export function buildSparkline(
  { timesMs, levelsFt, poolFt }: Timeline,
  size: Size,
  fontScale: number,
) {
  const valuesFt = [poolFt, ...levelsFt.filter((levelFt) => levelFt !== null)];
  const [lowestFt, highestFt] = [Math.min(...valuesFt), Math.max(...valuesFt)];
  const spanFt = Math.max(MIN_SPAN_FT, highestFt - lowestFt);
  const { color } = LEVEL_SERIES;
  const geometry = buildChartGeometry(
    {
      timesMs: [...timesMs, (timesMs.at(-1) as number) + TRAILING_FILL_MS],
      series: [
        { color, values: [...levelsFt, null], hasAreaFill: true },
        { color, values: [...levelsFt, levelsFt.at(-1) ?? null] },
      ],
      // The margins hold the fill below the line and the pool's label above it.
      valueDomain: [lowestFt - 0.9 * spanFt, lowestFt + 1.3 * spanFt],
    },
    size,
  );
  const [line, fill] = geometry.series as [SeriesGeometry, SeriesGeometry];
  const latestIndex = levelsFt.findLastIndex((levelFt) => levelFt !== null);
  const pool = { value: poolFt, label: `Pool ${poolFt} ft` };
  return {
    series: { ...line, areaPath: fill.areaPath },
    marker: { cx: geometry.xs[latestIndex], cy: line.ys[latestIndex] as number },
    referenceLine: layOutReferenceLine(pool, geometry, getCharacterSize(fontScale)),
  };
}
