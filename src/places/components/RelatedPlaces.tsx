import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { Place } from "@/api/generated";
import { listRelatedPlaces } from "@/map/placeGroups";
import { PlaceIcon } from "@/places/components/PlaceIcon";
import { usePlaces } from "@/places/hooks/usePlaces";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Links that switch the Place sheet to the other places at the same site. */
export function RelatedPlaces({ place }: { place: Place }) {
  const relatedPlaces = listRelatedPlaces(place, usePlaces());
  if (relatedPlaces.length === 0) return null;
  return (
    <View style={styles.list}>
      {relatedPlaces.map(({ id, name, type }) => (
        <Touchable key={id} onPress={() => router.setParams({ id })}>
          <Row gap="md" style={styles.row}>
            <PlaceIcon type={type} size={26} />
            <Text style={styles.name}>Also here: {name}</Text>
            <Icon symbol={SYMBOLS.chevronRight} size={16} />
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.sm },
  row: { minHeight: MIN_TARGET_SIZE },
  name: { flex: 1 },
});
