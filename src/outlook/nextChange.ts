import { findLargestCause, findSafetyCause, type Cause } from "@/outlook/causes";
import { planDay } from "@/outlook/dayPlan";
import type { Outlook } from "@/outlook/outlook";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { getDaylightDayIndex } from "@/time/daylight";
import { formatHour } from "@/time/format";

const BAND_RANKS = { poor: 0, fair: 1, good: 2 };

type Phrases = Partial<Record<Cause, string>>;

const DECLINE_PHRASES: Phrases = {
  warning: "A weather warning starts at",
  storms: "Storms likely after",
  stormRisk: "Storms possible after",
  freezing: "Freezing after",
  wind: "Wind builds after",
  rain: "Rain likely after",
  cold: "Turning cold after",
  heat: "Very hot after",
};

const IMPROVEMENT_PHRASES: Phrases = {
  stormRisk: "Storms possible until",
  wind: "Wind eases after",
  rain: "Rain likely until",
  cold: "Warmer after",
  heat: "Cooler after",
};

/** Names what makes `worse` worse than `better`, which need not be its largest deduction. */
function describeChange(
  phrases: Phrases,
  { better, worse }: Record<"better" | "worse", ScoredAssessment>,
  timeMs: number,
): string | null {
  const differences = worse.scores.overall.factors.map(({ name, delta }, factorIndex) => ({
    name,
    delta: delta - (better.scores.overall.factors[factorIndex]?.delta ?? 0),
  }));
  const cause = findLargestCause(worse, differences);
  const phrase = cause && phrases[cause];
  return phrase ? `${phrase} ${formatHour(timeMs)}` : null;
}

function getRank(hour: ScoredAssessment): number {
  const rank = BAND_RANKS[getRating(hour.scores.overall.value, hour.hazards).tone];
  return findSafetyCause(hour) ? Math.min(rank, BAND_RANKS.fair) : rank;
}

/** An NWS alert has its own start, which can fall inside an hour. */
function getDeclineTimeMs({ hazards: [hazard], timeMs }: ScoredAssessment): number {
  return hazard && "alert" in hazard ? Date.parse(hazard.alert.startsAt) : timeMs;
}

/**
 * The first of today's coming changes, such as "Wind builds after 1 PM": a drop to a lower band, or
 * the start of the best window. Null when neither is ahead.
 */
export function describeNextChange(outlook: Outlook, present: ScoredAssessment): string | null {
  const { slots, window } = planDay(outlook, getDaylightDayIndex(present.timeMs), "overall");
  for (const { startMs, hour } of slots) {
    if (!hour || startMs <= present.timeMs) continue;
    if (getRank(hour) < getRank(present)) {
      return describeChange(
        DECLINE_PHRASES,
        { better: present, worse: hour },
        getDeclineTimeMs(hour),
      );
    }
    const improvement =
      startMs === window?.startMs &&
      describeChange(IMPROVEMENT_PHRASES, { better: hour, worse: present }, startMs);
    if (improvement) return improvement;
  }
  return null;
}
