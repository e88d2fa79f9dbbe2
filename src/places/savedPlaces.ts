import { z } from "zod";
import { createPersistedStore } from "@/storage/persistedStore";

const savedPlacesSchema = z.array(z.object({ placeId: z.string(), savedAt: z.iso.datetime() }));

/** The most recently saved place is first. */
export const savedPlacesStore = createPersistedStore("saved-places", savedPlacesSchema, []);

/** Rejects when storage cannot be written. */
export async function savePlace(placeId: string): Promise<void> {
  await savedPlacesStore.update((savedPlaces) => [
    { placeId, savedAt: new Date().toISOString() },
    ...savedPlaces.filter((savedPlace) => savedPlace.placeId !== placeId),
  ]);
}

/** Rejects when storage cannot be written. */
export async function unsavePlace(placeId: string): Promise<void> {
  await savedPlacesStore.update((savedPlaces) =>
    savedPlaces.filter((savedPlace) => savedPlace.placeId !== placeId),
  );
}
