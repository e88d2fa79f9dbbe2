import { useMemo } from "react";
import type { Place } from "@/api/generated";
import type { Coordinate } from "@/depth/grid";
import { PlacePin } from "@/map/components/PlacePin";
import { MARKER_Z_INDEX } from "@/map/markerStyle";
import {
  clusterPlaces,
  getPlaceCoordinate,
  isSameSite,
  type PlaceCluster,
} from "@/map/placeGroups";
import type { MapMarker } from "@/services/map/types";

type Options = {
  places: Place[];
  selectedPlace: Place | undefined;
  /** The selected place has a pin even when the others are hidden. */
  isVisible: boolean;
  zoomLevel: number;
  onPressCluster: (cluster: PlaceCluster) => void;
  onPressSelected: (coordinate: Coordinate) => void;
};

export function usePlaceMarkers(options: Options): MapMarker[] {
  const { places, selectedPlace, isVisible, zoomLevel, onPressCluster, onPressSelected } = options;
  const clusters = useMemo(() => {
    if (!isVisible) return [];
    // The selected pin would cover the others at its site, which its sheet lists.
    const otherPlaces = places.filter(
      (place) => !selectedPlace || !isSameSite(place, selectedPlace),
    );
    return clusterPlaces(otherPlaces, zoomLevel);
  }, [places, selectedPlace, isVisible, zoomLevel]);

  const markers = clusters.map((cluster): MapMarker => {
    const { coordinate, placeCount } = cluster;
    const { id, name, type } = cluster.primaryPlace;
    return {
      id: `${type}:${id}:${placeCount}`,
      coordinate,
      zIndex: MARKER_Z_INDEX.place,
      view: <PlacePin type={type} placeCount={placeCount} />,
      action: {
        label: placeCount > 1 ? `${name} and ${placeCount - 1} more` : name,
        onPress: () => onPressCluster(cluster),
      },
    };
  });
  return selectedPlace
    ? [...markers, buildSelectedMarker(selectedPlace, onPressSelected)]
    : markers;
}

function buildSelectedMarker(place: Place, onPress: Options["onPressSelected"]): MapMarker {
  const coordinate = getPlaceCoordinate(place);
  return {
    id: `${place.type}:${place.id}:selected`,
    coordinate,
    zIndex: MARKER_Z_INDEX.selection,
    view: <PlacePin type={place.type} isSelected />,
    action: { label: `${place.name}, selected`, onPress: () => onPress(coordinate) },
  };
}
