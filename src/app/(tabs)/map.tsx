import { useIsFocused } from "expo-router";
import { useState } from "react";
import { MapScreen } from "@/map/components/MapScreen";

export default function MapRoute() {
  // NativeTabs mounts every tab at launch. The map and the lake assets wait for the first visit.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? <MapScreen /> : null;
}
