import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DepthLegend } from "@/depth/components/DepthLegend";
import { CornerControls } from "@/map/components/CornerControls";
import { SearchField } from "@/map/components/SearchField";
import { SearchResults } from "@/map/components/SearchResults";
import { TypeFilterChips } from "@/map/components/TypeFilterChips";
import { useMapScreen } from "@/map/hooks/useMapScreen";
import { usePlaceLink } from "@/map/hooks/usePlaceLink";
import { layerSettingsStore } from "@/map/layerSettings";
import { useServices } from "@/services/context";
import { usePersistedStore } from "@/storage/persistedStore";
import { SPACING } from "@/ui/theme";
import { Toast } from "@/ui/Toast";

export function MapScreen() {
  const { LakeMap } = useServices();
  const { value, isLoaded } = usePersistedStore(layerSettingsStore);
  // Contours that the user turned off must not load before storage has been read.
  const settings = isLoaded ? value : { ...value, contours: false };
  const { mapProps, onLayout, search, sheets, depthLayer, location, toast } =
    useMapScreen(settings);
  const { top, bottom } = useSafeAreaInsets();
  const isVisible = useIsFocused() || sheets.isSheetOpen;
  usePlaceLink();

  function handleSearchFocus() {
    sheets.closeSheet();
    search.openList();
  }

  return (
    <View style={styles.screen} onLayout={onLayout}>
      {isVisible && settings.style === "satellite" && <StatusBar style="light" />}
      <LakeMap {...mapProps} />
      <View style={[styles.controls, { paddingTop: top + SPACING.sm, paddingBottom: bottom }]}>
        <SearchField search={search} onFocus={handleSearchFocus} />
        <TypeFilterChips value={search.typeFilter} onChange={search.setTypeFilter} />
        {search.isListOpen ? (
          <SearchResults
            search={search}
            onSelectPlace={({ id }) => sheets.openSheet("place", { id })}
          />
        ) : (
          <>
            {toast && <Toast {...toast} style={styles.toast} />}
            <CornerControls
              legend={<DepthLegend layer={depthLayer} />}
              location={location}
              onPressLayers={() => sheets.openSheet("layers")}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { flex: 1, pointerEvents: "box-none" },
  toast: { marginTop: SPACING.xs, marginHorizontal: SPACING.lg },
});
