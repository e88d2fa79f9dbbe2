import { withAppBuildGradle, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

const VARIANT_ASSIGNMENT = "APP_VARIANT=production";
const GRADLE_NODE_COMMAND =
  'react { nodeExecutableAndArgs = ["node", "--env-file=" + rootProject.file("variant.env")] }';

function appendLineOnce(text: string, line: string): string {
  return text.includes(line) ? text : `${text}\n${line}\n`;
}

/**
 * Xcode and Gradle bundle the JavaScript in their own environment. Without APP_VARIANT there,
 * app.config.ts would accept a missing API URL and the production app would call localhost.
 */
const withProductionBundling: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    "ios",
    async (mod) => {
      const filePath = path.join(mod.modRequest.platformProjectRoot, ".xcode.env");
      const script = await readFile(filePath, "utf8");
      await writeFile(filePath, appendLineOnce(script, `export ${VARIANT_ASSIGNMENT}`));
      return mod;
    },
  ]);
  config = withDangerousMod(config, [
    "android",
    async (mod) => {
      const filePath = path.join(mod.modRequest.platformProjectRoot, "variant.env");
      await writeFile(filePath, `${VARIANT_ASSIGNMENT}\n`);
      return mod;
    },
  ]);
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = appendLineOnce(mod.modResults.contents, GRADLE_NODE_COMMAND);
    return mod;
  });
};

export default withProductionBundling;
