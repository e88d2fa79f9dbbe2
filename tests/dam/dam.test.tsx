import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { api, openApp, serveConditions } from "../support/app";
import { buildLakeTime } from "../support/conditions";

const FAILED_SOURCE = {
  sourceStatuses: [{ source: "usace", status: "error", lastSuccessAt: null }],
};

const openDam = () => openApp({ url: "/dam" });

test("shows the flows, the storage and the elevation", async () => {
  await openDam();

  for (const text of ["120", "310", "−190 cfs", "94", "408,266 acre-ft", "2.0 ft below pool"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("labels inflow as a daily mean", async () => {
  serveConditions({ observedAt: { inflowCfs: buildLakeTime("00:00") } });
  await openDam();

  expect(await screen.findByText("Yesterday’s average")).toBeOnTheScreen();
});

test("takes the trend from the measured change when net flow disagrees", async () => {
  serveConditions({ netCfs: -190, levelChange24hFt: 0.62 });
  await openDam();

  expect(await screen.findByText("The lake is up 0.62 ft in 24 hours")).toBeOnTheScreen();
});

test("says that the gates are closed at an outflow of 0", async () => {
  serveConditions({ outflowCfs: 0 });
  await openDam();

  expect(await screen.findByText("Gates closed · 9:35 AM")).toBeOnTheScreen();
});

test("does not call the gates closed when outflow is missing", async () => {
  serveConditions({ outflowCfs: null, netCfs: null });
  await openDam();

  const name = "Cross-section of Belton Dam. The lake is at 592.0 feet.";
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
});

test("shows the distance to the spillway above pool", async () => {
  serveConditions({ levelFt: 609.8, levelStatus: "flood" });
  await openDam();

  expect(await screen.findByText(/21\.2 ft below the spillway/)).toBeOnTheScreen();
});

test("is unavailable when the server fails and nothing is cached", async () => {
  api.setResponse("GET /conditions", { status: 500 });
  await openDam();

  expect(await screen.findByText("Dam data unavailable")).toBeOnTheScreen();
});

describe("when the dam source fails", () => {
  beforeEach(async () => {
    serveConditions({ ...FAILED_SOURCE, observedAt: { outflowCfs: "2027-05-14T18:00:00-05:00" } });
    await openDam();
  });

  test("shows Dam data unavailable with Retry", async () => {
    expect(await screen.findByText("Dam data unavailable")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("shows the last values with their dates", async () => {
    expect(await screen.findByText("310 cfs")).toBeOnTheScreen();
    expect(screen.getByText("Fri 6:00 PM")).toBeOnTheScreen();
  });

  test("Today still shows the level", async () => {
    await act(() => router.navigate("/"));

    expect(await screen.findByText(/^−2\.0 ft from pool/)).toBeOnTheScreen();
  });

  test("Retry shows the data once the source has recovered", async () => {
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    serveConditions();
    await fireEvent.press(retryButton);

    expect(await screen.findByText("Net flow")).toBeOnTheScreen();
  });
});
