import { TabStack } from "@/navigation/TabStack";

export const unstable_settings = { anchor: "index" };

export default function TodayLayout() {
  return <TabStack title="Today" />;
}
