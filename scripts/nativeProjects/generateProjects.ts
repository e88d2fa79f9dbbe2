import { execFileSync } from "node:child_process";
import { cpSync, mkdtempDisposableSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "app-intents", "assets", "plugins"];
const APP_VARIABLE_PATTERN = /^(APP_VARIANT|EXPO_PUBLIC_|GOOGLE_)/;

/** A build's environment variables, and the values that its projects are expected to hold. */
export type Variant = {
  name: string;
  identifier: string;
  scheme: string;
  isProduction: boolean;
  mapsKeys: { ios: string; android: string };
  environment: Record<string, string>;
};

/** Runs `expo prebuild` on a temporary copy, which leaves a developer's ios/ and android/ alone. */
export function generateProjects({ environment }: Variant) {
  const directory = mkdtempDisposableSync(path.join(tmpdir(), "lake-day-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory.path, input), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(directory.path, "node_modules"));

  const inheritedEnvironment = { ...process.env };
  for (const name of Object.keys(inheritedEnvironment)) {
    if (APP_VARIABLE_PATTERN.test(name)) delete inheritedEnvironment[name];
  }
  execFileSync("expo", ["prebuild", "--no-install"], {
    cwd: directory.path,
    env: { ...inheritedEnvironment, ...environment, CI: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
    encoding: "utf8",
  });
  return directory;
}
