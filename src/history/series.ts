import type { HistoryRange } from "@/api/generated";
import { formatFeet, formatInteger, NOT_REPORTED } from "@/format";
import { isHourlyRange, RANGES } from "@/history/ranges";
import { computeStatistics } from "@/history/statistics";
import { getPoint, type Timeline } from "@/history/timeline";
import { formatClockTime, formatDate, formatMonthDay } from "@/time/format";
import type { ColorName } from "@/ui/theme";

export type HistorySeries = {
  key: "levelsFt" | "inflowsCfs" | "outflowsCfs";
  label: string;
  unit: string;
  color: ColorName;
  formatValue: (value: number) => string;
};

const FLOW_FORMAT = { unit: "cfs", formatValue: formatInteger };

export const LEVEL_SERIES: HistorySeries = {
  key: "levelsFt",
  label: "Lake level",
  unit: "ft",
  color: "water",
  formatValue: formatFeet,
};

export type Metric = "level" | "flow";

export const SERIES_BY_METRIC: Record<Metric, HistorySeries[]> = {
  level: [LEVEL_SERIES],
  flow: [
    { ...FLOW_FORMAT, key: "inflowsCfs", label: "Inflow", color: "primary" },
    { ...FLOW_FORMAT, key: "outflowsCfs", label: "Outflow", color: "outflow" },
  ],
};

export function hasValues(timeline: Timeline, metric: Metric): boolean {
  return SERIES_BY_METRIC[metric].some(({ key }) => timeline[key].some((value) => value !== null));
}

/** "592.0 ft", "−35 cfs" or "Not reported" */
export function formatQuantity(series: HistorySeries, value: number | null): string {
  return value === null ? NOT_REPORTED : `${series.formatValue(value)} ${series.unit}`;
}

/** "May 12, 2027" for a day and "May 12, 9:00 AM" for an hour. An inflow has no hour. */
export function formatPointTime(
  series: HistorySeries,
  range: HistoryRange,
  timeMs: number,
): string {
  if (!isHourlyRange(range)) return formatDate(timeMs);
  if (series.key === "inflowsCfs") return `${formatMonthDay(timeMs)} average`;
  return `${formatMonthDay(timeMs)}, ${formatClockTime(timeMs)}`;
}

/** "Lake level over 7 days: between 592.0 and 592.3 ft" */
export function describeSeries(series: HistorySeries, timeline: Timeline): string {
  const statistics = computeStatistics(timeline[series.key]);
  const extent = statistics
    ? `between ${series.formatValue(statistics.lowest)} and ${formatQuantity(series, statistics.highest)}`
    : NOT_REPORTED;
  return `${series.label} over ${RANGES[timeline.range].label}: ${extent}`;
}

/** "Outflow, May 12, 9:00 AM: 310 cfs" */
export function describeSeriesPoint(series: HistorySeries, timeline: Timeline, index: number) {
  const { timeMs, value } = getPoint(timeline, timeline[series.key], index);
  const time = formatPointTime(series, timeline.range, timeMs);
  return `${series.label}, ${time}: ${formatQuantity(series, value)}`;
}
