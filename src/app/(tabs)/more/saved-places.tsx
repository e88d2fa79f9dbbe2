import { Stack } from "expo-router";
import { SavedPlacesScreen } from "@/places/components/SavedPlacesScreen";

export default function SavedPlacesRoute() {
  return (
    <>
      <Stack.Screen options={{ title: "Saved places" }} />
      <SavedPlacesScreen />
    </>
  );
}
