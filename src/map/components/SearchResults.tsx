import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import type { Place } from "@/api/generated";
import type { PlaceSearch } from "@/map/hooks/usePlaceSearch";
import { PlaceIcon } from "@/places/components/PlaceIcon";
import { describePlaceType, PLACE_TYPE_STYLES } from "@/places/placeTypes";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { SHADOWS, SPACING } from "@/ui/theme";

/** The list ends near the top of the keyboard. Dragging it dismisses the keyboard. */
const MAX_HEIGHT_FRACTION = 0.4;

type Props = { search: PlaceSearch; onSelectPlace: (place: Place) => void };

export function SearchResults({ search, onSelectPlace }: Props) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { results, typeFilter } = search;
  const typeLabel = typeFilter ? PLACE_TYPE_STYLES[typeFilter].pluralLabel.toLowerCase() : "places";

  function selectPlace(place: Place) {
    search.clearSearch();
    onSelectPlace(place);
  }

  function showAllPlaces() {
    search.setQuery("");
    search.setTypeFilter(null);
  }

  return (
    <Card style={styles.card}>
      <FlatList
        testID="search-results"
        data={results}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={results.length > 0 && { maxHeight }}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: place }) => (
          <ListRow
            title={place.name}
            subtitle={describePlaceType(place)}
            leading={<PlaceIcon type={place.type} />}
            onPress={() => selectPlace(place)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            symbol={{ ios: "mappin.slash", android: "search_off" }}
            title={`No ${typeLabel} match`}
            message="Try a name, or an amenity such as fuel or camping."
            action={{ label: "Show all places", variant: "secondary", onPress: showAllPlaces }}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: SPACING.lg, padding: 0, boxShadow: SHADOWS.floating },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
