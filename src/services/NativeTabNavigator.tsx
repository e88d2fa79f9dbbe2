import { NativeTabs } from "expo-router/native-tabs";
import { Platform } from "react-native";
import type { Tab } from "@/services/types";
import { useColors } from "@/ui/theme";

export function NativeTabNavigator({ tabs }: { tabs: Tab[] }) {
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.primary}
      backgroundColor={Platform.select({ android: colors.cardBackground })}
      indicatorColor={colors.primaryBackground}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, title, symbol }) => (
        <NativeTabs.Trigger
          key={routeName}
          name={routeName}
          // On iOS, screens extend under the bars and apply the safe-area insets themselves.
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Icon sf={symbol.ios} md={symbol.android} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
