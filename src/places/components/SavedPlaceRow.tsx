import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { Place } from "@/api/generated";
import { PlaceIcon } from "@/places/components/PlaceIcon";
import { PlaceStatusLabel } from "@/places/components/PlaceStatusLabel";
import { usePlaceStatus } from "@/places/hooks/usePlaceStatus";
import { describePlaceType } from "@/places/placeTypes";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export function SavedPlaceRow({ place, onRemove }: { place: Place; onRemove: () => void }) {
  const status = usePlaceStatus(place);
  return (
    <Row>
      <Touchable
        accessibilityHint="Shows it on the map"
        onPress={() => router.navigate({ pathname: "/map", params: { placeId: place.id } })}
        style={styles.link}
      >
        <Row gap="md">
          <PlaceIcon type={place.type} size={40} />
          <View style={styles.text}>
            <Text variant="headline">{place.name}</Text>
            <Text color="textSecondary">{describePlaceType(place)}</Text>
            {status.kind !== "unknown" && <PlaceStatusLabel status={status} isCompact />}
          </View>
        </Row>
      </Touchable>
      <Touchable aria-label={`Remove ${place.name}`} onPress={onRemove}>
        <IconCircle symbol={{ ios: "trash", android: "delete" }} background="screenBackground" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 1 },
});
