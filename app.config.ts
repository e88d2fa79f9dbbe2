import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Lake Day",
  slug: "lake-day",
  version: "1.0.0",
  scheme: "lakeday",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.lakeday" },
  android: { package: "app.lakeday" },
  plugins: ["expo-router"],
};

export default config;
