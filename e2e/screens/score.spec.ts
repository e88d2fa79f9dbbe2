import { expect, test } from "../support/fixtures";

test("Score Detail: overall and each activity", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/score");
  for (const name of ["Overall", "Fishing", "Skiing", "Boating", "Kayaking"]) {
    await page.getByRole("radio", { name }).click();
    await expect(page.getByText("Every score starts at")).toBeVisible();
    await captureState(`score-${name.toLowerCase()}`);
  }
});

test("Score Detail: clamped at 0", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "storm" });
  await page.goto("/score?subject=boating");
  await expect(page.getByText("A score stops at")).toBeVisible();
  await captureState("score-clamped");
});

test("Score Detail: no score", async ({ page, startServer, captureState }) => {
  await startServer({ scenario: "empty" });
  await page.goto("/score");
  await expect(page.getByRole("button", { name: "Check again" })).toBeVisible();
  await captureState("score-missing");
});
