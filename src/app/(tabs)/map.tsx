import { Screen } from "@/ui/Screen";

export default function MapRoute() {
  return <Screen title="Map">{null}</Screen>;
}
