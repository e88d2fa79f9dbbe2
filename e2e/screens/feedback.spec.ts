import { expect, test } from "../support/fixtures";

async function submitMessage(page, message) {
  await page.getByLabel("Message").fill(message);
  await page.getByRole("button", { name: "Send" }).click();
}

test("Feedback: blank and invalid", async ({ page, startServer, captureState }) => {
  await startServer();
  await page.goto("/more/feedback");
  await expect(page.getByText("0 of 2,000")).toBeVisible();
  await captureState("feedback-blank");

  await submitMessage(page, "Hi");
  await expect(page.getByText("Write at least 5 characters.")).toBeVisible();
  await captureState("feedback-invalid");
});

test("Feedback: queued, sent and rejected", async ({
  page,
  startServer,
  setOffline,
  captureState,
}) => {
  const backend = await startServer();
  await page.goto("/more/feedback");
  await setOffline(true);
  await submitMessage(page, "Could you add the water temperature? It decides where the bass are.");
  await expect(page.getByText("Saved on your phone")).toBeVisible();
  await captureState("feedback-queued");

  await setOffline(false);
  await expect(page.getByText("Your feedback was sent.")).toBeVisible();
  await captureState("feedback-sent");

  await page.getByRole("button", { name: "Write another" }).click();
  await page.getByRole("radio", { name: "Bug" }).click();
  // The form accepts only what the server does, so the request is altered in transit.
  await page.route(`${backend.url}/feedback`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), message: "The" } }),
  );
  await submitMessage(page, "The Westcliff ramp pin is in the wrong cove.");
  await expect(page.getByText("Not sent")).toBeVisible();
  await captureState("feedback-rejected");
});
