import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, readFileSync, statSync } from "node:fs";

// Exports the production bundles and verifies their modules and their size.
const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 7_000_000;

const exportArguments = ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
execFileSync("expo", exportArguments, { stdio: ["ignore", "ignore", "inherit"] });

for (const platform of ["ios", "android"]) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  assert.ok(bundlePath, `The export has no ${platform} bundle`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
    sources: string[];
  };
  assert.ok(sources.includes("/src/registerApp.tsx"), "The source map has an unexpected format");
  const devModules = sources.filter((source) => source.startsWith("/dev/"));
  assert.deepEqual(devModules, [], `The ${platform} bundle holds ${devModules.join(", ")}`);

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, no dev/ module`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `The bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
