import { expect, test } from "../support/fixtures";

const getStatus = (page, status) => page.getByText(status, { exact: true });

test("10 characters written offline are queued, survive a restart and are sent on reconnect", async ({
  page,
  startServer,
  setOffline,
}) => {
  await startServer();
  await page.goto("/more/feedback");
  await setOffline(true);
  await page.getByLabel("Message").fill("Great app!");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(getStatus(page, "Queued")).toBeVisible();
  await page.reload();
  await expect(getStatus(page, "Queued")).toBeVisible();

  await setOffline(false);

  await expect(getStatus(page, "Sent")).toBeVisible();
});

test("the server accepts the longest message that the form allows", async ({
  page,
  startServer,
}) => {
  await startServer();
  await page.goto("/more/feedback");
  await page.getByLabel("Message").fill(` ${"🐟".repeat(2000)}\n`);
  await page.getByRole("button", { name: "Send" }).click();

  await expect(getStatus(page, "Sent")).toBeVisible();
});
