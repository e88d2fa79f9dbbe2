import type { TimelineValues } from "@/history/timeline";

type Statistics = { highest: number; lowest: number; average: number };

/** Ignores gaps. Returns null when there is no value. */
export function computeStatistics(values: TimelineValues): Statistics | null {
  const reportedValues = values.filter((value) => value !== null);
  if (reportedValues.length === 0) return null;
  return {
    highest: Math.max(...reportedValues),
    lowest: Math.min(...reportedValues),
    average: reportedValues.reduce((sum, value) => sum + value) / reportedValues.length,
  };
}
