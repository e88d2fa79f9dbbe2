export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

/** Leaves every request unsent. A request that hung would time out during a slow capture. */
export async function suspendRequests(page) {
  await page.addInitScript(() => (XMLHttpRequest.prototype.send = () => undefined));
}

/** Scrolls Today until the card titled `title` is just below the compact title bar. */
export async function scrollToCard(page, title) {
  await page.getByText(title, { exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "116px";
    heading.scrollIntoView();
  });
}
