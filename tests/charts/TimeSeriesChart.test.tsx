import "expo-router/testing-library";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { TimeSeriesChart } from "@/charts/components/TimeSeriesChart";
import { startChartDrag } from "./startChartDrag";

jest.mock("expo-haptics");

function ControlledChart({ data }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  return (
    <TimeSeriesChart
      data={data}
      height={200}
      selectedIndex={selectedIndex}
      onSelectIndex={setSelectedIndex}
      accessibilityLabel="Wind"
      describePoint={(index) => `Point ${index}`}
    />
  );
}

const getChart = () => screen.getByRole("adjustable", { name: "Wind" });

/** Renders evenly spaced points on a plot that is 300 pt wide. */
async function renderChart(pointCount) {
  const values = Array.from({ length: pointCount }, (_, index) => index);
  const data = { timesMs: values, series: [{ values, color: "water" }] };
  await render(<ControlledChart data={data} />, { wrapper: GestureHandlerRootView });
  await fireEvent(getChart(), "layout", { nativeEvent: { layout: { width: 346 } } });
}

async function performActions(...actionNames) {
  for (const actionName of actionNames) {
    await fireEvent(getChart(), "accessibilityAction", { nativeEvent: { actionName } });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("selects the point nearest to the finger", async () => {
  await renderChart(4);
  const drag = await startChartDrag(10);
  await drag.moveTo(160);

  expect(getChart()).toHaveAccessibilityValue({ text: "Point 2" });
});

test("selects the last point when the finger is beyond the plot", async () => {
  await renderChart(4);
  await startChartDrag(340);

  expect(getChart()).toHaveAccessibilityValue({ text: "Point 3" });
});

test("clears the selection on release", async () => {
  await renderChart(4);
  const drag = await startChartDrag(100);
  await drag.release();

  expect(getChart()).toHaveAccessibilityValue({ text: "No point selected" });
});

test("plays one haptic per 8 pt when the points are dense", async () => {
  await renderChart(301);
  const drag = createGestureController("chart-drag");
  await act(() => {
    drag.begin({ x: 0 });
    drag.activate({ x: 0 });
    for (let x = 1; x <= 20; x++) drag.update({ x });
    jest.runAllTicks();
  });

  expect(selectionAsync).toHaveBeenCalledTimes(3);
});

test.each([
  [24, ["increment", "increment"], "Point 1"],
  [24, ["decrement"], "Point 23"],
  [24, ["decrement", "increment"], "Point 23"],
  [1826, ["increment", "increment"], "Point 31"],
])("with %i points, the actions %j select %s", async (pointCount, actionNames, expected) => {
  await renderChart(pointCount);
  await performActions(...actionNames);

  expect(getChart()).toHaveAccessibilityValue({ text: expected });
});
