import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { dragChartTo, FIVE_YEARS, selectRange } from "../support/history";

test("shows five years of daily points with the pool line", async ({ page, startServer }) => {
  const backend = await startServer(FIVE_YEARS);
  await backend.waitForBackfill();
  await page.goto("/history");
  await selectRange(page, "5 years");

  await expect(page.getByText("Pool 594", { exact: true })).toBeVisible();
  await expect(page.getByText("Sat, May 15, 2027")).toBeVisible();
  await dragChartTo(page, -15);
  await expect(page.getByText("Sun, May 15, 2022")).toBeVisible();
});

test.describe("by touch", () => {
  test.use({ hasTouch: true, viewport: SMALL_VIEWPORT });

  test.beforeEach(async ({ page, startServer }) => {
    await startServer();
    await page.goto("/history");
  });

  /** Touches the chart and moves the finger. Returns a function that reads the scroll distance. */
  async function moveFinger(page, distanceX, distanceY) {
    const chart = page.getByRole("slider");
    const box = await chart.boundingBox();
    const session = await page.context().newCDPSession(page);
    for (const progress of [0, 0.25, 0.5, 0.75, 1]) {
      const x = box.x + 40 + progress * distanceX;
      const y = box.y + 150 + progress * distanceY;
      const type = progress === 0 ? "touchStart" : "touchMove";
      await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
    }
    return async () => box.y - (await chart.boundingBox()).y;
  }

  test("scrolls the screen on a vertical drag over the chart", async ({ page }) => {
    const getScrollDistance = await moveFinger(page, 0, -120);

    await expect.poll(getScrollDistance).toBeGreaterThan(0);
  });

  test("scrubs without scrolling on a mostly horizontal drag", async ({ page }) => {
    const getScrollDistance = await moveFinger(page, 140, -15);

    await expect(page.getByText(/^Thu, May 13/)).toBeVisible();
    expect(await getScrollDistance()).toBe(0);
  });

  test("shows the point under a long press", async ({ page }) => {
    await moveFinger(page, 0, 0);
    await expect(page.getByText(/^Sun, May 9/)).toBeVisible();
  });
});
