import { expect, test } from "../support/fixtures";

const getDial = (page, name) => page.getByRole("button", { name: `Lake day score ${name}` });

test("scores the wind and shows the level that the agencies report", async ({
  page,
  startServer,
}) => {
  await startServer({ changes: { levelFt: 591.26, weather: { windMph: 16, gustMph: null } } });
  await page.goto("/");

  await expect(getDial(page, "89, Good")).toBeVisible();
  await expect(page.getByText("591.3", { exact: true })).toBeVisible();
});

test("opens an activity's factors from its card", async ({ page, startServer }) => {
  await startServer();
  await page.goto("/");
  await page.getByRole("button", { name: "Kayaking 68, Fair" }).click();

  await expect(page.getByText("18 mph, 8 over the kayaking limit")).toBeVisible();
});

test("reopens offline with the cached score", async ({ page, startServer, setOffline }) => {
  await startServer();
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem('query-["conditions"]'));
  await setOffline(true);
  await page.reload();

  await expect(page.getByText("You’re offline")).toBeVisible();
  await expect(getDial(page, "83, Good")).toBeVisible();
});

test("keeps the cache usable, and says so, when the server hangs", async ({
  page,
  startServer,
}) => {
  const backend = await startServer();
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem('query-["conditions"]'));
  backend.suspend();
  await page.clock.setSystemTime("2027-05-15T09:55:00-05:00");
  await page.reload();

  await expect(page.getByText("Can’t refresh right now")).toBeVisible();
  await getDial(page, "83, Good").click();
  await expect(page.getByText("Every score starts at")).toBeVisible();
});
