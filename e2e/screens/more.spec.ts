import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";

test("More: the menu", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/more");
  await expect(page.getByText("Widgets and voice")).toBeVisible();
  await captureState("more");

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureState("small-more");
});

test("About", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "dam-outage" });
  await page.goto("/more/about");
  await expect(page.getByText("Unavailable")).toBeVisible();
  await captureState("about");

  for (const [stateName, heading] of [
    ["about-estimates", "How it’s estimated"],
    ["about-credits", "Credits"],
  ]) {
    await page.getByRole("heading", { name: heading }).evaluate((node) => node.scrollIntoView());
    await captureState(stateName);
  }
});
