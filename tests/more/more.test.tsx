import { fireEvent, screen } from "@testing-library/react-native";
import { openApp } from "../support/app";

test.each([
  [/^Alerts/, "/more/alerts"],
  [/^Saved places/, "/more/saved-places"],
  [/^Widgets and voice/, "/more/widgets"],
  [/^Feedback/, "/more/feedback"],
  [/^About/, "/more/about"],
])("the row %s opens %s", async (name, pathname) => {
  await openApp({ url: "/more" });
  await fireEvent.press(screen.getByRole("button", { name }));

  expect(screen).toHavePathname(pathname);
});
