import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { SavedPlaceRow } from "@/places/components/SavedPlaceRow";
import { useSavedPlaces } from "@/places/hooks/useSavedPlaces";
import { unsavePlace } from "@/places/savedPlaces";
import { Card } from "@/ui/Card";
import { CautionNote } from "@/ui/CautionNote";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/ListCard";
import { Screen } from "@/ui/Screen";

export function SavedPlacesScreen() {
  const { savedPlaces, isLoaded } = useSavedPlaces();
  const removal = useMutation({ mutationFn: unsavePlace });
  return (
    <Screen hasNavigationBar title="Saved places" subtitle="Your ramps, marinas and parks">
      {removal.isError && <CautionNote text="Couldn’t remove that place. Try again." />}
      {savedPlaces.length > 0 && (
        <ListCard>
          {savedPlaces.map((place) => (
            <SavedPlaceRow key={place.id} place={place} onRemove={() => removal.mutate(place.id)} />
          ))}
        </ListCard>
      )}
      {isLoaded && savedPlaces.length === 0 && (
        <Card>
          <EmptyState
            symbol={{ ios: "bookmark.fill", android: "bookmark" }}
            title="No saved places yet"
            message="Tap a ramp, marina or park on the map, then Save to keep it here."
            action={{ label: "Open the map", onPress: () => router.navigate("/map") }}
          />
        </Card>
      )}
    </Screen>
  );
}
