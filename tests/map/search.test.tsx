import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { listPinLabels, openMap, pressButton, pressMap } from "./support";

const MARINA_NAMES = ["Frank’s Marina", "Morgan’s Point Resort Marina", "North Point Marina"];

async function typeQuery(query) {
  await fireEvent(screen.getByRole("searchbox"), "focus");
  await fireEvent.changeText(screen.getByRole("searchbox"), query);
}

beforeEach(() => openMap());

test("a result opens its Place sheet", async () => {
  await typeQuery("FRANKS");
  await fireEvent.press(within(screen.getByTestId("search-results")).getByRole("button"));

  expect(await screen.findByRole("heading", { name: "Frank’s Marina" })).toBeOnTheScreen();
});

test("an amenity query filters the pins", async () => {
  await typeQuery("fuel");
  expect(listPinLabels()).toEqual(MARINA_NAMES);
});

test("a map press closes the list and keeps the query", async () => {
  await typeQuery("fuel");
  await pressMap({ latitude: 31.12318, longitude: -97.50412 });

  expect(screen.queryByTestId("search-results")).not.toBeOnTheScreen();
  expect(screen.getByRole("searchbox")).toHaveDisplayValue("fuel");
});

if (Platform.OS === "android") {
  test("Back closes the list", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await typeQuery("fuel");
    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(handleBackPress);

    expect(screen.queryByTestId("search-results")).not.toBeOnTheScreen();
  });
}

test("a chip filters the pins by type", async () => {
  await fireEvent.press(screen.getByRole("radio", { name: "Marinas" }));
  expect(listPinLabels()).toEqual(MARINA_NAMES);
});

test("no match names the active filter", async () => {
  await fireEvent.press(screen.getByRole("radio", { name: "Marinas" }));
  await typeQuery("westcliff");

  expect(screen.getByText("No marinas match")).toBeOnTheScreen();
});

test("Show all places clears the query and the filter", async () => {
  await fireEvent.press(screen.getByRole("radio", { name: "Marinas" }));
  await typeQuery("westcliff");
  await pressButton("Show all places");

  expect(listPinLabels()).toContain("Mother Neff State Park");
});
