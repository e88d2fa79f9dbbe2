import * as Location from "expo-location";
import { convertDistance, getDistance } from "geolib";
import type { Coordinate } from "@/depth/grid";
import { LAKE_BOUNDS } from "@/depth/metadata";
import { formatInteger } from "@/format";
import { LAKE } from "@/lake";
import { waitWithTimeout } from "@/time/waitWithTimeout";

const POSITION_TIMEOUT_MS = 15_000;
const MAX_NEARBY_DISTANCE_MI = 5;

export type LocationFailure = "denied" | "servicesOff";
type LocationResult = { status: "found"; coordinate: Coordinate } | { status: LocationFailure };

export async function isLocationDenied(): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED;
}

/** expo-location has no timeout of its own. */
function getPosition(): Promise<Location.LocationObject> {
  return waitWithTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    POSITION_TIMEOUT_MS,
    "position fix",
  );
}

/** Asks for permission if necessary. Rejects when the phone gets no position fix. */
export async function requestUserLocation(): Promise<LocationResult> {
  // iOS reports the permission as denied while location services are off, so they come first.
  if (!(await Location.hasServicesEnabledAsync())) return { status: "servicesOff" };
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: "denied" };
  const { latitude, longitude } = (await getPosition()).coords;
  return { status: "found", coordinate: { latitude, longitude } };
}

/** How far `coordinate` is from the lake's bounding box, or null when it is nearby. */
export function describeDistanceFromLake(coordinate: Coordinate): string | null {
  const { north, south, east, west } = LAKE_BOUNDS;
  const nearestCoordinate = {
    latitude: Math.min(north, Math.max(south, coordinate.latitude)),
    longitude: Math.min(east, Math.max(west, coordinate.longitude)),
  };
  const distanceMi = convertDistance(getDistance(coordinate, nearestCoordinate), "mi");
  if (distanceMi <= MAX_NEARBY_DISTANCE_MI) return null;
  return `You’re about ${formatInteger(distanceMi)} mi from ${LAKE.name}`;
}
