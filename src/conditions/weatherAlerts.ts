import type { WeatherAlert } from "@/api/generated";
import { formatTimestamp } from "@/time/format";
import { DAY_MS } from "@/time/units";

/** An alert with no announced end lapses a day after it starts, so that a cached one disappears. */
export function getAlertEndMs(alert: WeatherAlert): number {
  return alert.endsAt === null ? Date.parse(alert.startsAt) + DAY_MS : Date.parse(alert.endsAt);
}

/** Whether `alert` is in effect at any time from `startMs` until, but excluding, `endMs`. */
export function isAlertInEffect(alert: WeatherAlert, startMs: number, endMs: number): boolean {
  return Date.parse(alert.startsAt) < endMs && getAlertEndMs(alert) > startMs;
}

/** "11:00 AM to 7:00 PM" */
export function formatAlertPeriod({ startsAt, endsAt }: WeatherAlert, nowMs: number): string {
  const start = formatTimestamp(Date.parse(startsAt), nowMs);
  return endsAt === null
    ? `From ${start}`
    : `${start} to ${formatTimestamp(Date.parse(endsAt), nowMs)}`;
}

/** Splits hard-wrapped NWS text into paragraphs. A leading "* WHAT..." becomes the heading. */
export function parseAlertText(text: string): { heading?: string; body: string }[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^\s*\* /, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter((paragraph) => paragraph !== "")
    .map((paragraph) => {
      const [, heading, body = paragraph] = /^([A-Z][A-Z ]+)\.\.\.(.+)$/.exec(paragraph) ?? [];
      return { heading, body };
    });
}
