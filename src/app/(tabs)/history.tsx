import { HistoryScreen } from "@/history/components/HistoryScreen";
import { LazyTab } from "@/navigation/LazyTab";

export default function HistoryRoute() {
  return (
    <LazyTab>
      <HistoryScreen />
    </LazyTab>
  );
}
