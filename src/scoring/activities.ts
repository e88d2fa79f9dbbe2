import type { SymbolName } from "@/ui/symbols";

export const ACTIVITIES = ["fishing", "skiing", "boating", "kayaking"] as const;
export const SCORE_SUBJECTS = ["overall", ...ACTIVITIES] as const;

export type Activity = (typeof ACTIVITIES)[number];
export type ScoreSubject = (typeof SCORE_SUBJECTS)[number];

export const SUBJECT_LABELS: Record<ScoreSubject, string> = {
  overall: "Overall",
  fishing: "Fishing",
  skiing: "Skiing",
  boating: "Boating",
  kayaking: "Kayaking",
};

export const SUBJECT_SYMBOLS: Record<ScoreSubject, SymbolName> = {
  overall: { ios: "gauge.high", android: "speed" },
  fishing: { ios: "figure.fishing", android: "phishing" },
  skiing: { ios: "figure.surfing", android: "surfing" },
  boating: { ios: "sailboat.fill", android: "sailing" },
  kayaking: { ios: "oar.2.crossed", android: "kayaking" },
};

/** Reads a route parameter. Anything but an activity selects the overall score. */
export function parseScoreSubject(value: unknown): ScoreSubject {
  return ACTIVITIES.find((activity) => activity === value) ?? "overall";
}
