import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/ui/Card";
import { SPACING, useColors } from "@/ui/theme";

/** A centered card that fills the window when no route can be shown. */
export function FallbackScreen({ children }: PropsWithChildren) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor: useColors().screenBackground }}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Card>{children}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.lg },
});
