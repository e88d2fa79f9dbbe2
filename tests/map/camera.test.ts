import { centerCameraAboveSheet, fitCameraToCoordinates, isVisibleAboveSheet } from "@/map/camera";
import { projectToScreen } from "@/map/projection";

const VIEWPORT = { width: 400, height: 800, padding: { top: 150, bottom: 150 } };
const SOUTHEAST = { latitude: 31.1, longitude: -97.4 };
const CAMERA = { center: { latitude: 31.12, longitude: -97.5 }, zoom: 14 };

test("wide bounds fill the viewport's width", () => {
  const camera = fitCameraToCoordinates(
    [{ latitude: 31.2, longitude: -97.7 }, SOUTHEAST],
    VIEWPORT,
  );
  expect(projectToScreen(SOUTHEAST, camera, VIEWPORT).x).toBeCloseTo(400);
});

test("tall bounds stay clear of the controls", () => {
  const camera = fitCameraToCoordinates(
    [{ latitude: 31.4, longitude: -97.5 }, SOUTHEAST],
    VIEWPORT,
  );
  expect(projectToScreen(SOUTHEAST, camera, VIEWPORT).y).toBeCloseTo(634);
});

test("a selection is centered between the controls and the sheet", () => {
  const camera = centerCameraAboveSheet(CAMERA, VIEWPORT, 350);
  expect(projectToScreen(CAMERA.center, camera, VIEWPORT).y).toBeCloseTo(250);
});

test.each([
  [500, true],
  [410, false],
  [350, false],
])("with the sheet's top at %i, visibility at y = 400 is %s", (sheetTop, expected) => {
  expect(isVisibleAboveSheet(CAMERA.center, CAMERA, VIEWPORT, sheetTop)).toBe(expected);
});
