import { execFileSync } from "node:child_process";
import { pathToFileURL } from "node:url";
import { SAMPLE_CONTENT } from "../../tests/widgets/sampleContent";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";

/** Runs in the page. Lists the texts that lose a line or cross the edge of their widget. */
function listClippedTexts(paragraphs) {
  return paragraphs
    .filter((paragraph) => {
      const { top, bottom, right } = paragraph.getBoundingClientRect();
      const widget = paragraph.closest("figure").getBoundingClientRect();
      const isTruncated = paragraph.scrollHeight > 1.25 * paragraph.clientHeight;
      return isTruncated || top < widget.top || bottom > widget.bottom || right > widget.right;
    })
    .map((paragraph) => `${paragraph.closest("figure").id}: ${paragraph.textContent}`);
}

// Each screenshot has the iOS widgets in its first row and the Android widgets in its second.
test("Widgets: every size and state", async ({ page }, testInfo) => {
  // It bundles the iOS widget runtime.
  test.slow();
  const galleryPath = testInfo.outputPath("gallery.html");
  execFileSync("npx", ["tsx", "dev/widgets/renderGallery.tsx", galleryPath], {
    input: JSON.stringify(SAMPLE_CONTENT),
  });
  await page.setViewportSize({ width: 600, height: 400 });
  await page.goto(pathToFileURL(galleryPath).href);

  for (const state of Object.keys(SAMPLE_CONTENT)) {
    await page.locator(`#${state}`).screenshot({ path: `screenshots/widget-${state}.png` });
  }
  for (const size of ["small", "medium"]) {
    await page
      .locator(`#normal-android-${size}`)
      .screenshot({ path: `screenshots/widget-picker/${size}.png`, omitBackground: true });
  }
  expect(await page.locator("p").evaluateAll(listClippedTexts)).toEqual([]);
});

test("Widgets and voice: setup, reply and offline reply", async ({
  page,
  startServer,
  setOffline,
  captureState,
}) => {
  await startServer();
  await page.goto("/more/widgets");
  await expect(page.getByRole("img", { name: /Widget preview.*Score/ })).toBeVisible();
  await captureState("widgets-setup");

  await page.getByRole("button", { name: "Try it" }).click();
  await expect(page.getByText(/Belton Lake scores \d+/)).toBeVisible();
  await captureState("voice-reply");

  await setOffline(true);
  await page.goto("/voice");
  await expect(page.getByText("Answering from saved readings")).toBeVisible();
  await expect(page.getByText(/Belton Lake scores \d+/)).toBeVisible();
  await captureState("voice-offline");
});

test("Widgets and voice: a warning on a small phone", async ({
  page,
  startServer,
  captureState,
}) => {
  await startServer({ scenario: "storm" });
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto("/more/widgets");
  await expect(page.getByRole("img", { name: /Stay off the water/ })).toBeVisible();
  await captureState("small-widgets");

  await page.getByRole("button", { name: "Try it" }).click();
  await expect(page.getByText(/^No\. Stay off the water/)).toBeVisible();
  await captureState("voice-warning");
});

test("Voice: offline without a cache", async ({ page, startServer, setOffline, captureState }) => {
  await startServer();
  await setOffline(true);
  await page.goto("/more/widgets");
  await page.getByRole("button", { name: "Try it" }).click();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState("voice-no-data");
});
