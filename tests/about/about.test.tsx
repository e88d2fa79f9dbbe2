import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { loadAnonId } from "@/device/anonId";
import { openApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime } from "../support/conditions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const openAbout = () => openApp({ url: "/more/about" });

test.each([
  ["Working", "Last fetched 9:35 AM", "ok", buildLakeTime("09:35")],
  ["Out of date", "Last fetched 5:00 AM", "ok", buildLakeTime("05:00")],
  ["Unavailable", "Last fetched 8:20 AM", "error", buildLakeTime("08:20")],
  ["Checking", "Not fetched yet", "pending", null],
])("shows a source as %j with %j", async (label, lastFetch, status, lastSuccessAt) => {
  serveConditions({ sourceStatuses: [{ source: "usgs", status, lastSuccessAt }] });
  await openAbout();

  expect(await screen.findByText(lastFetch)).toBeOnTheScreen();
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("copies the anonymous ID", async () => {
  await openAbout();
  await fireEvent.press(await screen.findByRole("button", { name: "Copy anonymous ID" }));

  expect(setStringAsync).toHaveBeenCalledWith(await loadAnonId());
});

test("names the sources and the ID on a first launch offline", async () => {
  await setOnline(false);
  await openAbout();

  expect(await screen.findByText("Your anonymous ID")).toBeOnTheScreen();
  expect(screen.getByText("U.S. Army Corps of Engineers")).toBeOnTheScreen();
});

test.each([
  ["says that depth is modeled", /Depth is modeled, not measured/],
  ["credits OpenStreetMap as its license requires", /© OpenStreetMap contributors \(ODbL\)/],
])("%s", async (_title, text) => {
  await openAbout();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
