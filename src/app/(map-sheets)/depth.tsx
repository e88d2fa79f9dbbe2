import { useLocalSearchParams } from "expo-router";
import { DepthSheet } from "@/depth/components/DepthSheet";
import { parseCoordinateParams } from "@/map/routeParams";

export default function DepthRoute() {
  return <DepthSheet coordinate={parseCoordinateParams(useLocalSearchParams())} />;
}
