import { formatSentenceCase } from "@/format";
import type { Cause } from "@/outlook/causes";
import { listDaylightSlots, listRuns, type Run } from "@/outlook/daylightSlots";
import type { Outlook } from "@/outlook/outlook";
import { CAUSE_LABELS } from "@/outlook/planText";
import { getDaylightDayIndex } from "@/time/daylight";
import { formatHour, formatHourRange, formatRelativeDay } from "@/time/format";
import { HOUR_MS } from "@/time/units";

const STORM_CAUSES: (Cause | null)[] = ["warning", "storms"];

function getRunLabel({ cause }: Run): string {
  if (cause === null) return "good";
  return cause === "wind" ? "windy" : CAUSE_LABELS[cause].toLowerCase();
}

function describeRun(run: Run, runs: Run[]): string {
  if (run === runs[0]) return `${getRunLabel(run)} until ${formatHour(run.endMs)}`;
  if (run === runs.at(-1)) return `${getRunLabel(run)} after ${formatHour(run.startMs)}`;
  return `${getRunLabel(run)} ${formatHourRange(run.startMs, run.endMs)}`;
}

/** Names at most two of three or more runs: the first bad one, then a storm or the next bad one. */
function describeMixedRuns(runs: Run[]): string {
  const [firstBadRun, ...laterBadRuns] = runs.filter(({ cause }) => cause !== null);
  const secondBadRun =
    laterBadRuns.find(({ cause }) => STORM_CAUSES.includes(cause)) ?? laterBadRuns[0];
  return [firstBadRun, secondBadRun]
    .map((run) => (run ? describeRun(run, runs) : "otherwise good"))
    .join(", ");
}

/** One sentence on how the remaining daylight develops, or the coming day's at night. */
export function describeTrend(outlook: Outlook): string {
  const { timeMs } = outlook.present;
  // No whole daylight hour remains once the current hour ends after sunset.
  const dayIndex = getDaylightDayIndex(outlook.currentHourMs + HOUR_MS - 1);
  const runs = listRuns(listDaylightSlots(outlook, dayIndex, "overall"), "overall");
  const [firstRun, secondRun, thirdRun] = runs;
  if (!firstRun) return CAUSE_LABELS.noForecast;

  const hasDayBegun = firstRun.startMs <= timeMs;
  let text = `${getRunLabel(firstRun)} ${hasDayBegun ? "for the rest of the day" : "all day"}`;
  if (thirdRun) text = describeMixedRuns(runs);
  else if (secondRun) text = `${describeRun(firstRun, runs)}, then ${getRunLabel(secondRun)}`;

  return hasDayBegun
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : `${formatSentenceCase(formatRelativeDay(firstRun.startMs, timeMs))}: ${text}`;
}
