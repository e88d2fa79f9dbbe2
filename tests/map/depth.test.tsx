import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { AccessibilityInfo } from "react-native";
import { advanceTime, serveConditions, setOnline } from "../support/app";
import { openMap, pressButton, pressMap } from "./support";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

// One row of 1 km cells: a bottom of 560 ft, a bottom of 593 ft, no data, and land.
jest.mock("@/depth/loaders", () => {
  const cells = Uint16Array.of(5600, 5930, 1, 0);
  const grid = { cellSizeM: 1000, originLat: 31.12, originLon: -97.51, rows: 1, cols: 4, cells };
  return { ...jest.requireActual("@/depth/loaders"), loadDepthGrid: () => grid };
});

const BOTTOM_560_FT = { latitude: 31.123184, longitude: -97.504116 };
const BOTTOM_593_FT = { latitude: 31.123, longitude: -97.495 };
const NO_DATA = { latitude: 31.123, longitude: -97.485 };
const LAND = { latitude: 31.123, longitude: -97.475 };

async function openDepthSheet(coordinate) {
  await openMap();
  await pressMap(coordinate);
}

test("a bottom of 560 ft at a level of 594 ft shows 34 ft and the coordinates", async () => {
  serveConditions({ levelFt: 594 });
  await openDepthSheet(BOTTOM_560_FT);

  expect((await screen.findByText("34")).parent).toHaveTextContent("34ft");
  expect(screen.getByText("31.12318, -97.50412")).toBeOnTheScreen();
  expect(screen.getByText("At today’s level, 594.0 ft")).toBeOnTheScreen();
  expect(screen.getByText("Estimate — not for navigation.")).toBeOnTheScreen();
});

test("Copy puts the coordinates on the clipboard and shows a toast", async () => {
  await openDepthSheet(BOTTOM_560_FT);
  await pressButton("Copy coordinates");

  expect(setStringAsync).toHaveBeenLastCalledWith("31.12318, -97.50412");
  expect(await screen.findByText("Copied")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Copied");
});

test("the toast disappears after 3 seconds", async () => {
  await openDepthSheet(BOTTOM_560_FT);
  await pressButton("Copy coordinates");
  await screen.findByText("Copied");
  await advanceTime(3000);

  expect(screen.queryByText("Copied")).not.toBeOnTheScreen();
});

test("a failed copy is reported", async () => {
  setStringAsync.mockRejectedValueOnce(new Error("Clipboard unavailable"));
  await openDepthSheet(BOTTOM_560_FT);
  await pressButton("Copy coordinates");

  expect(await screen.findByText("Couldn’t copy")).toBeOnTheScreen();
});

test("a bottom above the level is under 1 ft and likely dry", async () => {
  await openDepthSheet(BOTTOM_593_FT);

  expect((await screen.findByText("<1")).parent).toHaveTextContent("<1ft");
  expect(screen.getByText("Likely dry")).toBeOnTheScreen();
});

test("a cell with no data is Unknown", async () => {
  await openDepthSheet(NO_DATA);
  await screen.findByText("At today’s level, 592.0 ft");

  expect(screen.getByText("Unknown")).toBeOnTheScreen();
});

test("with no level, the legend says at pool and depth is Unknown", async () => {
  await setOnline(false);
  await openMap();
  expect(await screen.findByText("Depth at pool, ft")).toBeOnTheScreen();
  await pressMap(BOTTOM_560_FT);

  expect(await screen.findByText("Unknown")).toBeOnTheScreen();
});

test("offline, depth uses the cached level and names its date", async () => {
  await openMap();
  await screen.findByText("Estimated depth, ft");
  await setOnline(false);
  await openMap({ time: "2027-05-17T12:00:00-05:00" });
  await pressMap(BOTTOM_560_FT);

  expect(await screen.findByText("32")).toBeOnTheScreen();
  expect(screen.getByText("At 592.0 ft, as of May 15, 9:35 AM")).toBeOnTheScreen();
});

test("a press on land closes the sheet and shows the hint", async () => {
  await openDepthSheet(BOTTOM_560_FT);
  await pressMap(LAND);

  expect(await screen.findByText("Tap on the lake to see depth")).toBeOnTheScreen();
  expect(screen.queryByText("Estimated depth")).not.toBeOnTheScreen();
});

test("points and pins swap one sheet instead of stacking", async () => {
  await openDepthSheet(BOTTOM_560_FT);
  await pressMap(BOTTOM_593_FT);
  await screen.findByText("31.12300, -97.49500");
  await pressButton("BLORA West Ramp");
  await screen.findByRole("heading", { name: "BLORA West Ramp" });
  await pressButton("Close");

  expect(screen.getByRole("searchbox")).toBeOnTheScreen();
});

test("a link with an invalid coordinate shows the hint", async () => {
  await openMap({ url: "/depth?latitude=north&longitude=" });
  expect(await screen.findByText("Tap on the lake to see depth")).toBeOnTheScreen();
});
