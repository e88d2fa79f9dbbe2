import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { scrollToCard, suspendRequests } from "../support/page";

const NIGHT = "2027-05-15T23:10:00-05:00";

const STATES = [
  { name: "good", text: "A good lake day" },
  { name: "calm", scenario: "calm", text: "A good lake day" },
  { name: "fair", changes: { weather: { windMph: 22, gustMph: 29 } }, text: "A fair lake day" },
  {
    name: "poor",
    changes: { weather: { windMph: 25, gustMph: 33, tempF: 46, windDirDeg: 340, sky: "Overcast" } },
    text: "Not a lake day",
  },
  {
    name: "twilight",
    scenario: "calm",
    time: "2027-05-16T05:50:00-05:00",
    text: "Too dark to ski",
  },
  { name: "night", scenario: "calm", time: NIGHT, text: "Too dark to ski" },
  { name: "warning", scenario: "storm", text: "Stay off the water" },
  { name: "flood", scenario: "flood", text: "Not today" },
  {
    name: "freezing",
    scenario: "calm",
    changes: { weather: { tempF: 29 } },
    text: "Not right now",
  },
  { name: "values-missing", scenario: "empty", text: "No score right now" },
];

for (const { name, text, ...server } of STATES) {
  test(`Today: ${name}`, async ({ page, startServer, captureState }) => {
    await startServer(server);
    await page.goto("/");
    await expect(page.getByText(text)).toBeVisible();
    await captureState(`today-${name}`);
  });
}

for (const scenario of ["normal", "drought", "empty"]) {
  test(`Today: cards in the ${scenario} scenario`, async ({ page, startServer, captureState }) => {
    await startServer({ scenario });
    await page.goto("/");
    await scrollToCard(page, "Lake level");
    await captureState(`today-cards-${scenario}`);
  });
}

test("Today: stale", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "stale" });
  await page.goto("/");
  await expect(page.getByText("Last known conditions")).toBeVisible();
  await captureState("today-stale");
  await scrollToCard(page, "Lake level");
  await captureState("today-cards-stale");
});

test("Today: an advisory and its sheet", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "advisory" });
  await page.goto("/");
  const banner = page.getByRole("button", { name: /Lake Wind Advisory/ });
  await expect(banner).toBeVisible();
  await captureState("today-advisory");
  await banner.click();
  await expect(page.getByText("What to do")).toBeVisible();
  await captureState("today-advisory-sheet");
});

test("Today: skeleton", async ({ page, startServer, captureState }) => {
  await startServer();
  await suspendRequests(page);
  await page.goto("/");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState("today-skeleton");
});

test("Today: offline with a cache", async ({ page, startServer, setOffline, captureState }) => {
  await startServer({ scenario: "calm", time: "2027-05-16T05:30:00-05:00" });
  await page.goto("/");
  await expect(page.getByText("Lake level")).toBeVisible();
  await setOffline(true);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureState("today-offline");
});

test("Today: offline without a cache", async ({ page, startServer, setOffline, captureState }) => {
  await startServer();
  await setOffline(true);
  await page.goto("/");
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureState("today-offline-no-cache");
});

test("Today: server error without a cache", async ({ page, startServer, captureState }) => {
  const backend = await startServer();
  await backend.stop();
  await page.goto("/");
  await expect(page.getByText("Can’t load lake conditions")).toBeVisible();
  await captureState("today-server-error");
});

test("Today: small phone", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto("/");
  await expect(page.getByText("A good lake day")).toBeVisible();
  await captureState("small-today");
  await scrollToCard(page, "Lake level");
  await captureState("small-today-cards");
});
