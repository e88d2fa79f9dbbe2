import { StyleSheet, TextInput } from "react-native";
import type { PlaceSearch } from "@/map/hooks/usePlaceSearch";
import { GlassSurface } from "@/ui/GlassSurface";
import { Icon } from "@/ui/Icon";
import { SYMBOLS } from "@/ui/symbols";
import { SPACING, TYPOGRAPHY, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const FIELD_HEIGHT = 48;
const MAX_QUERY_LENGTH = 80;
const LABEL = "Search ramps, marinas, parks";

export function SearchField({ search, onFocus }: { search: PlaceSearch; onFocus: () => void }) {
  const colors = useColors();
  return (
    <GlassSurface style={styles.field}>
      <Icon symbol={{ ios: "magnifyingglass", android: "search" }} size={22} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textSecondary}
        value={search.query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={search.setQuery}
        onFocus={onFocus}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {(search.isListOpen || search.query !== "") && (
        <Touchable
          aria-label="Clear search"
          onPress={search.clearSearch}
          style={styles.clearButton}
        >
          <Icon symbol={SYMBOLS.close} />
        </Touchable>
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.lg,
    paddingLeft: 14,
    borderRadius: FIELD_HEIGHT / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.callout.fontSize,
  },
  clearButton: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
