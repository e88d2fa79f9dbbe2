import { expect } from "./fixtures";
import { getButton } from "./page";

/** A screen position while the whole lake is in view. */
export const OPEN_WATER = [242, 618];

export async function openMap(page, legendTitle = "Estimated depth, ft") {
  await page.goto("/map");
  await expect(page.getByText(legendTitle)).toBeVisible();
  // This pin is off screen until the map has been laid out.
  await expect(getButton(page, "Mother Neff State Park")).toBeInViewport();
}
