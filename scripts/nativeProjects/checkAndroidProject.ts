import assert from "node:assert/strict";
import { accessSync, globSync } from "node:fs";
import { assertFileIncludes, assertFileMatches, listFileMatches } from "./assertions";
import type { Variant } from "./generateProjects";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];

/** Merges the app's permissions with those of its npm packages. Gradle adds Maven libraries'. */
function listMergedPermissions(manifestPath: string): string[] {
  const libraryPaths = globSync(
    "node_modules/{*,@*/*,expo/node_modules/*}/android/src/main/AndroidManifest.xml",
  );
  const declared = [manifestPath, ...libraryPaths].flatMap((filePath) =>
    listFileMatches(filePath, /<uses-permission\s+android:name="([^"]+)"/g),
  );
  const removed = listFileMatches(manifestPath, /android:name="([^"]+)" tools:node="remove"/g);
  return [...new Set(declared)].filter((permission) => !removed.includes(permission)).sort();
}

export function checkAndroidProject(directory: string, variant: Variant): void {
  const { name, identifier, scheme, isProduction, mapsKeys } = variant;
  const sourceDirectory = `${directory}/app/src/main`;
  const manifestPath = `${sourceDirectory}/AndroidManifest.xml`;
  const gradlePath = `${directory}/app/build.gradle`;

  // Widget receivers
  for (const widgetName of ["LakeDaySmall", "LakeDayMedium"]) {
    const resourceName = widgetName.toLowerCase();
    assertFileIncludes(manifestPath, [`<receiver android:name=".widget.${widgetName}"`]);
    assertFileIncludes(`${sourceDirectory}/res/xml/widgetprovider_${resourceName}.xml`, [
      'android:updatePeriodMillis="1800000"',
      `android:description="@string/widget_${resourceName}_description"`,
    ]);
    accessSync(
      `${sourceDirectory}/java/${identifier.replaceAll(".", "/")}/widget/${widgetName}.java`,
    );
    accessSync(`${sourceDirectory}/res/drawable/${resourceName}_preview.png`);
  }
  accessSync(`${sourceDirectory}/assets/fonts/MaterialSymbols_500Medium_Filled.ttf`);

  // Shortcut
  assertFileIncludes(manifestPath, [
    '<meta-data android:name="android.app.shortcuts" android:resource="@xml/shortcuts"/></activity>',
  ]);
  assertFileIncludes(`${sourceDirectory}/res/xml/shortcuts.xml`, [
    '<capability android:name="actions.intent.OPEN_APP_FEATURE">',
    `android:targetClass="${identifier}.MainActivity"`,
    `android:data="${scheme}://voice"`,
  ]);

  // Name, URL scheme, map key and notifications
  assertFileIncludes(`${sourceDirectory}/res/values/strings.xml`, [`"app_name">${name}<`]);
  assertFileIncludes(gradlePath, [`applicationId '${identifier}'`]);
  assertFileIncludes(manifestPath, [
    `<data android:scheme="${scheme}"/>`,
    `"com.google.android.geo.API_KEY" android:value="${mapsKeys.android}"`,
    'default_notification_channel_id" android:value="level-alerts"',
    'default_notification_icon" android:resource="@drawable/notification_icon"',
  ]);

  assert.deepEqual(listMergedPermissions(manifestPath), EXPECTED_PERMISSIONS);

  // Variant
  assertFileMatches(manifestPath, /usesCleartextTraffic="(\w+)"/g, isProduction ? [] : ["true"]);
  if (isProduction) {
    assertFileIncludes(`${directory}/variant.env`, ["APP_VARIANT=production"]);
    assertFileIncludes(gradlePath, ['"--env-file=" + rootProject.file("variant.env")']);
  }
}
