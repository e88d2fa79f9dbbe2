import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";

async function openLaunchCard(page) {
  await page.goto("/");
  await page.getByText(/^Calmest in this/).evaluate((headline) => {
    headline.parentElement.scrollIntoView({ block: "center" });
  });
}

test("Where to launch: sheltered ramps", async ({ page, startServer, captureState }) => {
  await startServer();
  await openLaunchCard(page);
  await expect(page.getByRole("button", { name: /Sheltered/ })).toHaveCount(3);
  await captureState("launch-sheltered");

  await page.setViewportSize(SMALL_VIEWPORT);
  await openLaunchCard(page);
  await captureState("small-launch");
});

test("Where to launch: each rating", async ({ page, startServer, captureState }) => {
  const rampIds = ["leona-park-ramp", "blora-east-ramp", "westcliff-park-ramp"];
  await page.route("**/places", async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).filter(({ id }) => rampIds.includes(id));
    await route.fulfill({ response, json });
  });
  await startServer({ changes: { weather: { windDirDeg: 90 } } });
  await openLaunchCard(page);
  await expect(page.getByRole("button", { name: /Westcliff Park Ramp Exposed/ })).toBeVisible();
  await captureState("launch-ratings");
});

test("Where to launch: a ramp opened on the map", async ({ page, startServer, captureState }) => {
  await startServer();
  await openLaunchCard(page);
  await page.getByRole("button", { name: /Westcliff Park Ramp/ }).click();
  const caution = page.getByText(/the wind blows away from shore here/);
  await caution.scrollIntoViewIfNeeded();
  await expect(caution).toBeInViewport();
  await captureState("launch-place-sheet");
});
