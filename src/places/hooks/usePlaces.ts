import { queryOptions, useQuery } from "@tanstack/react-query";
import { getPlaces, type Place } from "@/api/generated";
import { zGetPlacesResponse } from "@/api/generated/zod.gen";
import { createQueryPersister } from "@/api/queryPersister";
import bundledPlaces from "@/assets/lake/places.json";

const placesQueryOptions = queryOptions({
  queryKey: ["places"],
  queryFn: async () => (await getPlaces()).data,
  persister: createQueryPersister(zGetPlacesResponse).persisterFn,
});

/** The last list that the server sent, or the bundled one until it has answered. */
export function usePlaces(): Place[] {
  return useQuery(placesQueryOptions).data ?? (bundledPlaces as Place[]);
}
