import { expect, test } from "../support/fixtures";

test("Errors: a bad deep link", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/no/such/screen");
  await expect(page.getByRole("heading", { name: "That link doesn’t work" })).toBeVisible();
  await captureState("not-found");

  await page.getByRole("button", { name: "Go to Today" }).click();
  await expect(page.getByRole("button", { name: /Lake day score/ })).toBeVisible();
});

test("Errors: a screen that throws", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/");
  const dial = page.getByRole("button", { name: /Lake day score/ });
  await expect(dial).toBeVisible();
  // Today parses observation times while it renders, which it does every minute.
  const parseDate = await page.evaluateHandle(() => {
    const original = Date.parse;
    Date.parse = () => {
      throw new Error("Injected rendering error");
    };
    return original;
  });
  await page.clock.fastForward(60_000);
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await page.evaluate((original) => void (Date.parse = original), parseDate);
  await captureState("error-boundary");

  await page.getByRole("button", { name: "Go to Today" }).click();
  await expect(dial).toBeVisible();
});
