import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { dragChartTo, FIVE_YEARS, selectRange } from "../support/history";

const selectFlow = (page) => page.getByRole("radio", { name: "Flow" }).click();

test("History: ranges and scrubbing", async ({ page, startServer, captureState }) => {
  test.slow();
  await startServer(FIVE_YEARS);
  await page.goto("/history");
  await expect(page.getByText("May 15, 2026")).toBeVisible();
  for (const range of ["7 days", "30 days", "1 year", "5 years"]) {
    await selectRange(page, range);
    await captureState(`history-${range.replace(" ", "-")}`);
  }
  await dragChartTo(page, 127);
  await captureState("history-scrubbing");
  await page.mouse.up();

  await selectFlow(page);
  await captureState("history-flow-5-years");
});

test("History: a flood", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "flood", historyDays: 32 });
  await page.goto("/history");
  await selectFlow(page);
  await selectRange(page, "30 days");
  await captureState("history-flow");

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureState("small-history-flow");
  await page.getByRole("radio", { name: "Level" }).click();
  await captureState("small-history");
});

test("History: a gap, then offline", async ({ page, startServer, setOffline, captureState }) => {
  await startServer({ scenario: "gap" });
  await page.goto("/history");
  await dragChartTo(page, 140);
  await captureState("history-gap");
  await page.mouse.up();

  await setOffline(true);
  await expect(page.getByText("Showing history as of")).toBeVisible();
  await captureState("history-offline");

  await page.getByRole("radio", { name: "30 days" }).click();
  await expect(page.getByText("Connect once to load this history")).toBeVisible();
  await captureState("history-offline-no-cache");
});

test("History: skeleton, error and empty", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "empty" });
  const pendingRoute = Promise.withResolvers();
  await page.route("**/history?range=7d", pendingRoute.resolve, { times: 1 });
  await page.goto("/history");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState("history-skeleton");

  await (await pendingRoute.promise).abort();
  await expect(page.getByText("Can’t load this history")).toBeVisible();
  await captureState("history-error");

  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("No history for this range")).toBeVisible();
  await captureState("history-empty");
});

for (const scenario of ["normal", "calm", "flood"]) {
  test(`Today: the sparkline in the ${scenario} scenario`, async ({
    page,
    startServer,
    captureState,
  }) => {
    await startServer({ scenario });
    await page.goto("/");
    await page
      .getByRole("button", { name: "Lake level over 7 days" })
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureState(`today-sparkline-${scenario}`);
  });
}
