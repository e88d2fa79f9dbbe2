import { useLocalSearchParams } from "expo-router";
import { AlertEditSheet } from "@/alerts/components/AlertEditSheet";

export default function AlertEditRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <AlertEditSheet key={id} ruleId={id} />;
}
