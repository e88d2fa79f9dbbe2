import { expect } from "./fixtures";

export const FIVE_YEARS = { historyDays: 2000 };

export async function selectRange(page, name) {
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("slider", { name: `over ${name}` })).toBeVisible();
}

/** Presses the chart and drags to `x` points from its left edge, without releasing. */
export async function dragChartTo(page, x) {
  const box = await page.getByRole("slider").boundingBox();
  await page.mouse.move(box.x + x + 40, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + x, box.y + 100, { steps: 4 });
}
