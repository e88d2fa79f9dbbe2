import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

type Options = { packageName: string; url: string };
type MetaData = { $: Record<string, string> };

const META_DATA_NAME = "android.app.shortcuts";

const VALUES_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="voice_shortcut_short_label">Lake day?</string>
  <string name="voice_shortcut_long_label">Is today a good lake day?</string>
  <string-array name="voice_shortcut_synonyms">
    <item>lake report</item>
    <item>the lake report</item>
    <item>is today a good lake day</item>
  </string-array>
</resources>
`;

function buildShortcutsXml({ packageName, url }: Options): string {
  const intentAttributes = `android:action="android.intent.action.VIEW"
      android:targetPackage="${packageName}"
      android:targetClass="${packageName}.MainActivity"`;

  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent ${intentAttributes}>
      <url-template android:value="${url}{?feature}" />
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>
  <shortcut android:shortcutId="lake_report"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/voice_shortcut_short_label"
    android:shortcutLongLabel="@string/voice_shortcut_long_label">
    <intent ${intentAttributes}
      android:data="${url}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/voice_shortcut_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;
}

async function writeResource(androidDirectory: string, relativePath: string, xml: string) {
  const filePath = path.join(androidDirectory, "app/src/main/res", relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, xml);
}

/** Adds an Android launcher shortcut and an Assistant capability, which both open `url`. */
const withVoiceShortcut: ConfigPlugin<Options> = (config, options) => {
  config = withDangerousMod(config, [
    "android",
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      await writeResource(platformProjectRoot, "xml/shortcuts.xml", buildShortcutsXml(options));
      await writeResource(platformProjectRoot, "values/voice_shortcut.xml", VALUES_XML);
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    const activity: AndroidConfig.Manifest.ManifestActivity & { "meta-data"?: MetaData[] } =
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== META_DATA_NAME),
      { $: { "android:name": META_DATA_NAME, "android:resource": "@xml/shortcuts" } },
    ];
    return mod;
  });
};

export default withVoiceShortcut;
