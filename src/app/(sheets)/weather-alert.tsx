import { useLocalSearchParams } from "expo-router";
import { WeatherAlertSheet } from "@/conditions/components/WeatherAlertSheet";

export default function WeatherAlertRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <WeatherAlertSheet alertId={id} />;
}
