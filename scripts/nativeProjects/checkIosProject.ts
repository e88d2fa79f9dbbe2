import { assertFileIncludes, assertFileMatches, listFileMatches } from "./assertions";
import type { Variant } from "./generateProjects";

export function checkIosProject(directory: string, variant: Variant): void {
  const { name, identifier, scheme, isProduction, mapsKeys } = variant;
  const targetName = name.replaceAll(" ", "");
  const appDirectory = `${directory}/${targetName}`;
  const widgetDirectory = `${directory}/ExpoWidgetsTarget`;
  const projectPath = `${appDirectory}.xcodeproj/project.pbxproj`;
  const infoPath = `${appDirectory}/Info.plist`;

  // Widget target
  assertFileIncludes(projectPath, [
    'productType = "com.apple.product-type.app-extension"',
    `PRODUCT_BUNDLE_IDENTIFIER = "${identifier}.widgets"`,
  ]);
  assertFileIncludes(`${widgetDirectory}/LakeDayWidget.swift`, [
    '.configurationDisplayName("Belton Lake")',
    ".supportedFamilies([.systemSmall, .systemMedium])",
  ]);
  const [layoutPath = ""] = listFileMatches(
    `${widgetDirectory}/ExpoWidgetsLayoutRegistry.config.json`,
    /"initialLayout": "(.+)"/g,
  );
  assertFileIncludes(layoutPath, ['createWidget("LakeDayWidget"']);

  // App Group
  const appGroup = `<key>com.apple.security.application-groups</key><array><string>group.${identifier}</string></array>`;
  assertFileIncludes(`${widgetDirectory}/ExpoWidgetsTarget.entitlements`, [appGroup]);
  assertFileIncludes(`${appDirectory}/${targetName}.entitlements`, [appGroup, "aps-environment"]);

  // Intent
  assertFileMatches(
    projectPath,
    /product-type\.application";\s+fileSystemSynchronizedGroups = \(\s+\w+ \/\* (\S+)/g,
    ["app-intents"],
  );
  assertFileIncludes("app-intents/CheckLakeDayIntent.swift", ["CheckLakeDayIntent: AppIntent"]);
  assertFileIncludes("app-intents/LakeDayShortcuts.swift", [
    "intent: CheckLakeDayIntent()",
    '"Is today a good \\(.applicationName)"',
  ]);

  // Name, URL scheme, background task and map key
  assertFileIncludes(infoPath, [
    `<key>CFBundleDisplayName</key><string>${name}</string>`,
    `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`,
    "<string>com.expo.modules.backgroundtask.processing</string>",
  ]);
  assertFileIncludes(`${appDirectory}/AppDelegate.swift`, [`provideAPIKey("${mapsKeys.ios}")`]);
  assertFileIncludes(`${directory}/Podfile`, ["pod 'react-native-maps/Google'"]);

  // Permissions. A build phase of expo-dev-launcher removes the first outside Debug builds.
  assertFileMatches(infoPath, /<key>(\w+UsageDescription\w*)<\/key>/g, [
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
  assertFileIncludes(projectPath, ["Delete :NSLocalNetworkUsageDescription"]);
  assertFileIncludes(`${appDirectory}/PrivacyInfo.xcprivacy`, [
    "<string>NSPrivacyCollectedDataTypeDeviceID</string>",
    "<key>NSPrivacyCollectedDataTypeLinked</key><false/>",
    "<key>NSPrivacyTracking</key><false/>",
  ]);

  // Variant
  assertFileMatches(
    infoPath,
    /<key>(NSAllows\w+)<\/key><true\/>/g,
    isProduction ? [] : ["NSAllowsLocalNetworking"],
  );
  assertFileMatches(
    `${directory}/.xcode.env`,
    /export APP_VARIANT=(\w+)/g,
    isProduction ? ["production"] : [],
  );
}
