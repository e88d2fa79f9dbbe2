import type { ChartData } from "@/charts/types";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import { getRating, MIN_GOOD_SCORE } from "@/scoring/rating";
import { MAX_SCORE } from "@/scoring/scores";
import { getSunTimes } from "@/time/daylight";
import { formatHour } from "@/time/format";
import { getLakeDayStartMs, getLakeHour } from "@/time/lakeTime";
import { listHourlyTimes } from "@/time/units";

export const CHART_COLORS = {
  score: "textPrimary",
  wind: "primary",
  gust: "outflow",
  night: "screenBackground",
} as const;

/** The score chart and the wind chart, over the hours from the day's start, or now, to midnight. */
export function buildDayCharts(outlook: Outlook, dayIndex: number, subject: ScoreSubject) {
  const startMs = Math.max(getLakeDayStartMs(dayIndex), outlook.currentHourMs);
  const endMs = getLakeDayStartMs(dayIndex + 1);
  const { sunriseMs, sunsetMs } = getSunTimes(dayIndex);
  const timesMs = listHourlyTimes(startMs, endMs);
  const hours = timesMs.map((timeMs) => outlook.hoursByStartMs.get(timeMs));
  const tickIntervalHours = timesMs.length > 15 ? 6 : 3;

  const timeAxis = {
    timesMs,
    // A label for the first hour could not be centered on it.
    timeTicks: timesMs
      .slice(1)
      .filter((timeMs) => getLakeHour(timeMs) % tickIntervalHours === 0)
      .map((timeMs) => ({ timeMs, label: formatHour(timeMs) })),
    shadedSpans: [
      { startMs, endMs: sunriseMs, color: CHART_COLORS.night },
      { startMs: sunsetMs, endMs, color: CHART_COLORS.night },
    ],
  };
  const scoreChart: ChartData = {
    ...timeAxis,
    valueDomain: [0, MAX_SCORE],
    referenceLine: { value: MIN_GOOD_SCORE, label: "Good" },
    series: [
      {
        values: hours.map((hour) => hour?.scores[subject].value ?? null),
        color: CHART_COLORS.score,
        pointColors: hours.map((hour) =>
          hour
            ? (`${getRating(hour.scores[subject].value, hour.hazards).tone}Fill` as const)
            : "border",
        ),
        hasAreaFill: true,
      },
    ],
  };
  const windChart: ChartData = {
    ...timeAxis,
    minValueDomain: [0, 20],
    series: [
      {
        values: hours.map((hour) => hour?.weather.windMph ?? null),
        color: CHART_COLORS.wind,
        hasAreaFill: true,
      },
      {
        values: hours.map((hour) => hour?.weather.gustMph ?? null),
        color: CHART_COLORS.gust,
        isDashed: true,
      },
    ],
  };
  const slots = timesMs.map((timeMs, hourIndex) => ({ startMs: timeMs, hour: hours[hourIndex] }));
  return { slots, scoreChart, windChart };
}
