import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openApp } from "../support/app";

jest.mock("@/widgets/components/WidgetsScreen", () => ({
  WidgetsScreen() {
    throw new Error("Injected rendering error");
  },
}));

const findTodayHeading = () => screen.findByRole("heading", { name: "A good lake day" });

describe("a bad deep link", () => {
  beforeEach(() => openApp({ url: "/no/such/screen" }));

  test("says that the link does not work", () => {
    expect(screen.getByRole("heading", { name: "That link doesn’t work" })).toBeOnTheScreen();
  });

  test("leads back to Today", async () => {
    await fireEvent.press(screen.getByRole("button", { name: "Go to Today" }));

    expect(await findTodayHeading()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe("a screen that throws", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test("is replaced by an explanation", async () => {
    await openApp({ url: "/more/widgets" });

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  });

  test("leads back to Today when it was the launch link", async () => {
    await openApp({ url: "/more/widgets" });
    await fireEvent.press(screen.getByRole("button", { name: "Go to Today" }));

    expect(await findTodayHeading()).toBeOnTheScreen();
  });

  test("leads back to Today when it was opened in the app", async () => {
    await openApp();
    await act(() => router.navigate("/more/widgets"));
    await fireEvent.press(screen.getByRole("button", { name: "Go to Today" }));

    expect(await findTodayHeading()).toBeOnTheScreen();
  });
});
