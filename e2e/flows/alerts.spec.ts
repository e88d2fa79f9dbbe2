import { addRule, swipeRule } from "../support/alerts";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/page";

function waitForTokenRegistration(page) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith("/devices") && response.request().postDataJSON()?.pushToken,
  );
}

test("a rule below 593 notifies once at 592.9 and not at a second crossing", async ({
  page,
  startServer,
}) => {
  const backend = await startServer({ changes: { levelFt: 593.5 } });
  await page.goto("/more/alerts");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await Promise.all([waitForTokenRegistration(page), addRule(page, "Is below", "593")]);
  await expect(page.getByRole("switch", { name: "Below 593.0 ft" })).toBeChecked();

  expect(await backend.updateScenario({ levelFt: 592.9 })).toEqual([
    {
      token: "fake-push-token",
      title: "Belton Lake is below 593.0 ft",
      body: "Now 592.9 ft, 1.1 ft below pool.",
    },
  ]);
  // 593.5 re-arms the rule, so only the 12-hour limit prevents the last notification.
  for (const levelFt of [592.8, 593.5, 592.9]) {
    expect(await backend.updateScenario({ levelFt })).toEqual([]);
  }
  await page.reload();
  await expect(page.getByText("Last sent")).toBeVisible();
});

test("a rule saved without permission notifies once permission is granted", async ({
  page,
  startServer,
}) => {
  const backend = await startServer();
  await page.addInitScript(() => localStorage.setItem("preview-notification-permission", "denied"));
  await page.goto("/more/alerts");
  await addRule(page, "Is below", "593");
  expect(await backend.updateScenario({ levelFt: 592.9 })).toEqual([]);

  await Promise.all([waitForTokenRegistration(page), getButton(page, "Open Settings").click()]);

  await expect(page.getByText("Notifications are off")).toBeHidden();
  expect(await backend.updateScenario({ levelFt: 592.9 })).toHaveLength(1);
});

test("a rule that is switched off does not notify", async ({ page, startServer }) => {
  const backend = await startServer();
  await page.goto("/more/alerts");
  await Promise.all([waitForTokenRegistration(page), addRule(page, "Is above", "595")]);
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === "PATCH"),
    page.getByRole("switch").click(),
  ]);

  expect(await backend.updateScenario({ levelFt: 596 })).toEqual([]);
});

test("a swipe deletes a rule", async ({ page, startServer }) => {
  const backend = await startServer();
  await page.goto("/more/alerts");
  await Promise.all([waitForTokenRegistration(page), addRule(page, "Is above", "595")]);
  await swipeRule(page, "Above 595.0 ft");
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === "DELETE"),
    getButton(page, "Delete Above 595.0 ft").click(),
  ]);

  await expect(page.getByText("No alerts yet")).toBeVisible();
  expect(await backend.updateScenario({ levelFt: 596 })).toEqual([]);
});
