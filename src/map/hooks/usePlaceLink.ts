import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

/** Opens the Place sheet for a link to /map?placeId=<id>. */
export function usePlaceLink(): void {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (!placeId) return;
      // The tab keeps its params, so a stale placeId would reopen the sheet after Close.
      router.setParams({ placeId: undefined });
      router.navigate({ pathname: "/place", params: { id: placeId } });
    }, [placeId]),
  );
}
