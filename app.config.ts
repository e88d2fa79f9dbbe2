import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";
import { z } from "zod";

// The variants have separate identifiers, so that both can be installed on one phone.
const VARIANTS = {
  development: { name: "Lake Day Dev", identifier: "app.lakeday.dev", scheme: "lakeday-dev" },
  production: { name: "Lake Day", identifier: "app.lakeday", scheme: "lakeday" },
};

const mapsKeySchema = z.string({ error: "must be a Google Maps API key" });
// Both Maps SDKs crash without a key. With an invalid key, they only omit the tiles.
const optionalMapsKeySchema = mapsKeySchema.default("unset");

const environmentSchema = z.discriminatedUnion(
  "APP_VARIANT",
  [
    z.object({
      APP_VARIANT: z.literal("development"),
      GOOGLE_MAPS_IOS_API_KEY: optionalMapsKeySchema,
      GOOGLE_MAPS_ANDROID_API_KEY: optionalMapsKeySchema,
      GOOGLE_SERVICES_FILE: z.string().optional(),
    }),
    z.object({
      APP_VARIANT: z.literal("production"),
      EXPO_PUBLIC_API_URL: z.url({
        protocol: /^https$/,
        hostname: /\.(?!local$|localhost$)[a-z]{2,}$/,
        error: ({ input }) =>
          `must be an https:// URL with a public domain name, received ${JSON.stringify(input)}`,
      }),
      GOOGLE_MAPS_IOS_API_KEY: mapsKeySchema,
      GOOGLE_MAPS_ANDROID_API_KEY: mapsKeySchema,
      GOOGLE_SERVICES_FILE: z.string().optional(),
    }),
  ],
  { error: 'must be "development" or "production"' },
);

/** Validates `process.env`. A blank variable counts as unset. */
function readEnvironment() {
  const variables = Object.entries<string | undefined>(process.env)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse({
    APP_VARIANT: "development",
    ...Object.fromEntries(variables),
  });
  if (data) return data;
  const messages = new Set(error.issues.map(({ path, message }) => `${path.join(".")} ${message}`));
  throw new Error(["Invalid build environment (see docs/release.md):", ...messages].join("\n  "));
}

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [
    {
      NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeDeviceID",
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    },
  ],
  // `pod install` adds the reasons that the libraries declare.
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
      // The app's own defaults (Siri's replies) and the App Group's (the widget timeline).
      NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
    },
  ],
};

const IOS_WIDGET = {
  name: "LakeDayWidget",
  displayName: "Belton Lake",
  description: "See the lake day score, level and wind at a glance.",
  ios: {
    supportedFamilies: ["systemSmall", "systemMedium"],
    initialLayout: "./src/widgets/ios/lakeDayWidget.tsx",
  },
};

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  updatePeriodMillis: 30 * 60_000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    "./node_modules/@expo-google-fonts/material-symbols/500Medium_Filled/MaterialSymbols_500Medium_Filled.ttf",
  ],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: "LakeDaySmall",
      label: "Lake score",
      description: "Belton Lake’s score and level.",
      previewImage: "./assets/widgets/small.png",
      minWidth: "110dp",
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: "LakeDayMedium",
      label: "Lake conditions",
      description: "Belton Lake’s score, level, wind and best activity.",
      previewImage: "./assets/widgets/medium.png",
      minWidth: "250dp",
      targetCellWidth: 4,
    },
  ],
};

export default function createAppConfig(): ExpoConfig {
  const environment = readEnvironment();
  const variant = environment.APP_VARIANT;
  const isDevelopment = variant === "development";
  const { name, identifier, scheme } = VARIANTS[variant];

  return {
    name,
    slug: "lake-day",
    version: "1.0.0",
    scheme,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `./assets/icons/app-${variant}.png`,
    ios: {
      bundleIdentifier: identifier,
      buildNumber: "1",
      // The widget's background and margins need containerBackground, which iOS 17 introduced.
      deploymentTarget: "17.0",
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopment } },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: identifier,
      versionCode: 1,
      // A restored backup would give two phones the same anonymous ID.
      allowBackup: false,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `./assets/icons/adaptive-foreground-${variant}.png`,
        backgroundImage: "./assets/icons/adaptive-background.png",
        monochromeImage: "./assets/icons/adaptive-monochrome.png",
      },
    },
    experiments: { inlineModules: { watchedDirectories: ["app-intents"] } },
    plugins: [
      "expo-router",
      "expo-system-ui",
      "expo-app-intents",
      "expo-background-task",
      ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
      [
        "expo-splash-screen",
        {
          image: "./assets/icons/splash.png",
          imageWidth: 160,
          backgroundColor: "#0B559C",
          dark: { image: "./assets/icons/splash.png", backgroundColor: "#07131D" },
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Lake Day shows where you are on the lake map. Your location never leaves your phone.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: "./assets/icons/notification.png",
          color: "#0A6FB0",
          defaultChannel: "level-alerts",
          mode: variant,
        },
      ],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
      [
        "expo-widgets",
        {
          bundleIdentifier: `${identifier}.widgets`,
          groupIdentifier: `group.${identifier}`,
          widgets: [IOS_WIDGET],
        },
      ],
      ["react-native-android-widget", ANDROID_WIDGETS],
      ["./plugins/withVoiceShortcut", { packageName: identifier, url: `${scheme}://voice` }],
      "./plugins/withBlockedPermissions",
      isDevelopment ? "./plugins/withCleartextTraffic" : "./plugins/withProductionBundling",
    ],
  };
}
