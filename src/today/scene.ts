import { classifySky } from "@/conditions/sky";
import type { Hazard } from "@/scoring/hazards";
import { isNightAt, isTwilightAt } from "@/time/daylight";

const DAY = {
  skyTop: "#0B559C",
  skyBottom: "#2672B4",
  horizon: "#9FD3EE",
  hills: "#6FA2B5",
  bluff: "#E3D8BC",
  trees: "#2E6B5F",
  water: "#3D9BCB",
  hasSun: true,
  hasStars: false,
};

const OVERCAST: Scene = {
  skyTop: "#1E2833",
  skyBottom: "#3D4C5A",
  horizon: "#8696A0",
  hills: "#586B76",
  bluff: "#A9A596",
  trees: "#2B443F",
  water: "#4F6877",
  hasSun: false,
  hasStars: false,
};

const NIGHT: Scene = {
  skyTop: "#060F26",
  skyBottom: "#1B2C5A",
  horizon: "#3A4F86",
  hills: "#25335E",
  bluff: "#424B70",
  trees: "#0F1B36",
  water: "#1A2F57",
  hasSun: false,
  hasStars: true,
};

const TWILIGHT: Scene = { ...NIGHT, horizon: "#B0707A" };

export type Scene = typeof DAY;

/** The scene follows the sun and the weather, not the system's color scheme. */
export function selectScene(nowMs: number, sky: string | null, hazards: Hazard[]): Scene {
  const isStormy = hazards.some(({ kind }) => kind !== "flood" && kind !== "freezing");
  const isOvercast = isStormy || !["clear", "partlyCloudy"].includes(classifySky(sky ?? ""));
  if (!isNightAt(nowMs)) return isOvercast ? OVERCAST : DAY;
  if (isOvercast) return { ...NIGHT, hasStars: false };
  return isTwilightAt(nowMs) ? TWILIGHT : NIGHT;
}
