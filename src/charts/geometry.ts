import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import type { ChartData, ChartSeries, Size } from "@/charts/types";

/** Leaves room for the label and the marker of the highest value. */
const TOP_INSET = 12;
const DOMAIN_PADDING_RATIO = 0.08;

type Point = [x: number, y: number];

export type SeriesGeometry = ReturnType<typeof buildSeriesGeometry>;
export type ChartGeometry = ReturnType<typeof buildChartGeometry>;

// The coordinates are already rounded.
const buildLinePath = line().digits(null);
const roundCoordinate = (coordinate: number) => Math.round(coordinate * 100) / 100;

function getValueDomain(data: ChartData): readonly [number, number] {
  const { series, valueDomain, minValueDomain, referenceLine } = data;
  if (valueDomain) return valueDomain;
  const values = series.flatMap((entry) => entry.values.filter((value) => value !== null));
  if (referenceLine) values.push(referenceLine.value);
  if (minValueDomain) values.push(...minValueDomain);
  if (values.length === 0) return [0, 1];

  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = (max - min) * DOMAIN_PADDING_RATIO || 1;
  return [min === 0 ? 0 : min - padding, max + padding];
}

/** Splits a series into runs of consecutive non-null points. */
function splitAtGaps(xs: readonly number[], ys: readonly (number | null)[]): Point[][] {
  const runs: Point[][] = [];
  let run: Point[] = [];
  xs.forEach((x, index) => {
    const y = ys[index] ?? null;
    if (y === null) {
      run = [];
      return;
    }
    if (run.length === 0) runs.push(run);
    run.push([x, y]);
  });
  return runs;
}

function buildSeriesGeometry(
  { values, ...style }: ChartSeries,
  xs: readonly number[],
  getY: (value: number) => number,
  baselineY: number,
) {
  const ys = values.map((value) => (value === null ? null : roundCoordinate(getY(value))));
  let linePath = "";
  let areaPath = "";
  let isolatedPointsPath = "";
  for (const run of splitAtGaps(xs, ys)) {
    const [startX, startY] = run[0] as Point;
    if (run.length === 1) {
      // A round line cap turns this segment into a dot.
      isolatedPointsPath += `M${startX},${startY}h0.01`;
    } else {
      const runPath = buildLinePath(run);
      linePath += runPath;
      areaPath += `${runPath}V${baselineY}H${startX}Z`;
    }
  }
  return { ...style, xs, ys, linePath, areaPath, isolatedPointsPath };
}

/** Projects `data` onto a plot of the given size and builds its SVG paths. */
export function buildChartGeometry(data: ChartData, { width, height }: Size) {
  const { timesMs } = data;
  const timeScale = scaleLinear([timesMs[0] ?? 0, timesMs.at(-1) ?? 0], [0, width]);
  const valueScale = scaleLinear(getValueDomain(data), [height, TOP_INSET]);
  const xs = timesMs.map((timeMs) => roundCoordinate(timeScale(timeMs)));
  // An area reaches down to 0, or to the bottom when 0 is below the domain.
  const baselineY = Math.min(height, roundCoordinate(valueScale(0)));
  const series = data.series.map((entry) => buildSeriesGeometry(entry, xs, valueScale, baselineY));
  return { width, height, timeScale, valueScale, xs, series };
}
