import { Screen } from "@/ui/Screen";

export default function HistoryRoute() {
  return <Screen title="History">{null}</Screen>;
}
