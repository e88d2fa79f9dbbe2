import { listForecastHours, type Outlook } from "@/outlook/outlook";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getNextSunEvent, type SunEvent } from "@/time/daylight";
import { DAY_MS, HOUR_MS } from "@/time/units";

/**
 * The next 24 hours in order, with the sunrise and sunset among them. A current observation takes
 * the first hour's position. Empty when the forecast has none of the other hours.
 */
export function listStripItems(outlook: Outlook): (ScoredAssessment | SunEvent)[] {
  const { observation, currentHourMs } = outlook;
  const firstHourMs = currentHourMs + (observation ? HOUR_MS : 0);
  const hours = listForecastHours(outlook, firstHourMs, currentHourMs + DAY_MS);
  const lastHour = hours.at(-1);
  if (!lastHour) return [];

  const firstSunEvent = getNextSunEvent(observation?.timeMs ?? currentHourMs);
  const sunEvents = [firstSunEvent, getNextSunEvent(firstSunEvent.timeMs)].filter(
    ({ timeMs }) => timeMs < lastHour.timeMs + HOUR_MS,
  );
  return [...(observation ? [observation] : []), ...sunEvents, ...hours].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
}
