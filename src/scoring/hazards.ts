import type { LevelStatus, WeatherAlert } from "@/api/generated";

/** The NWS warnings that zero every score, each with a short name for the danger. */
const WARNING_DANGERS = new Map([
  ["Tornado Warning", "Tornado warning"],
  ["Extreme Wind Warning", "Extreme wind"],
  ["Hurricane Warning", "Hurricane warning"],
  ["Severe Thunderstorm Warning", "Severe storms"],
  ["Flash Flood Warning", "Flash flooding"],
  ["Tropical Storm Warning", "Tropical storm warning"],
  ["High Wind Warning", "High wind"],
  ["Blizzard Warning", "Blizzard warning"],
  ["Ice Storm Warning", "Ice storm warning"],
  ["Winter Storm Warning", "Winter storm warning"],
]);

const WATCH_DANGERS = new Map([
  ["Tornado Watch", "Tornado watch"],
  ["Severe Thunderstorm Watch", "Severe storm watch"],
]);

/** A red hazard. Nothing is recommended while one applies. */
export type Hazard =
  | { kind: "warning" | "watch"; alert: WeatherAlert; danger: string }
  | { kind: "observedThunder" | "likelyThunder" | "flood" | "freezing" };

type HazardInputs = {
  alertsInEffect: WeatherAlert[];
  isThunderObserved: boolean;
  thunderPct: number | null;
  levelStatus: LevelStatus | null;
  tempF: number | null;
};

function listAlertHazards(kind: "warning" | "watch", alerts: WeatherAlert[]): Hazard[] {
  if (alerts.length === 0) return [];
  return [...(kind === "warning" ? WARNING_DANGERS : WATCH_DANGERS)].flatMap(([event, danger]) =>
    alerts.filter((alert) => alert.event === event).map((alert) => ({ kind, alert, danger })),
  );
}

/** Lists the red hazards, most severe first. */
export function listHazards(inputs: HazardInputs): Hazard[] {
  const { alertsInEffect, isThunderObserved, thunderPct, levelStatus, tempF } = inputs;
  const hazards = [
    ...listAlertHazards("warning", alertsInEffect),
    ...listAlertHazards("watch", alertsInEffect),
  ];
  if (isThunderObserved) hazards.push({ kind: "observedThunder" });
  else if (thunderPct !== null && thunderPct >= 50) hazards.push({ kind: "likelyThunder" });
  if (levelStatus === "flood") hazards.push({ kind: "flood" });
  if (tempF !== null && tempF <= 32) hazards.push({ kind: "freezing" });
  return hazards;
}
