import { useServices } from "@/services/context";
import type { Tab } from "@/services/types";
import { SYMBOLS } from "@/ui/symbols";

const TABS: Tab[] = [
  { routeName: "(today)", title: "Today", symbol: SYMBOLS.sun },
  { routeName: "map", title: "Map", symbol: { ios: "map.fill", android: "map" } },
  { routeName: "dam", title: "Dam", symbol: SYMBOLS.level },
  {
    routeName: "history",
    title: "History",
    symbol: { ios: "chart.xyaxis.line", android: "monitoring" },
  },
  { routeName: "more", title: "More", symbol: { ios: "ellipsis.circle.fill", android: "pending" } },
];

export default function TabsLayout() {
  const { TabNavigator } = useServices();
  return <TabNavigator tabs={TABS} />;
}
