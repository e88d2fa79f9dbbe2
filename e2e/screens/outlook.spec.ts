import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { scrollToCard } from "../support/page";

const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
const scrollToOutlook = (page) => scrollToCenter(page.getByText("Scores rate the weather"));
const openDay = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) }).click();
const selectOption = (page, name) => page.getByRole("radio", { name }).click();

test("Outlook: the cards and a forecast hour", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/");
  await scrollToCard(page, "Next 24 hours");
  await captureState("outlook-cards");
  await page.getByRole("button", { name: /^10 PM forecast/ }).scrollIntoViewIfNeeded();
  await captureState("outlook-sunset");
  await page.getByRole("button", { name: /^1 PM forecast/ }).click();
  await expect(page.getByText("Forecast for 1 PM today")).toBeVisible();
  await captureState("score-forecast-hour");
});

test("Day detail: with a best window", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/day");
  await expect(page.getByText("Hourly forecast")).toBeVisible();
  await captureState("day-today");
  await selectOption(page, "Sunday");
  await selectOption(page, "Kayaking");
  await captureState("day-window");

  await scrollToCenter(page.getByText("Drag across a chart"));
  const { x, y } = await page.getByRole("slider", { name: /Wind and gust/ }).boundingBox();
  await page.mouse.move(x + 100, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 205, y + 50, { steps: 8 });
  await expect(page.getByRole("heading", { name: "5 PM forecast" })).toBeVisible();
  await captureState("day-scrubbing");
});

test("Day detail: with no best window", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/day?date=2027-05-01");
  await expect(page.getByText("No forecast for that day")).toBeVisible();
  await captureState("day-missing");
  await selectOption(page, "Monday");
  await captureState("day-no-window");
  await selectOption(page, "Tuesday");
  await captureState("day-storms");
});

test("Outlook: under a warning", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "storm" });
  await page.goto("/");
  await scrollToOutlook(page);
  await captureState("outlook-warning");
  await openDay(page, "Today");
  await captureState("day-warning");
});

test("Outlook: an old and an expired forecast", async ({
  page,
  startServer,
  setOffline,
  captureState,
}) => {
  await startServer();
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem('query-["conditions"]'));
  await setOffline(true);
  for (const [name, date] of [
    ["old", "2027-05-18"],
    ["expired", "2027-05-25"],
  ]) {
    await page.clock.setSystemTime(`${date}T16:20:00-05:00`);
    await page.reload();
    await scrollToOutlook(page);
    await captureState(`outlook-${name}`);
  }
});

test("Outlook: small phone", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto("/");
  await scrollToCenter(page.getByRole("button", { name: /^Sunday,/ }));
  await captureState("small-outlook");
  await openDay(page, "Sunday");
  await captureState("small-day");
  await scrollToCenter(page.getByText("Night", { exact: true }));
  await captureState("small-day-facts");
});
