import { selectDepthLabels } from "@/map/depthLabels";
import { buildDepthOverlay } from "@/map/depthOverlay";

const CENTER = { latitude: 31.12, longitude: -97.5 };
const VIEWPORT = { width: 400, height: 800, padding: { top: 0, bottom: 0 } };

/** The fill of the band between 564 and 559 ft. */
function getBandFill(levelFt, opacity = 1) {
  const features = [{ properties: { upperElevFt: 564, lowerElevFt: 559 } }];
  return buildDepthOverlay({ bands: { features } }, levelFt, opacity).features[0].properties.fill;
}

function listLabelDepths({ levelFt = 592, zoom = 15, ...anchorValues }) {
  const anchor = { ...CENTER, elevationFt: 564, spacingM: 1000, ...anchorValues };
  const labels = selectDepthLabels([anchor], levelFt, { center: CENTER, zoom }, VIEWPORT);
  return labels.map(({ depthFt }) => depthFt);
}

test.each([
  [611.5, "rgba(62, 154, 214, 1.00)"],
  [581.5, "rgba(134, 205, 235, 1.00)"],
  [561.5, "rgba(217, 198, 154, 1.00)"],
])("at a level of %d ft, the band is %s", (levelFt, expectedFill) => {
  expect(getBandFill(levelFt)).toBe(expectedFill);
});

test("an opacity of 0 is transparent", () => {
  expect(getBandFill(581.5, 0)).toBe("rgba(134, 205, 235, 0.00)");
});

test("a label follows the level", () => {
  expect(listLabelDepths({ levelFt: 592 })).toEqual([28]);
  expect(listLabelDepths({ levelFt: 578.6 })).toEqual([15]);
});

test.each([
  ["on a dry contour", { levelFt: 563 }],
  ["below zoom 13.5", { zoom: 13.4 }],
  ["off screen", { longitude: -97.4 }],
  ["that is too near another for the zoom", { spacingM: 100 }],
])("a label %s is omitted", (_description, values) => {
  expect(listLabelDepths(values)).toEqual([]);
});
