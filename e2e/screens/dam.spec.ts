import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { suspendRequests } from "../support/page";

const STATES = [
  { name: "gates-closed", scenario: "calm", text: "Gates closed · 9:00 AM" },
  { name: "flood", scenario: "flood", text: "21.2 ft below the spillway" },
  {
    name: "over-spillway",
    scenario: "flood",
    changes: { levelFt: 634.3, outflowCfs: 10_200 },
    text: "3.3 ft over the spillway",
  },
  { name: "drought", scenario: "drought", text: "15.4 ft below pool" },
  { name: "unavailable", scenario: "dam-outage", text: "Dam data unavailable" },
];

for (const { name, text, ...server } of STATES) {
  test(`Dam: ${name}`, async ({ page, startServer, captureState }) => {
    await startServer(server);
    await page.goto("/dam");
    await expect(page.getByText(text)).toBeVisible();
    await captureState(`dam-${name}`);
  });
}

test("Dam: releasing", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/dam");
  await expect(page.getByText("−190 cfs")).toBeVisible();
  await captureState("dam-releasing");
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureState("small-dam");
});

test("Dam: unavailable with last values", async ({ page, startServer, captureState }) => {
  await startServer({ changes: { faults: { usace: "500" } } });
  await page.goto("/dam");
  await expect(page.getByText("Last reported")).toBeVisible();
  await captureState("dam-unavailable-last-values");
});

test("Dam: skeleton", async ({ page, startServer, captureState }) => {
  await startServer();
  await suspendRequests(page);
  await page.goto("/dam");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState("dam-skeleton");
});
