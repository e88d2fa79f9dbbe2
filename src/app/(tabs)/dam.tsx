import { Screen } from "@/ui/Screen";

export default function DamRoute() {
  return <Screen title="Dam">{null}</Screen>;
}
