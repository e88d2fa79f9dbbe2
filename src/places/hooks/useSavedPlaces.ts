import { useMemo } from "react";
import type { Place } from "@/api/generated";
import { usePlaces } from "@/places/hooks/usePlaces";
import { savedPlacesStore } from "@/places/savedPlaces";
import { usePersistedStore } from "@/storage/persistedStore";

/**
 * The saved places, most recent first. One that the server has removed is omitted but stays in
 * storage, so it reappears if the server restores it.
 */
export function useSavedPlaces(): { savedPlaces: Place[]; isLoaded: boolean } {
  const places = usePlaces();
  const { value, isLoaded } = usePersistedStore(savedPlacesStore);
  const savedPlaces = useMemo(
    () => value.flatMap(({ placeId }) => places.find(({ id }) => id === placeId) ?? []),
    [value, places],
  );
  return { savedPlaces, isLoaded };
}
