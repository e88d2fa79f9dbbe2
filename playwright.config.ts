import { defineConfig } from "@playwright/test";
import which from "which";

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    // The app shows the lake's time whatever the phone's zone is.
    timezoneId: "Europe/Berlin",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "flows", testMatch: "flows/*.spec.ts" },
    { name: "screens", testMatch: "screens/*.spec.ts" },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
