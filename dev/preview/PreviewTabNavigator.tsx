import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { Tab } from "@/services/types";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADIUS, SHADOWS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const TAB_BAR_HEIGHT = 62;

/** JavaScript tabs that resemble the floating tab bar of iOS. */
export function PreviewTabNavigator({ tabs }: { tabs: Tab[] }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabBarInset>
          {children}
          {route.name !== "map" && <ScrollEdgeFade />}
        </TabBarInset>
      )}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}

/** As on iOS, a tab's bottom inset includes the tab bar. */
function TabBarInset({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: insets.bottom + TAB_BAR_HEIGHT }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** As on iOS, scrolling content fades out behind the tab bar. */
function ScrollEdgeFade() {
  const { screenBackground } = useColors();
  const { bottom } = useSafeAreaInsets();
  const backgroundImage = `linear-gradient(transparent, ${screenBackground} 65%)`;
  return <View style={[styles.fade, { height: bottom + SPACING.sm, backgroundImage }]} />;
}

function TabBar({ tabs, state, navigateToTab, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const { cardBackground, border, primaryBackground } = useColors();
  const barStyle = { bottom: insets.bottom, backgroundColor: cardBackground, borderColor: border };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {tabs.map(({ routeName, title, symbol }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => route && navigateToTab(route.key)}
            style={[styles.tab, isSelected && { backgroundColor: primaryBackground }]}
          >
            <Icon symbol={symbol} size={24} color={color} />
            <Text variant="captionStrong" color={color} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  title: { fontSize: 11, lineHeight: 15 },
});
