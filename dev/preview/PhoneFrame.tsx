import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";

const PHONE_INSETS = { top: 50, right: 0, bottom: 20, left: 0 };

/** Supplies a phone's safe-area insets, and names the data's origin where the status bar is. */
export function PhoneFrame({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
      <View style={styles.label}>
        <Text variant="captionStrong" color="onColor">
          {process.env.EXPO_PUBLIC_SCENARIO === "live" ? "Live data" : "Sample data"}
        </Text>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: 10,
    alignSelf: "center",
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: "#000000",
  },
});
