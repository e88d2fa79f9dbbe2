import { expect } from "./fixtures";
import { getButton } from "./page";

/** Saves a rule through Alert Edit, starting on Alerts. */
export async function addRule(page, kind, threshold) {
  await getButton(page, "Add").click();
  await page.getByRole("radio", { name: kind }).click();
  await page.getByRole("textbox").fill(threshold);
  await getButton(page, "Save").click();
  await expect(page.getByRole("textbox")).toBeHidden();
}

/** Drags the row with this `title` to the left, which reveals its Delete button. */
export async function swipeRule(page, title) {
  const { x, y } = await page.getByText(title).boundingBox();
  await page.mouse.move(x + 190, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, `Delete ${title}`)).toBeVisible();
}
