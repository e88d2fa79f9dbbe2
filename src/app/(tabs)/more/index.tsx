import { Screen } from "@/ui/Screen";

export default function MoreRoute() {
  return <Screen title="More">{null}</Screen>;
}
