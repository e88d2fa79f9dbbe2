import type { Place } from "@/api/generated";
import { getAmenityLabel } from "@/places/amenities";
import { getPlaceStatus } from "@/places/status";
import {
  computeShelter,
  describeFetch,
  describeOffshoreCaution,
  SHELTER_RATINGS,
  type Shelter,
  type ShelterInputs,
} from "@/shelter/shelter";

const LAUNCH_COUNT = 3;
const MULTI_LANE_AMENITY = "multi_lane";

export type Launch = { place: Place; shelter: Shelter; isSaved: boolean; isMultiLane: boolean };

type LaunchInputs = ShelterInputs & { savedPlaces: Place[]; nowMs: number };

function isRecommendableRamp(place: Place, { levelFt, nowMs }: LaunchInputs): boolean {
  if (place.type !== "ramp" || place.access !== "public" || !place.isConfirmed) return false;
  const { kind } = getPlaceStatus(place, levelFt, nowMs);
  return kind === "open" || kind === "unknown";
}

function compareLaunches(a: Launch, b: Launch): number {
  const fetchOrder = a.shelter.fetchMi - b.shelter.fetchMi;
  if (a.shelter.rating !== "sheltered" || b.shelter.rating !== "sheltered") return fetchOrder;
  return (
    Number(b.isSaved) - Number(a.isSaved) ||
    Number(b.isMultiLane) - Number(a.isMultiLane) ||
    fetchOrder
  );
}

function isFirstInPark({ place }: Launch, index: number, launches: Launch[]): boolean {
  const { parkId } = place;
  return parkId === null || launches.findIndex((other) => other.place.parkId === parkId) === index;
}

/** The three public ramps most sheltered from the wind, at most one per park. */
export function selectLaunches(places: Place[], inputs: LaunchInputs): Launch[] {
  const closedIds = places.filter(({ status }) => status?.value === "closed").map(({ id }) => id);
  return places
    .filter((place) => isRecommendableRamp(place, inputs))
    .filter(({ parkId }) => parkId === null || !closedIds.includes(parkId))
    .flatMap((place) => {
      const shelter = computeShelter({ latitude: place.lat, longitude: place.lon }, inputs);
      const isSaved = inputs.savedPlaces.some(({ id }) => id === place.id);
      const isMultiLane = place.amenities.includes(MULTI_LANE_AMENITY);
      return shelter ? { place, shelter, isSaved, isMultiLane } : [];
    })
    .sort(compareLaunches)
    .filter(isFirstInPark)
    .slice(0, LAUNCH_COUNT);
}

/** "Sheltered · Multi-lane · Saved" or "Some chop · 0.4 mi of open water" */
export function describeLaunch({ shelter, isSaved, isMultiLane }: Launch): string {
  const details = [
    SHELTER_RATINGS[shelter.rating].label,
    shelter.rating !== "sheltered" && describeFetch(shelter),
    isMultiLane && getAmenityLabel(MULTI_LANE_AMENITY),
    isSaved && "Saved",
  ];
  return details.filter(Boolean).join(" · ");
}

/** The paddlers' caution for those of `launches` where the wind is offshore, if there are any. */
export function getLaunchCaution(launches: Launch[]): string | null {
  const names = launches.flatMap(({ place, shelter }) =>
    shelter.isWindOffshore ? place.name : [],
  );
  if (names.length === 0) return null;
  return describeOffshoreCaution(
    names.length === LAUNCH_COUNT ? "at all three" : `at ${names.join(" and ")}`,
  );
}
