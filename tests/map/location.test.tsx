import { screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking } from "react-native";
import { advanceTime, returnToApp } from "../support/app";
import { mapProps, openMap, pressButton } from "./support";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function setPermission(status) {
  const permission = { status, granted: status === "granted" };
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockClear().mockResolvedValue(permission);
}

function setPosition(latitude, longitude) {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });
}

async function openMapAndLocate() {
  await openMap();
  await pressButton(/^Show my location/);
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  setPermission("granted");
  setPosition(31.13, -97.51);
});

test("permission is requested on first use, not when the map opens", async () => {
  setPermission("undetermined");
  await openMap();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await pressButton("Show my location");

  await waitFor(() => expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1));
});

test("Locate shows and centers a user on the lake", async () => {
  await openMapAndLocate();

  expect(await screen.findByRole("img", { name: "Your location" })).toBeOnTheScreen();
  expect(mapProps.targetCamera.center).toEqual({
    latitude: expect.closeTo(31.13, 5),
    longitude: expect.closeTo(-97.51, 5),
  });
});

test("a user in Austin gets the distance, and the lake stays in view", async () => {
  setPosition(30.2672, -97.7431);
  await openMapAndLocate();

  expect(await screen.findByText("You’re about 58 mi from Belton Lake")).toBeOnTheScreen();
  expect(mapProps.targetCamera.center.latitude).toBeCloseTo(31.2, 1);
});

test("a denied permission links to system settings", async () => {
  setPermission("denied");
  await openMapAndLocate();
  await screen.findByText("Location is off for Lake Day");
  await pressButton("Open Settings");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("the grayed button recovers when permission is granted in settings", async () => {
  setPermission("denied");
  await openMap();
  await screen.findByRole("button", { name: "Show my location, not allowed" });
  setPermission("granted");
  await returnToApp();

  expect(await screen.findByRole("button", { name: "Show my location" })).toBeOnTheScreen();
});

test("Locate says when location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await openMapAndLocate();

  expect(await screen.findByText("Location services are off")).toBeOnTheScreen();
});

test("Locate times out after 15 seconds without a fix", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await openMapAndLocate();
  await advanceTime(15_000);

  expect(await screen.findByText("Couldn’t find your location. Try again.")).toBeOnTheScreen();
});
