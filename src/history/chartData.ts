import type { ChartData } from "@/charts/types";
import { formatInteger } from "@/format";
import { SERIES_BY_METRIC, type Metric } from "@/history/series";
import type { Timeline } from "@/history/timeline";
import { listTimeTicks } from "@/history/timeTicks";

/** "500", "1.5k", "−2k" */
function formatFlowTick(flowCfs: number): string {
  return Math.abs(flowCfs) < 1000 ? formatInteger(flowCfs) : `${flowCfs / 1000}k`.replace("-", "−");
}

export function buildChartData(timeline: Timeline, metric: Metric): ChartData {
  const { timesMs, poolFt } = timeline;
  const timeTicks = listTimeTicks(timeline);
  // Only the first series is filled, so that color is not the only difference between two.
  const series = SERIES_BY_METRIC[metric].map(({ key, color }, index) => ({
    values: timeline[key],
    color,
    hasAreaFill: index === 0,
  }));
  if (metric === "flow") {
    return { timesMs, timeTicks, series, minValueDomain: [0, 50], formatValueTick: formatFlowTick };
  }
  return {
    timesMs,
    timeTicks,
    series,
    // A narrower domain would magnify the gauge's noise.
    minValueDomain: [poolFt - 0.5, poolFt + 0.5],
    referenceLine: { value: poolFt, label: `Pool ${poolFt}` },
  };
}
