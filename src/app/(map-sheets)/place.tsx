import { useLocalSearchParams } from "expo-router";
import { PlaceSheet } from "@/places/components/PlaceSheet";

export default function PlaceRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <PlaceSheet placeId={id} />;
}
