import type { Conditions } from "@/api/generated";
import { findSourceStatus, STALE_AFTER_MS, WARNING_CHECK_OVERDUE_MS } from "@/conditions/freshness";
import { getAlertEndMs } from "@/conditions/weatherAlerts";
import { getNextSunEvent } from "@/time/daylight";
import { DAY_MS, floorTime, MINUTE_MS } from "@/time/units";
import { buildExpiredReply, buildSpokenReply, NO_DATA_REPLY } from "@/voice/spokenReply";
import {
  buildExpiredContent,
  buildScoreContent,
  NO_DATA_CONTENT,
  type WidgetContent,
} from "@/widgets/content";
import { buildSnapshot } from "@/widgets/snapshot";

const STEP_MS = 30 * MINUTE_MS;
const DURATION_MS = DAY_MS;

/** An entry applies from `startMs` until the next entry's. */
type TimelineEntry = { startMs: number; content: WidgetContent; spokenReply: string };
export type WidgetTimeline = [TimelineEntry, ...TimelineEntry[]];

/** The times between steps at which the answer changes. Some lie outside the timeline. */
function listTransitionTimes(conditions: Conditions, nowMs: number): number[] {
  const firstSunEventMs = getNextSunEvent(nowMs).timeMs;
  const ageLimits = [
    [conditions.observedAt.levelFt, STALE_AFTER_MS],
    [conditions.observedAt.windMph, STALE_AFTER_MS],
    [findSourceStatus(conditions, "nwsAlerts")?.lastSuccessAt, WARNING_CHECK_OVERDUE_MS],
  ] as const;
  return [
    firstSunEventMs,
    getNextSunEvent(firstSunEventMs).timeMs,
    ...conditions.weatherAlerts.flatMap((alert) => [
      Date.parse(alert.startsAt),
      getAlertEndMs(alert),
    ]),
    ...ageLimits.flatMap(([time, limitMs]) => (time ? Date.parse(time) + limitMs + MINUTE_MS : [])),
  ];
}

function buildEntry(conditions: Conditions, startMs: number): TimelineEntry {
  const snapshot = buildSnapshot(conditions, startMs);
  return { startMs, content: buildScoreContent(snapshot), spokenReply: buildSpokenReply(snapshot) };
}

/** Precomputes 24 hours of widget content and voice replies, so native code computes nothing. */
export function buildWidgetTimeline(
  conditions: Conditions | undefined,
  nowMs: number,
): WidgetTimeline {
  if (!conditions?.fetchedAt) {
    return [{ startMs: nowMs, content: NO_DATA_CONTENT, spokenReply: NO_DATA_REPLY }];
  }

  const endMs = nowMs + DURATION_MS;
  const stepTimes = Array.from(
    { length: DURATION_MS / STEP_MS },
    (_, stepIndex) => floorTime(nowMs, STEP_MS) + (stepIndex + 1) * STEP_MS,
  );
  const laterTimes = [...new Set([...stepTimes, ...listTransitionTimes(conditions, nowMs)])]
    .filter((timeMs) => timeMs > nowMs && timeMs < endMs)
    .sort((first, second) => first - second);
  const fetchedAtMs = Date.parse(conditions.fetchedAt);

  return [
    buildEntry(conditions, nowMs),
    ...laterTimes.map((startMs) => buildEntry(conditions, startMs)),
    {
      startMs: endMs,
      content: buildExpiredContent(fetchedAtMs),
      spokenReply: buildExpiredReply(fetchedAtMs),
    },
  ];
}
