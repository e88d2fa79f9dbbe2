import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useSnapshot } from "valtio";
import type { Place } from "@/api/generated";
import type { Coordinate } from "@/depth/grid";
import { LAKE_BOUNDS } from "@/depth/metadata";
import {
  centerCameraAboveSheet,
  DETAIL_ZOOM,
  fitCameraToCoordinates,
  isVisibleAboveSheet,
} from "@/map/camera";
import type { MapSelection } from "@/map/hooks/useMapSheets";
import { getPlaceCoordinate } from "@/map/placeGroups";
import type { Viewport } from "@/map/projection";
import { sheetLayout } from "@/map/sheetLayout";
import type { MapCamera, MapPadding } from "@/services/map/types";

function getOverviewCamera(places: Place[], viewport: Viewport): MapCamera {
  const { north, south, east, west } = LAKE_BOUNDS;
  const lakeCorners = [
    { latitude: north, longitude: west },
    { latitude: south, longitude: east },
  ];
  return fitCameraToCoordinates([...lakeCorners, ...places.map(getPlaceCoordinate)], viewport);
}

/** Starts on the whole lake, follows the user's gestures and keeps `selection` above its sheet. */
export function useMapCamera(places: Place[], padding: MapPadding, selection: MapSelection | null) {
  const windowSize = useWindowDimensions();
  const [mapSize, setMapSize] = useState<{ width: number; height: number }>();
  const { width, height } = mapSize ?? windowSize;
  const viewport = { width, height, padding };
  const sheetTop = windowSize.height - useSnapshot(sheetLayout).height;

  const [targetCamera, setTargetCamera] = useState(() => getOverviewCamera(places, viewport));
  const [camera, setCamera] = useState(targetCamera);

  function moveCamera(nextCamera: MapCamera) {
    setTargetCamera(nextCamera);
    setCamera(nextCamera);
  }

  /** Centers `center` in the uncovered part of the map, without zooming out. */
  function showCoordinate(center: Coordinate, minZoom = camera.zoom) {
    const zoom = Math.max(camera.zoom, minZoom);
    moveCamera(centerCameraAboveSheet({ center, zoom }, viewport, sheetTop));
  }

  function showSelection({ coordinate, place }: MapSelection) {
    if (place) showCoordinate(coordinate, DETAIL_ZOOM);
    else if (!isVisibleAboveSheet(coordinate, camera, viewport, sheetTop))
      showCoordinate(coordinate);
  }

  // The camera moves once for each selection and sheet height, so the user can then pan away.
  const selectionKey = selection && JSON.stringify([selection.coordinate, sheetTop]);
  const [shownSelectionKey, setShownSelectionKey] = useState<string | null>(null);
  if (selectionKey !== shownSelectionKey) {
    setShownSelectionKey(selectionKey);
    if (selection) showSelection(selection);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab can report a width of 0.
    if (layout.width === 0) return;
    if (!mapSize && !selection) moveCamera(getOverviewCamera(places, { ...layout, padding }));
    setMapSize(layout);
  }

  return {
    camera,
    targetCamera,
    viewport,
    showCoordinate,
    showLake: () => moveCamera(getOverviewCamera(places, viewport)),
    onCameraChange: setCamera,
    onLayout: handleLayout,
  };
}
