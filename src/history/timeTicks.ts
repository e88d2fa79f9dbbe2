import type { HistoryRange } from "@/api/generated";
import type { TimeTick } from "@/charts/types";
import { getMiddayMs, type Timeline } from "@/history/timeline";
import { createTimeFormatter, formatMonthDay, formatShortWeekday } from "@/time/format";
import { DAY_MS } from "@/time/units";

/** A label within this fraction of the left edge could not be centered on its date. */
const EDGE_FRACTION = 0.06;

type TickRule = { isTickDate: (date: Date) => boolean; formatLabel: (timeMs: number) => string };

const TICK_RULES: Record<HistoryRange, TickRule> = {
  "7d": { isTickDate: () => true, formatLabel: formatShortWeekday },
  "30d": { isTickDate: (date) => date.getUTCDay() === 1, formatLabel: formatMonthDay },
  "1y": {
    isTickDate: (date) => date.getUTCDate() === 1 && date.getUTCMonth() % 2 === 0,
    formatLabel: createTimeFormatter({ month: "short" }),
  },
  "5y": {
    isTickDate: (date) => date.getUTCDate() === 1 && date.getUTCMonth() === 0,
    formatLabel: createTimeFormatter({ year: "numeric" }),
  },
};

export function listTimeTicks({ range, timesMs }: Timeline): TimeTick[] {
  const { isTickDate, formatLabel } = TICK_RULES[range];
  const middayOffsetMs = getMiddayMs(0);
  return timesMs
    .slice(Math.ceil(timesMs.length * EDGE_FRACTION))
    .filter((timeMs) => timeMs % DAY_MS === middayOffsetMs && isTickDate(new Date(timeMs)))
    .map((timeMs) => ({ timeMs, label: formatLabel(timeMs) }));
}
