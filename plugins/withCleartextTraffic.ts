import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Allows HTTP to a local server in every Android build type. The template allows it in debug. */
const withCleartextTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "true";
    return mod;
  });

export default withCleartextTraffic;
