import { addRule, swipeRule } from "../support/alerts";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { getButton } from "../support/page";

test("Alerts: empty, list and swiped", async ({ page, startServer, captureState }) => {
  const backend = await startServer();
  await page.goto("/more/alerts");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await captureState("alerts-empty");

  await addRule(page, "Is below", "590");
  await addRule(page, "Is above", "591");
  await backend.updateScenario({});
  await addRule(page, "Changes", "1");
  await page.getByRole("switch", { name: "Changes" }).click();
  await expect(page.getByText("Off", { exact: true })).toBeVisible();
  await captureState("alerts-list");

  await swipeRule(page, "Above 591.0 ft");
  await captureState("alerts-swiped");
});

test("Alerts: permission denied and offline", async ({
  page,
  startServer,
  setOffline,
  captureState,
}) => {
  await startServer();
  await page.addInitScript(() => localStorage.setItem("preview-notification-permission", "denied"));
  await page.goto("/more/alerts");
  await addRule(page, "Is below", "590");
  await captureState("alerts-permission-denied");

  await setOffline(true);
  await getButton(page, "Open Settings").click();
  await page.getByRole("switch").click();
  await expect(page.getByText("Notifications can’t reach this phone yet")).toBeVisible();
  await expect(page.getByText("Couldn’t change the alert")).toBeVisible();
  await captureState("alerts-offline");
});

test("Alerts: 10 rules", async ({ page, startServer, captureState }) => {
  const backend = await startServer();
  const listRequest = page.waitForRequest(`${backend.url}/alerts`);
  await page.goto("/more/alerts");
  const { authorization } = (await listRequest).headers();
  for (let index = 0; index < 10; index++) {
    await page.request.post(`${backend.url}/alerts`, {
      headers: { authorization },
      data: {
        id: crypto.randomUUID(),
        kind: index < 4 ? "below" : "above",
        thresholdFt: 578 + 4 * index,
      },
    });
  }
  await page.reload();
  await expect(page.getByText("You have all 10 alerts")).toBeVisible();
  await captureState("alerts-limit");
});

test("Alert Edit: each kind", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/more/alerts");
  await getButton(page, "Add an alert").click();
  await expect(page.getByText("Now 592.0")).toBeVisible();
  for (const kind of ["below", "above", "changes"]) {
    await page.getByRole("radio", { name: kind }).click();
    await captureState(`alert-edit-${kind}`);
  }
});

test("Alert Edit: invalid, already true and save failed", async ({
  page,
  startServer,
  setOffline,
  captureState,
}) => {
  await startServer();
  await page.goto("/more/alerts");
  await getButton(page, "Add an alert").click();
  await page.getByRole("textbox").fill("700");
  await page.getByRole("textbox").blur();
  await expect(page.getByText("Enter a level from 550 to 650 ft")).toBeVisible();
  await captureState("alert-edit-invalid");

  await page.getByRole("textbox").fill("593");
  await page.getByRole("textbox").blur();
  await expect(page.getByText("The lake is already below")).toBeVisible();
  await captureState("alert-edit-already-true");

  await setOffline(true);
  await getButton(page, "Save").click();
  await expect(page.getByText("Couldn’t save")).toBeVisible();
  await captureState("alert-edit-save-failed");
});

test("Alerts and Alert Edit: small phone", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto("/more/alerts");
  await addRule(page, "Is above", "594.25");
  await addRule(page, "Changes", "10");
  await captureState("small-alerts");

  await page.getByText("Above 594.25 ft").click();
  await expect(page.getByText("Edit alert")).toBeVisible();
  await captureState("small-alert-edit");

  await page.getByRole("textbox").focus();
  await expect(page.getByText("Now 592.0")).toBeHidden();
  await captureState("small-alert-edit-typing");
});
