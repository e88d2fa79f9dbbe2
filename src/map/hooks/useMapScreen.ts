import { useSafeAreaInsets } from "react-native-safe-area-context";
import { buildDepthLabelMarker, buildDepthPointMarker } from "@/depth/components/depthMarkers";
import { findLakeCell, type Coordinate } from "@/depth/grid";
import { loadDepthGrid } from "@/depth/loaders";
import { DETAIL_ZOOM, MAX_ZOOM, MIN_ZOOM } from "@/map/camera";
import { selectDepthLabels } from "@/map/depthLabels";
import { LAND_HINT } from "@/map/depthText";
import { useDepthLayer } from "@/map/hooks/useDepthLayer";
import { useMapCamera } from "@/map/hooks/useMapCamera";
import { useMapSheets } from "@/map/hooks/useMapSheets";
import { usePlaceMarkers } from "@/map/hooks/usePlaceMarkers";
import { usePlaceSearch } from "@/map/hooks/usePlaceSearch";
import { useUserLocation } from "@/map/hooks/useUserLocation";
import type { LayerSettings } from "@/map/layerSettings";
import type { PlaceCluster } from "@/map/placeGroups";
import { usePlaces } from "@/places/hooks/usePlaces";
import type { LakeMapProps } from "@/services/map/types";
import { SYMBOLS } from "@/ui/symbols";
import { useToast } from "@/ui/Toast";

// The padding ignores sheets, because changing it makes the native camera jump.
const SEARCH_CONTROLS_HEIGHT = 112;
const LEGEND_HEIGHT = 96;

/** Connects the map's layers, camera, search and sheets. */
export function useMapScreen(settings: LayerSettings) {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { top: top + SEARCH_CONTROLS_HEIGHT, bottom: bottom + LEGEND_HEIGHT };
  const places = usePlaces();
  const search = usePlaceSearch(places);
  const sheets = useMapSheets(places);
  const { selection, openSheet } = sheets;
  const mapCamera = useMapCamera(places, padding, selection);
  const { camera, viewport, showCoordinate } = mapCamera;
  const depthLayer = useDepthLayer(settings);
  const { toast, showToast } = useToast();
  const location = useUserLocation({
    showUser: (coordinate) => showCoordinate(coordinate, DETAIL_ZOOM),
    showLake: mapCamera.showLake,
    showToast,
  });

  function handleClusterPress({ coordinate, primaryPlace, expansionZoom }: PlaceCluster) {
    search.closeList();
    if (expansionZoom === null) openSheet("place", { id: primaryPlace.id });
    else showCoordinate(coordinate, Math.max(expansionZoom, DETAIL_ZOOM));
  }

  function handleMapPress({ latitude, longitude }: Coordinate) {
    if (search.isListOpen) {
      search.closeList();
    } else if (findLakeCell(loadDepthGrid(), { latitude, longitude })) {
      openSheet("depth", { latitude: String(latitude), longitude: String(longitude) });
    } else {
      sheets.closeSheet();
      showToast({ message: LAND_HINT, symbol: SYMBOLS.waves });
    }
  }

  const placeMarkers = usePlaceMarkers({
    places: search.results,
    selectedPlace: selection?.place,
    isVisible: settings.pins,
    zoomLevel: Math.round(camera.zoom),
    onPressCluster: handleClusterPress,
    onPressSelected: showCoordinate,
  });
  const labelAnchors = depthLayer.contours?.labels ?? [];
  const depthLabels = selectDepthLabels(labelAnchors, depthLayer.levelFt, camera, viewport);
  const markers = [...placeMarkers, ...depthLabels.map(buildDepthLabelMarker)];
  if (selection && !selection.place) markers.push(buildDepthPointMarker(selection.coordinate));

  const mapProps: LakeMapProps = {
    targetCamera: mapCamera.targetCamera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    padding,
    mapStyle: settings.style,
    overlay: depthLayer.overlay,
    markers,
    userLocation: location.coordinate,
    onPress: handleMapPress,
    onCameraChange: mapCamera.onCameraChange,
  };
  return { mapProps, onLayout: mapCamera.onLayout, search, sheets, depthLayer, location, toast };
}
