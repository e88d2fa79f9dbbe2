import { MapScreen } from "@/map/components/MapScreen";
import { LazyTab } from "@/navigation/LazyTab";

export default function MapRoute() {
  return (
    <LazyTab>
      <MapScreen />
    </LazyTab>
  );
}
