import { expect, test } from "../support/fixtures";

test("opens the factors of an hour in the NWS forecast", async ({ page, startServer }) => {
  await startServer();
  await page.goto("/");
  await page.getByRole("button", { name: /^12 PM forecast: score 49, Fair/ }).click();

  await expect(page.getByText("Forecast for 12 PM today")).toBeVisible();
  await expect(page.getByText("23 mph, over every limit")).toBeVisible();
});

test("follows the chosen activity after reopening offline", async ({
  page,
  startServer,
  setOffline,
}) => {
  await startServer();
  await page.goto("/");
  await page.getByRole("button", { name: /^Sunday.*7 AM–2 PM/ }).click();
  await page.getByRole("radio", { name: "Boating" }).click();
  await page.waitForFunction(() => localStorage.getItem("outlook-subject"));
  await setOffline(true);
  await page.goto("/");

  await expect(page.getByText("For boating")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Sunday.*All day/ })).toBeVisible();
});

test("shows the hour under the finger until it is lifted", async ({ page, startServer }) => {
  await startServer();
  await page.goto("/day?date=2027-05-18");
  const chart = page.getByRole("slider", { name: /score forecast/ });
  await chart.hover({ position: { x: 20, y: 50 } });
  const { x, y } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 146, y + 50, { steps: 8 });
  await expect(page.getByText("12 PM: 74°, rain 95%, thunder 75%")).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText("Drag across a chart for each hour")).toBeVisible();
});
