import { useMutation } from "@tanstack/react-query";
import { impactAsync } from "expo-haptics";
import { StyleSheet } from "react-native";
import type { Place } from "@/api/generated";
import { openDirections } from "@/map/directions";
import { useSavedPlaces } from "@/places/hooks/useSavedPlaces";
import { savePlace, unsavePlace } from "@/places/savedPlaces";
import { Button } from "@/ui/Button";
import { CautionNote } from "@/ui/CautionNote";
import { Row } from "@/ui/Row";
import type { SymbolName } from "@/ui/symbols";
import { SPACING } from "@/ui/theme";

const SAVE_SYMBOL: SymbolName = { ios: "bookmark", android: "bookmark" };
const SAVED_SYMBOL: SymbolName = { ios: "bookmark.fill", android: "bookmark_added" };

export function PlaceActions({ place }: { place: Place }) {
  const isSaved = useSavedPlaces().savedPlaces.some(({ id }) => id === place.id);
  const directions = useMutation({ mutationFn: openDirections });
  const saveToggle = useMutation({
    mutationFn: isSaved ? unsavePlace : savePlace,
    onSuccess: () => void impactAsync(),
  });
  return (
    <>
      <Row wrap style={styles.buttons}>
        <Button
          label="Directions"
          symbol={{ ios: "arrow.triangle.turn.up.right.diamond.fill", android: "directions" }}
          onPress={() => directions.mutate(place)}
          style={styles.button}
        />
        <Button
          label={isSaved ? "Saved" : "Save"}
          symbol={isSaved ? SAVED_SYMBOL : SAVE_SYMBOL}
          variant="secondary"
          onPress={() => saveToggle.mutate(place.id)}
          style={styles.button}
        />
      </Row>
      {directions.isError && (
        <CautionNote
          text={`Couldn’t open a maps app. This place is at ${place.lat}, ${place.lon}.`}
        />
      )}
      {saveToggle.isError && <CautionNote text="Couldn’t update your saved places. Try again." />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { rowGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});
