import { checkAndroidProject } from "./nativeProjects/checkAndroidProject";
import { checkIosProject } from "./nativeProjects/checkIosProject";
import { generateProjects, type Variant } from "./nativeProjects/generateProjects";

// Generates both platforms' projects for each variant, and verifies what a build would contain.
const VARIANTS: Variant[] = [
  {
    name: "Lake Day",
    identifier: "app.lakeday",
    scheme: "lakeday",
    isProduction: true,
    mapsKeys: { ios: "ios-maps-key", android: "android-maps-key" },
    environment: {
      APP_VARIANT: "production",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
      GOOGLE_MAPS_IOS_API_KEY: "ios-maps-key",
      GOOGLE_MAPS_ANDROID_API_KEY: "android-maps-key",
    },
  },
  {
    name: "Lake Day Dev",
    identifier: "app.lakeday.dev",
    scheme: "lakeday-dev",
    isProduction: false,
    mapsKeys: { ios: "unset", android: "unset" },
    environment: {},
  },
];

for (const variant of VARIANTS) {
  using directory = generateProjects(variant);
  checkIosProject(`${directory.path}/ios`, variant);
  checkAndroidProject(`${directory.path}/android`, variant);
  console.log(`${variant.name}: the iOS and Android projects pass every check`);
}
