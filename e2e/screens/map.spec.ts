import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { OPEN_WATER, openMap } from "../support/map";
import { getButton } from "../support/page";

/** A screen position southwest of the main basin. */
const LAND = [40, 390];

async function openPlace(page, placeId) {
  await page.goto(`/map?placeId=${placeId}`);
  await expect(getButton(page, "Directions")).toBeVisible();
}

async function zoomIn(page, levelCount) {
  await page.mouse.move(...OPEN_WATER);
  await page.mouse.wheel(0, -600 * levelCount);
}

test.describe.configure({ timeout: 240_000 });

test("Map: whole lake, search and filter", async ({ page, startServer, captureState }) => {
  await startServer();
  await openMap(page);
  await captureState("map-lake");

  await page.getByRole("searchbox").fill("camping");
  await captureState("map-search");
  await page.getByRole("searchbox").fill("submarine");
  await captureState("map-no-match");
  await getButton(page, "Clear search").click();

  await page.getByRole("radio", { name: "Marinas" }).click();
  await captureState("map-filter");
});

test("Map: labels, Layers and satellite", async ({ page, startServer, captureState }) => {
  await startServer();
  await openMap(page);
  await zoomIn(page, 3);
  await expect(page.getByText(/^\d+ ft$/).first()).toBeVisible();
  await captureState("map-labels");

  await getButton(page, "Layers").click();
  await expect(page.getByRole("slider")).toBeVisible();
  await captureState("map-layers");

  await page.getByRole("radio", { name: "Satellite" }).click();
  await page.getByRole("slider").fill("70");
  await getButton(page, "Close").click();
  await captureState("map-satellite");
});

test("Map: Depth sheet and toasts", async ({ page, startServer, captureState }) => {
  await startServer();
  await openMap(page);
  // A toast would disappear between the two screenshots of a state.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => delayMs !== 3000 && setTimeout(callback, delayMs);
  });
  await zoomIn(page, 2);
  await page.mouse.click(...OPEN_WATER);
  await expect(page.getByText(/^At today’s level/)).toBeVisible();
  await captureState("map-depth");

  await getButton(page, "Copy coordinates").click();
  await expect(page.getByText("Copied")).toBeVisible();
  await captureState("map-copied");

  await page.mouse.click(...LAND);
  await expect(page.getByText("Tap on the lake to see depth")).toBeVisible();
  await captureState("map-land");
});

test("Map: no level", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "empty" });
  await openMap(page, "Depth at pool, ft");
  await page.mouse.click(...OPEN_WATER);
  await expect(page.getByText("Unknown")).toBeVisible();
  await captureState("map-depth-unknown");
});

test("Map: drought", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "drought" });
  await openMap(page);
  await captureState("map-drought");

  await openPlace(page, "owl-creek-park-ramp");
  await expect(page.getByText("Likely closed")).toBeVisible();
  await captureState("map-place-likely-closed");

  // The creek northwest of the ramp is dry.
  const pin = await getButton(page, "Owl Creek Park Ramp, selected").boundingBox();
  await page.mouse.click(pin.x - 2, pin.y - 35);
  await expect(page.getByText("Likely dry")).toBeVisible();
  await captureState("map-depth-dry");
});

test("Map: Place sheet and Saved places", async ({ page, startServer, captureState }) => {
  const backend = await startServer();
  const statuses = { "franks-marina": "open", "cedar-ridge-park": "closed" };
  await page.route(`${backend.url}/places`, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map((place) => {
      const value = statuses[place.id];
      return value
        ? { ...place, status: { value, setAt: "2027-05-12T15:00:00Z", levelFt: null } }
        : place;
    });
    await route.fulfill({ response, json });
  });

  await page.goto("/more/saved-places");
  await expect(page.getByText("No saved places yet")).toBeVisible();
  await captureState("saved-places-empty");

  for (const [placeId, statusLabel, stateName] of [
    ["westcliff-park-ramp", "Status unknown", "unknown"],
    ["cedar-ridge-park", "Closed", "closed"],
    ["franks-marina", "Open", "open-shared-pin"],
  ]) {
    await openPlace(page, placeId);
    await expect(page.getByText(statusLabel, { exact: true })).toBeVisible();
    await captureState(`map-place-${stateName}`);
    await getButton(page, "Save").click();
    await expect(getButton(page, "Saved")).toBeVisible();
  }
  await captureState("map-place-saved");

  await page.goto("/more/saved-places");
  await expect(page.getByText("Closed", { exact: true })).toBeVisible();
  await captureState("saved-places");
});

test("Map: location denied and found", async ({ page, context, startServer, captureState }) => {
  await startServer();
  await context.grantPermissions([]);
  await openMap(page);
  await page.getByRole("button", { name: "Show my location" }).click();
  await expect(page.getByText("Location is off for Lake Day")).toBeVisible();
  await captureState("map-location-denied");

  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 31.13, longitude: -97.505 });
  await page.getByRole("button", { name: "Show my location" }).click();
  await expect(page.getByRole("img", { name: "Your location" })).toBeVisible();
  await captureState("map-location");
});

test("Map: small phone", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "drought" });
  await page.setViewportSize(SMALL_VIEWPORT);
  await openMap(page);
  await captureState("small-map");
  await openPlace(page, "morgans-point-resort-marina-ramp");
  await captureState("small-map-place");
});
