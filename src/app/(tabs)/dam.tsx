import { DamScreen } from "@/dam/components/DamScreen";
import { LazyTab } from "@/navigation/LazyTab";

export default function DamRoute() {
  return (
    <LazyTab>
      <DamScreen />
    </LazyTab>
  );
}
