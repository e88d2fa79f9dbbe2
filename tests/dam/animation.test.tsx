import { act, render, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { Profiler } from "react";
import { DamGraphic } from "@/dam/components/DamGraphic";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

// A host Path exposes the animated props that the real one would consume.
jest.mock("react-native-svg", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-svg"),
  Path: jest.requireActual("react-native").View,
}));

async function renderDam({ outflowCfs = 310, isFocused = true } = {}) {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(isFocused);
  const onRender = jest.fn();
  await render(
    <Profiler id="dam" onRender={onRender}>
      <DamGraphic levelFt={592} dam={{ storagePct: 94, inflowCfs: 0, outflowCfs }} />
    </Profiler>,
  );
  onRender.mockClear();
  await act(() => jest.advanceTimersByTime(300));
  return { onRender };
}

const getDashOffset = () =>
  screen.getByTestId("dam-current").props.jestAnimatedProps.value.strokeDashoffset;

afterEach(() => jest.useRealTimers());

test("the water moves without a React render", async () => {
  const { onRender } = await renderDam();

  expect(getDashOffset()).toBeLessThan(22);
  expect(onRender).not.toHaveBeenCalled();
});

test("the water pauses off screen", async () => {
  await renderDam({ isFocused: false });

  expect(getDashOffset()).toBe(22);
});

test("nothing flows when the gates are closed", async () => {
  await renderDam({ outflowCfs: 0 });

  expect(screen.queryByTestId("dam-current")).not.toBeOnTheScreen();
});
