import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openApp } from "../support/app";

test.each(["/more/widgets", "/score", "/weather-alert"])(
  "the widget’s link returns to Today from %s",
  async (pathname) => {
    const addEventListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
    addEventListener.mockClear();
    await openApp();
    await screen.findByText("A good lake day");
    await act(() => router.navigate(pathname));

    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener({ url: "lakeday:///" })),
    );

    expect(await screen.findByRole("heading", { name: "A good lake day" })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  },
);
