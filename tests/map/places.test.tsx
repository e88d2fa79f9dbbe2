import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";
import { serveConditions, setOnline } from "../support/app";
import { listPinLabels, mapProps, openMap, pressButton } from "./support";

const findSheet = (name) => screen.findByRole("heading", { name });
const openPlace = (placeId) => openMap({ url: `/map?placeId=${placeId}` });

test("a pin opens its Place sheet with no network", async () => {
  await setOnline(false);
  await openMap();
  await pressButton("BLORA West Ramp");

  expect(await findSheet("BLORA West Ramp")).toBeOnTheScreen();
  expect(screen.getByText("Status unknown")).toBeOnTheScreen();
});

test("the Place sheet lists amenities", async () => {
  await openPlace("franks-marina");
  expect(
    await screen.findByText("Fuel · Wet slips · Boat rental · Paddle rental"),
  ).toBeOnTheScreen();
});

test("a ramp in a drought is likely closed, with the evidence", async () => {
  serveConditions({ levelFt: 578.6 });
  await openPlace("owl-creek-park-ramp");

  expect(await screen.findByText("Likely closed")).toBeOnTheScreen();
  expect(
    screen.getByText("The lake is at 578.6 ft. This ramp was closed at 579.8 ft in July 2023."),
  ).toBeOnTheScreen();
});

test("a cluster zooms in until it splits", async () => {
  await openMap();
  expect(listPinLabels()).not.toContain("Owl Creek Park");
  await pressButton("Owl Creek Park Ramp and 1 more");

  expect(listPinLabels()).toEqual(
    expect.arrayContaining(["Owl Creek Park", "Owl Creek Park Ramp"]),
  );
});

test("places that share a coordinate are reachable from one pin", async () => {
  await openMap();
  await pressButton("Belton Lakeview Park Ramp and 2 more");
  await pressButton("Also here: Frank’s Marina");

  expect(await findSheet("Frank’s Marina")).toBeOnTheScreen();
});

test("a second pin swaps the sheet instead of stacking", async () => {
  await openMap();
  await pressButton("BLORA West Ramp");
  await pressButton("Mother Neff State Park");
  await findSheet("Mother Neff State Park");
  await pressButton("Close");

  expect(screen.getByRole("searchbox")).toBeOnTheScreen();
});

test("a placeId link centers the place", async () => {
  await openPlace("rogers-park-ramp");
  await findSheet("Rogers Park Ramp");

  expect(mapProps.targetCamera).toEqual({
    center: { latitude: expect.closeTo(31.160924, 5), longitude: expect.closeTo(-97.480216, 5) },
    zoom: 13.2,
  });
});

test("the same placeId link works a second time", async () => {
  await openPlace("rogers-park-ramp");
  await pressButton("Close");
  const firstCamera = mapProps.targetCamera;
  await act(() => router.navigate("/more"));
  await act(() => router.navigate("/map?placeId=rogers-park-ramp"));

  expect(await findSheet("Rogers Park Ramp")).toBeOnTheScreen();
  expect(mapProps.targetCamera).not.toBe(firstCamera);
});

test("a link to a removed place says so", async () => {
  await openPlace("removed-ramp");
  expect(await findSheet("This place is no longer listed")).toBeOnTheScreen();
});

test("Directions opens the phone's maps app", async () => {
  await openPlace("rogers-park-ramp");
  await pressButton("Directions");

  const expectedUrl = Platform.select({
    ios: "https://maps.apple.com/?daddr=31.160924,-97.480216&dirflg=d",
    android: "geo:31.160924,-97.480216?q=31.160924,-97.480216(Rogers%20Park%20Ramp)",
  });
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
});

test("Directions shows the coordinates when no maps app opens", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
  await openPlace("rogers-park-ramp");
  await pressButton("Directions");

  expect(
    await screen.findByText("Couldn’t open a maps app. This place is at 31.160924, -97.480216."),
  ).toBeOnTheScreen();
});

test("a failed save is reported", async () => {
  await setOnline(false);
  await openPlace("rogers-park-ramp");
  await findSheet("Rogers Park Ramp");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await pressButton("Save");

  expect(await screen.findByText(/Couldn’t update your saved places/)).toBeOnTheScreen();
});

test("a phone number opens the dialer", async () => {
  await openPlace("franks-marina");
  await pressButton("Call 254-939-7443");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:2549397443");
});
