import type { SourceStatus } from "@/api/generated";
import { formatObservedAt, isStale } from "@/conditions/freshness";
import type { BadgeProps } from "@/ui/Badge";

const NWS = "National Weather Service";

export const DATA_SOURCES: Record<SourceStatus["source"], { title: string; agency: string }> = {
  usgs: { title: "Lake level", agency: "U.S. Geological Survey" },
  usace: { title: "Dam flows and storage", agency: "U.S. Army Corps of Engineers" },
  nwsObservations: { title: "Wind and weather", agency: NWS },
  nwsForecast: { title: "Forecast", agency: NWS },
  nwsGrid: { title: "Hourly forecast", agency: NWS },
  nwsAlerts: { title: "Weather warnings", agency: NWS },
};

export function getSourceBadge({ status, lastSuccessAt }: SourceStatus, nowMs: number): BadgeProps {
  if (status === "pending") return { label: "Checking", tone: "primary" };
  if (status === "error") return { label: "Unavailable", tone: "poor" };
  // A cached "ok" says nothing about the source hours later.
  if (isStale(lastSuccessAt, nowMs)) return { label: "Out of date", tone: "fair" };
  return { label: "Working", tone: "good" };
}

/** "Last fetched 9:35 AM" */
export function describeLastFetch({ lastSuccessAt }: SourceStatus, nowMs: number): string {
  const timestamp = formatObservedAt(lastSuccessAt, nowMs);
  return timestamp === undefined ? "Not fetched yet" : `Last fetched ${timestamp}`;
}
