import { act } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

/** The worklets mock delivers callbacks in a microtask, which fake timers hold back. */
function dispatchGestureEvent(dispatch) {
  return act(() => {
    dispatch();
    jest.runAllTicks();
  });
}

/** Activates the mounted chart's drag gesture at `x`. It needs fake timers. */
export async function startChartDrag(x) {
  const controller = createGestureController("chart-drag");
  await dispatchGestureEvent(() => controller.begin({ x }));
  await dispatchGestureEvent(() => controller.activate({ x }));
  return {
    moveTo: (nextX) => dispatchGestureEvent(() => controller.update({ x: nextX })),
    release: () => dispatchGestureEvent(() => controller.end()),
  };
}
