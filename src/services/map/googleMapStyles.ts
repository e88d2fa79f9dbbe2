import type { MapStyleElement } from "react-native-maps";

type Palette = Record<"land" | "park" | "water" | "road" | "label", string>;

function createMapStyle({ land, park, water, road, label }: Palette): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
    // Google's own pins would duplicate the app's and consume presses.
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: "#EEF0E6",
  park: "#DFE9D3",
  water: "#BFE3F2",
  road: "#FFFFFF",
  label: "#526675",
});

export const DARK_MAP_STYLE = createMapStyle({
  land: "#0A1116",
  park: "#0D1C19",
  water: "#12344D",
  road: "#26333B",
  label: "#9DB2C0",
});
