import { act, fireEvent, screen } from "@testing-library/react-native";
// This import mocks gesture-handler, so it must precede FakeLakeMap.
import { advanceTime, openApp } from "../support/app";
import { FakeLakeMap } from "../../dev/map/FakeLakeMap";

/** The props of the map's latest render, or undefined before the first. */
export let mapProps;

function SpiedLakeMap(props) {
  recordProps(props);
  return <FakeLakeMap {...props} />;
}

function recordProps(props) {
  mapProps = props;
}

export async function openMap(options = {}) {
  mapProps = undefined;
  await openApp({ url: "/map", services: { LakeMap: SpiedLakeMap }, ...options });
  await advanceTime(0);
}

export async function pressMap(coordinate) {
  await act(() => mapProps.onPress(coordinate));
}

/** Also finds the map's buttons under a sheet, which hides them from screen readers only. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole("button", { name, includeHiddenElements: true }));
}

export function listPinLabels() {
  return mapProps.markers.flatMap(({ action }) => action?.label ?? []).sort();
}
