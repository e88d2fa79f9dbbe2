import { AxeBuilder } from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";
import { startBackend } from "./backend";

export { expect };

const SATURDAY_MORNING = "2027-05-15T09:41:00-05:00";
export const SMALL_VIEWPORT = { width: 320, height: 568 };

export const test = baseTest.extend({
  /** Starts a real server for this test and points the app at it. Both clocks start at `time`. */
  startServer: async ({ page }, provide, { project }) => {
    const backends = [];
    await provide(
      async ({ scenario = "normal", time = SATURDAY_MORNING, changes = null, ...options } = {}) => {
        const backend = await startBackend({ scenario, time, ...options });
        backends.push(backend);
        // Screenshots show history, which most flows do not need.
        if (project.name === "screens") await backend.waitForBackfill();
        if (changes) await backend.updateScenario(changes);
        await page.clock.install({ time });
        await page.addInitScript(
          (url) => localStorage.setItem("preview-api-url", url),
          backend.url,
        );
        return backend;
      },
    );
    await page.close();
    await Promise.all(backends.map((backend) => backend.stop()));
  },

  /** Like airplane mode: the API is unreachable, but the app itself can still be reopened. */
  setOffline: async ({ page, baseURL }, provide) => {
    const isApiUrl = (url) => url.origin !== baseURL;
    await page.addInitScript(() => {
      Object.defineProperty(navigator, "onLine", {
        get: () => !document.cookie.includes("offline=true"),
      });
    });
    await provide(async (isOffline) => {
      await page
        .context()
        .addCookies([{ name: "offline", value: String(isOffline), url: baseURL }]);
      await (isOffline ? page.route(isApiUrl, (route) => route.abort()) : page.unroute(isApiUrl));
      await page.evaluate(
        (type) => dispatchEvent(new Event(type)),
        isOffline ? "offline" : "online",
      );
    });
  },

  /** Saves screenshots/<name>-light.png and -dark.png, and checks both against WCAG with axe. */
  captureState: async ({ page }, provide) => {
    await provide(async (name) => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => document.fonts.ready);
        // Symbols render a moment after their font has loaded.
        await page.waitForTimeout(250);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });

        const { violations } = await new AxeBuilder({ page })
          .include("#root")
          .setLegacyMode()
          .withTags(["wcag2a", "wcag2aa", "wcag21aa"])
          // This rule concerns desktop keyboards.
          .disableRules("scrollable-region-focusable")
          .analyze();
        const failures = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        );
        expect.soft(failures, `axe violations in ${name}-${colorScheme}`).toEqual([]);
      }
    });
  },
});
