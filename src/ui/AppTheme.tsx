import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { DarkModeContext, useColors, useIsDarkMode } from "@/ui/theme";

/** Applies the system's color scheme to the app, its navigators and the status bar. */
export function AppTheme({ children }: PropsWithChildren) {
  return (
    <DarkModeContext value={useColorScheme() === "dark"}>
      <StatusBar style="auto" />
      <NavigationTheme>{children}</NavigationTheme>
    </DarkModeContext>
  );
}

function NavigationTheme({ children }: PropsWithChildren) {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDarkMode(),
    colors: {
      primary: colors.primary,
      background: colors.screenBackground,
      card: colors.screenBackground,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.dangerBackground,
    },
  };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
