import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { loadContourLayer, loadDepthGrid } from "@/depth/loaders";
import { updateLayerSettings } from "@/map/layerSettings";
import { serveConditions } from "../support/app";
import { listPinLabels, mapProps, openMap, pressButton, pressMap } from "./support";

jest.mock("@expo/ui/community/slider", () => ({ Slider: "Slider" }));
jest.mock("@/depth/loaders", () => {
  const loaders = jest.requireActual("@/depth/loaders");
  return {
    loadContourLayer: jest.fn(loaders.loadContourLayer),
    loadDepthGrid: jest.fn(loaders.loadDepthGrid),
  };
});

const OPEN_WATER = { latitude: 31.12318, longitude: -97.50412 };

async function openLoadedMap() {
  await openMap();
  await screen.findByText("Estimated depth, ft");
}

async function openLayers() {
  await openLoadedMap();
  await pressButton("Layers");
}

beforeEach(() => jest.clearAllMocks());

test("30% opacity and the satellite style persist after a restart", async () => {
  await openLayers();
  await fireEvent(screen.getByLabelText("Contour opacity"), "valueChange", 30);
  await fireEvent.press(screen.getByRole("radio", { name: "Satellite" }));
  await openLayers();

  expect(screen.getByText("30%")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Satellite" })).toBeChecked();
  expect(mapProps.mapStyle).toBe("satellite");
  expect(mapProps.overlay.features[0].properties.fill).toMatch(/, 0\.30\)$/);
});

test("turning contours off removes the overlay", async () => {
  await openLayers();
  await fireEvent(screen.getByLabelText("Depth contours"), "valueChange", false);

  expect(mapProps.overlay.features).toEqual([]);
});

test("turning pins off removes them", async () => {
  await openLayers();
  await fireEvent(screen.getByLabelText("Place pins"), "valueChange", false);

  expect(listPinLabels()).toEqual([]);
});

test("a linked place has a pin while pins are off", async () => {
  await updateLayerSettings({ pins: false });
  await openMap({ url: "/map?placeId=franks-marina" });
  await screen.findByRole("heading", { name: "Frank’s Marina" });

  expect(listPinLabels()).toEqual(["Frank’s Marina, selected"]);
});

test("a drought draws the shore band as sand and adds it to the legend", async () => {
  serveConditions({ levelFt: 578.6 });
  await openLoadedMap();

  expect(mapProps.overlay.features[0].properties.fill).toBe("rgba(217, 198, 154, 1.00)");
  expect(screen.getByText("Dry")).toBeOnTheScreen();
});

test("zooming in shows depth labels", async () => {
  await openLoadedMap();
  expect(screen.queryAllByText(/^\d+ ft$/)).toEqual([]);
  await act(() => mapProps.onCameraChange({ center: OPEN_WATER, zoom: 15 }));

  expect(screen.getAllByText(/^\d+ ft$/).length).toBeGreaterThan(5);
});

test("typing a search does not rebuild the contours", async () => {
  await openLoadedMap();
  const { overlay } = mapProps;
  await fireEvent.changeText(screen.getByRole("searchbox"), "franks");

  expect(listPinLabels()).toEqual(["Frank’s Marina"]);
  expect(mapProps.overlay).toBe(overlay);
});

test("opening a sheet does not rebuild the contours", async () => {
  await openLoadedMap();
  const { overlay } = mapProps;
  await pressMap(OPEN_WATER);
  await screen.findByRole("heading", { name: "Estimated depth" });

  expect(mapProps.overlay).toBe(overlay);
});

test("the map and the contours load on the first visit, not at launch", async () => {
  await openMap({ url: "/" });
  await screen.findByText("A good lake day");
  expect(mapProps).toBeUndefined();
  expect(loadContourLayer).not.toHaveBeenCalled();
  await act(() => router.navigate("/map"));

  expect(await screen.findByText("Estimated depth, ft")).toBeOnTheScreen();
});

test("the depth grid loads on the first press", async () => {
  await openLoadedMap();
  expect(loadDepthGrid).not.toHaveBeenCalled();
  await pressMap(OPEN_WATER);

  expect(loadDepthGrid).toHaveBeenCalled();
});

test("contours that are turned off are not loaded", async () => {
  await openLayers();
  await fireEvent(screen.getByLabelText("Depth contours"), "valueChange", false);
  loadContourLayer.mockClear();
  await openMap();

  expect(loadContourLayer).not.toHaveBeenCalled();
});
