import { expect, test } from "../support/fixtures";
import { OPEN_WATER, openMap } from "../support/map";
import { getButton } from "../support/page";

const getTop = async (locator) => (await locator.boundingBox()).y;

/** Each marina has its own pin while the whole lake is in view. */
const showMarinas = (page) => page.getByRole("radio", { name: "Marinas" }).click();

/** The vertical distance between two marinas, which is proportional to the map's scale. */
async function getPinDistance(page) {
  const southPinTop = await getTop(getButton(page, "Frank’s Marina"));
  return southPinTop - (await getTop(getButton(page, "North Point Marina")));
}

async function expectAboveSheet(page, marker) {
  await expect(async () => {
    const { y, height } = await marker.boundingBox();
    expect(y).toBeGreaterThan(160);
    expect(y + height).toBeLessThan((await getTop(getButton(page, "Close"))) - 24);
  }).toPass();
}

test.beforeEach(async ({ page, startServer }) => {
  await startServer();
  await openMap(page);
});

test("Copy puts a tapped point's coordinates on the clipboard", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.mouse.click(...OPEN_WATER);
  await getButton(page, "Copy coordinates").click();

  await expect(page.getByText("Copied")).toBeVisible();
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(/^31\.\d{5}, -97\.\d{5}$/)).toHaveText(clipboardText);
});

test("layer settings persist after a restart", async ({ page }) => {
  await getButton(page, "Layers").click();
  await page.getByRole("slider").fill("30");
  await page.getByRole("radio", { name: "Satellite" }).click();
  await page.goto("/map");
  await getButton(page, "Layers").click();

  await expect(page.getByRole("slider")).toHaveValue("30");
  await expect(page.getByRole("radio", { name: "Satellite" })).toBeChecked();
});

test("a tapped point moves above its sheet", async ({ page }) => {
  await page.mouse.click(...OPEN_WATER);
  await expectAboveSheet(page, page.getByTestId("depth-point"));
});

test("a pin tapped under an open sheet swaps it and stays above it", async ({ page }) => {
  await showMarinas(page);
  await getButton(page, "North Point Marina").click();
  await page.getByRole("radio", { name: "All" }).click();
  await getButton(page, "Cedar Ridge Park East Ramp").click();

  await expect(page.getByRole("heading")).toHaveText(["Cedar Ridge Park East Ramp"]);
  await expectAboveSheet(page, getButton(page, "Cedar Ridge Park East Ramp, selected"));
});

test("a saved place opens on the map each time", async ({ page }) => {
  await showMarinas(page);
  await getButton(page, "North Point Marina").click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Saved")).toBeVisible();
  await page.goto("/more/saved-places");

  for (let visitCount = 0; visitCount < 2; visitCount++) {
    await page.getByRole("button", { name: /^North Point Marina Marina/ }).click();
    await expect(page.getByRole("heading", { name: "North Point Marina" })).toBeVisible();
    await getButton(page, "Close").click();
    await page.getByRole("tab", { name: "More" }).click();
  }
});

test("dragging pans the preview map", async ({ page }) => {
  const pin = getButton(page, "Mother Neff State Park");
  const initialTop = await getTop(pin);
  await page.mouse.move(70, 400);
  await page.mouse.down();
  await page.mouse.move(70, 250, { steps: 10 });
  await page.mouse.up();

  await expect.poll(() => getTop(pin)).toBeLessThan(initialTop - 100);
});

test("a double tap zooms the preview map", async ({ page }) => {
  await showMarinas(page);
  const initialDistance = await getPinDistance(page);
  await page.mouse.dblclick(70, 400);

  await expect.poll(() => getPinDistance(page)).toBeCloseTo(2 * initialDistance, 0);
});

test("a pinch zooms the preview map", async ({ page, context }) => {
  await showMarinas(page);
  const initialDistance = await getPinDistance(page);
  const session = await context.newCDPSession(page);
  for (const radius of [20, 40, 60, 80, 100, 120]) {
    await session.send("Input.dispatchTouchEvent", {
      type: radius === 20 ? "touchStart" : "touchMove",
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 70, y: 330 + offset })),
    });
  }

  await expect.poll(() => getPinDistance(page)).toBeGreaterThan(1.2 * initialDistance);
});
