import { screen } from "@testing-library/react-native";
import { savePlace } from "@/places/savedPlaces";
import { serveConditions } from "../support/app";
import { listPinLabels, openMap, pressButton } from "./support";

const openSavedPlaces = () => openMap({ url: "/more/saved-places" });

test("the empty state links to the map", async () => {
  await openSavedPlaces();
  await pressButton("Open the map");

  expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
});

test("a place saved on the map is listed after a restart", async () => {
  await openMap({ url: "/map?placeId=franks-marina" });
  await pressButton("Save");
  await screen.findByRole("button", { name: "Saved" });
  await openSavedPlaces();

  expect(await screen.findByText("Frank’s Marina")).toBeOnTheScreen();
});

test("a saved place opens on the map", async () => {
  await savePlace("franks-marina");
  await openSavedPlaces();
  await pressButton(/^Frank’s Marina/);

  expect(await screen.findByRole("heading", { name: "Frank’s Marina" })).toBeOnTheScreen();
  expect(listPinLabels()).toContain("Frank’s Marina, selected");
});

test("a saved ramp shows its status", async () => {
  serveConditions({ levelFt: 578.6 });
  await savePlace("owl-creek-park-ramp");
  await openSavedPlaces();

  expect(await screen.findByText("Likely closed")).toBeOnTheScreen();
});

test("Remove unsaves a place", async () => {
  await savePlace("franks-marina");
  await openSavedPlaces();
  await pressButton("Remove Frank’s Marina");

  expect(await screen.findByText("No saved places yet")).toBeOnTheScreen();
});

test("a saved place that was removed from the list is omitted", async () => {
  await savePlace("removed-ramp");
  await savePlace("franks-marina");
  await openSavedPlaces();

  expect(await screen.findAllByRole("button", { name: /^Remove/ })).toHaveLength(1);
});
