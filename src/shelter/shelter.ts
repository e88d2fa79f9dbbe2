import type { Coordinate, DepthGrid } from "@/depth/grid";
import { LAKE } from "@/lake";
import { findNearestWetCell, measureOpenWaterMi } from "@/shelter/openWater";

const SHELTERED_FETCH_MI = 0.25;
const EXPOSED_FETCH_MI = 1;
const OFFSHORE_WATER_MI = 0.25;

export const SHELTER_RATINGS = {
  sheltered: { label: "Sheltered", tone: "good" },
  someChop: { label: "Some chop", tone: "fair" },
  exposed: { label: "Exposed", tone: "poor" },
} as const;

/** A null `levelFt` is taken as conservation pool. */
export type ShelterInputs = { grid: DepthGrid; levelFt: number | null; windDirDeg: number };

export type Shelter = {
  rating: keyof typeof SHELTER_RATINGS;
  /** The open water upwind. */
  fetchMi: number;
  /** The water looks calm here, but the wind carries a paddler out into the lake. */
  isWindOffshore: boolean;
};

function classifyFetch(fetchMi: number): Shelter["rating"] {
  if (fetchMi < SHELTERED_FETCH_MI) return "sheltered";
  return fetchMi > EXPOSED_FETCH_MI ? "exposed" : "someChop";
}

/** The shelter of the water at or near `coordinate`, or null when no water is near. */
export function computeShelter(coordinate: Coordinate, inputs: ShelterInputs): Shelter | null {
  const { grid, levelFt, windDirDeg } = inputs;
  const water = { grid, levelFt: levelFt ?? LAKE.poolFt };
  const start = findNearestWetCell(water, coordinate);
  if (!start) return null;

  const fetchMi = measureOpenWaterMi(water, start, windDirDeg);
  const rating = classifyFetch(fetchMi);
  const isWindOffshore =
    rating === "sheltered" &&
    measureOpenWaterMi(water, start, windDirDeg + 180) > OFFSHORE_WATER_MI;
  return { rating, fetchMi, isWindOffshore };
}

/** "1.9 mi of open water" */
export function describeFetch({ rating, fetchMi }: Shelter): string {
  return rating === "sheltered" ? "little open water" : `${fetchMi.toFixed(1)} mi of open water`;
}

/** `location` is a phrase such as "here". */
export function describeOffshoreCaution(location: string): string {
  return `Paddlers: the wind blows away from shore ${location}. Getting back is harder.`;
}
