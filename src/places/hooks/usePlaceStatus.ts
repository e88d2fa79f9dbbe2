import type { Place } from "@/api/generated";
import { useConditions } from "@/conditions/hooks/useConditions";
import { getPlaceStatus, type PlaceStatus } from "@/places/status";
import { useNow } from "@/time/useNow";

export function usePlaceStatus(place: Place): PlaceStatus {
  return getPlaceStatus(place, useConditions().data?.levelFt ?? null, useNow());
}
