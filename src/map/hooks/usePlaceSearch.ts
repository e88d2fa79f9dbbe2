import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import type { Place, PlaceType } from "@/api/generated";
import { searchPlaces } from "@/places/search";

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;

/** The search text and the type filter, which apply to both the result list and the pins. */
export function usePlaceSearch(places: Place[]) {
  const [query, setQuery] = useState("");
  const [typeFilter, setTypeFilter] = useState<PlaceType | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  const results = useMemo(
    () =>
      searchPlaces(places, query).filter(({ type }) => typeFilter === null || type === typeFilter),
    [places, query, typeFilter],
  );

  const closeList = useCallback(() => {
    setIsListOpen(false);
    Keyboard.dismiss();
  }, []);

  // Leaving the tab closes the list, which would otherwise cover a place opened by a link.
  useFocusEffect(useCallback(() => () => setIsListOpen(false), []));

  useEffect(() => {
    if (!isListOpen || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeList();
      return true;
    });
    return () => subscription.remove();
  }, [isListOpen, closeList]);

  function clearSearch() {
    setQuery("");
    closeList();
  }

  return {
    query,
    typeFilter,
    results,
    isListOpen,
    setQuery,
    setTypeFilter,
    openList: () => setIsListOpen(true),
    closeList,
    clearSearch,
  };
}
