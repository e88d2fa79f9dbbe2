import { router, useGlobalSearchParams, useSegments } from "expo-router";
import type { Place } from "@/api/generated";
import type { Coordinate } from "@/depth/grid";
import { getPlaceCoordinate } from "@/map/placeGroups";
import { parseCoordinateParams } from "@/map/routeParams";

/** A place, or a point on the water. */
export type MapSelection = { coordinate: Coordinate; place?: Place };

/** The map's selection, which is the route of the open sheet, and the actions that change it. */
export function useMapSheets(places: Place[]) {
  const [groupName, routeName]: string[] = useSegments();
  const sheetName = groupName === "(map-sheets)" ? routeName : undefined;
  const sheetParams = useGlobalSearchParams();

  function getSelection(): MapSelection | null {
    if (sheetName === "depth") {
      const coordinate = parseCoordinateParams(sheetParams);
      return coordinate && { coordinate };
    }
    const place = sheetName === "place" && places.find(({ id }) => id === sheetParams.id);
    return place ? { coordinate: getPlaceCoordinate(place), place } : null;
  }

  // At most one sheet is on the stack, so Close and Back always return to the map.
  function openSheet(name: "place" | "depth" | "layers", params: Record<string, string> = {}) {
    const href = { pathname: `/${name}`, params };
    if (name === sheetName) router.setParams(params);
    else if (sheetName) router.replace(href);
    else router.navigate(href);
  }

  function closeSheet() {
    if (sheetName) router.back();
  }

  return { isSheetOpen: sheetName !== undefined, selection: getSelection(), openSheet, closeSheet };
}
