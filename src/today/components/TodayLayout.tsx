import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SkyScene } from "@/today/components/SkyScene";
import type { Scene } from "@/today/scene";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import { useQueryClient } from "@tanstack/react-query";

/** The scroll offset at which the dial's number starts to leave the screen. */
const COMPACT_TITLE_OFFSET = 150;

type Props = { scene: Scene; compactTitle: string; hero: ReactNode; children: ReactNode };

/** Scrolls `hero` on the sky and the cards below it, under a bar that shields the status bar. */
export function TodayLayout({ scene, compactTitle, hero, children }: Props) {
  const { screenBackground, onColor } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const queryClient = useQueryClient();
  const pullToRefresh = usePullToRefresh(() => queryClient.refetchQueries({ type: "active" }));
  // This color also fills the gap that overscrolling opens at either end.
  const backgroundColor = isScrolled ? screenBackground : scene.skyTop;

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {isFocused && !isScrolled && <StatusBar style="light" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > COMPACT_TITLE_OFFSET)
        }
        contentContainerStyle={[styles.content, { backgroundColor: screenBackground }]}
        refreshControl={
          <RefreshControl {...pullToRefresh} tintColor={onColor} progressViewOffset={insets.top} />
        }
      >
        <SkyScene scene={scene}>{hero}</SkyScene>
        <View style={[styles.cards, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </View>
      </ScrollView>
      <View style={[styles.topBar, { paddingTop: insets.top, backgroundColor }]}>
        {isScrolled && (
          <Text
            variant="headline"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.compactTitle}
          >
            {compactTitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  cards: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  topBar: { position: "absolute", top: 0, left: 0, right: 0 },
  compactTitle: { padding: 10 },
});
