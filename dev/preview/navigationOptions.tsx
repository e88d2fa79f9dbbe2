import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { Services } from "@/services/types";
import { IconCircle } from "@/ui/IconCircle";
import { RADIUS, SHADOWS, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const BACKDROP_SHADOW = "0 0 0 2000px rgba(0, 0, 0, 0.45)";

export const previewHeaderOptions: Services["headerOptions"] = {
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: "Inter", fontSize: 17, fontWeight: "600" },
  headerLeft: () => (
    <Touchable aria-label="Back" onPress={() => router.back()} style={styles.backButton}>
      <IconCircle
        symbol={{ ios: "chevron.left", android: "arrow_back_ios_new" }}
        color="textPrimary"
        background="cardBackground"
      />
    </Touchable>
  ),
};

/** The stack makes the screen under a sheet inert. This ref callback reverses that. */
function enableUnderlyingScreen(marker: HTMLElement | null) {
  const sheetScreen = marker?.closest("[inert] + div");
  sheetScreen?.previousElementSibling?.removeAttribute("inert");
}

/** A browser shows a formSheet as a full page, so the preview positions a transparent modal. */
export const getPreviewSheetOptions: Services["getSheetOptions"] = (colors, isModal) => ({
  presentation: "transparentModal",
  // The header is an empty element by which preview.css finds the sheet.
  headerShown: true,
  header: () =>
    isModal ? (
      <div data-sheet="modal" />
    ) : (
      <div data-sheet="non-modal" ref={enableUnderlyingScreen} />
    ),
  contentStyle: [
    styles.sheet,
    {
      backgroundColor: colors.cardBackground,
      boxShadow: isModal ? BACKDROP_SHADOW : SHADOWS.floating,
    },
  ],
});

const styles = StyleSheet.create({
  backButton: { marginLeft: SPACING.lg, borderRadius: RADIUS.pill, boxShadow: SHADOWS.card },
  sheet: {
    position: "absolute",
    left: 8,
    right: 8,
    bottom: 8,
    borderRadius: 34,
    overflow: "hidden",
  },
});
