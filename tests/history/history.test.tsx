import { fireEvent, screen } from "@testing-library/react-native";
import * as chartGeometry from "@/charts/geometry";
import { api, openApp, setOnline } from "../support/app";
import { startChartDrag } from "../charts/startChartDrag";
import { buildDailyHistory, buildHourlyHistory } from "./buildHistory";

const HIDDEN = { includeHiddenElements: true };

const HISTORIES = {
  "7d": buildHourlyHistory({
    levels: [593.4, 590.3, null, 592.4],
    flows: [
      [-35, 0],
      [120, 250],
      [null, 310],
    ],
  }),
  "30d": buildHourlyHistory({ levels: [596.6] }),
  "1y": buildDailyHistory({ levels: [588.5, ...Array(365).fill(593)] }),
  "5y": buildDailyHistory({ levels: [609.1, 578.6, ...Array(1825).fill(593)] }),
};

const selectOption = (name) => fireEvent.press(screen.getByRole("radio", { name }));
const findChart = (name) => screen.findByRole("adjustable", { name });
const getRow = (title) => screen.getByText(title).parent.parent;

async function openHistory() {
  await openApp({ url: "/history" });
  await findChart(/7 days/);
  await screen.findByText("588.5 ft");
}

async function openFiveYears() {
  await openHistory();
  await selectOption("5 years");
  return findChart("Lake level over 5 years: between 578.6 and 609.1 ft");
}

beforeEach(() => {
  api.setResponse("GET /history", ({ url }) => ({
    body: HISTORIES[url.searchParams.get("range")],
  }));
});

describe("level", () => {
  test("shows daily points from five years ago, with the pool line", async () => {
    const chart = await openFiveYears();
    await startChartDrag(0);

    expect(chart).toHaveAccessibilityValue({
      max: 1826,
      text: "Lake level, May 15, 2022: 609.1 ft",
    });
    expect(screen.getByText("Pool 594", HIDDEN)).toBeOnTheScreen();
  });

  test("shows the date and the level under the finger", async () => {
    await openFiveYears();
    await startChartDrag(0);

    expect(screen.getByText("Sun, May 15, 2022")).toBeOnTheScreen();
    expect(screen.getByText("609.1")).toBeOnTheScreen();
    expect(screen.getByText("+15.1 ft from pool")).toBeOnTheScreen();
  });

  test("returns to the latest reading on release", async () => {
    await openHistory();
    const drag = await startChartDrag(0);
    await drag.release();

    expect(screen.getByText("Sat, May 15, 9:00 AM")).toBeOnTheScreen();
  });

  test("reports no level while the finger is over a gap", async () => {
    await openHistory();
    await startChartDrag(0);

    expect(screen.getByText("Not reported")).toBeOnTheScreen();
  });

  test("does not rebuild the path while scrubbing", async () => {
    const buildChartGeometry = jest.spyOn(chartGeometry, "buildChartGeometry");
    await openFiveYears();
    expect(buildChartGeometry).toHaveBeenCalled();
    buildChartGeometry.mockClear();

    const drag = await startChartDrag(0);
    for (const x of [50, 100, 150, 0]) await drag.moveTo(x);

    expect(screen.getByText("609.1")).toBeOnTheScreen();
    expect(buildChartGeometry).not.toHaveBeenCalled();
  });

  test("lists the highest, lowest and average level, and the level a year ago", async () => {
    await openHistory();

    expect(getRow("Highest")).toHaveTextContent("HighestMay 15, 6:00 AM593.4 ft");
    expect(getRow("Lowest")).toHaveTextContent("LowestMay 15, 7:00 AM590.3 ft");
    expect(getRow("Average")).toHaveTextContent("Average592.0 ft");
    expect(getRow("A year ago")).toHaveTextContent("A year agoMay 15, 2026588.5 ft");
  });
});

test("compares inflow with outflow on the flow chart", async () => {
  await openHistory();
  await selectOption("Flow");

  const summary =
    "Inflow over 7 days: between −35 and 120 cfs. Outflow over 7 days: between 0 and 310 cfs";
  expect(await findChart(summary)).toBeOnTheScreen();
});

test("says that there is no history when a range has levels but no flows", async () => {
  await openHistory();
  await selectOption("Flow");
  await selectOption("30 days");

  expect(await screen.findByText("No history for this range")).toBeOnTheScreen();
});

test("loads the chart when a failed request is tried again", async () => {
  api.setResponse("GET /history", { status: 500 });
  await openApp({ url: "/history" });
  await screen.findByText("Can’t load this history");
  api.setResponse("GET /history", { body: HISTORIES["7d"] });
  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await findChart(/7 days/)).toBeOnTheScreen();
});

describe("after a restart offline a month later", () => {
  beforeEach(async () => {
    await openFiveYears();
    await setOnline(false);
    await openApp({ url: "/history", time: "2027-06-15T09:41:00-05:00" });
  });

  test("opens each cached range and says how old it is", async () => {
    await findChart("Lake level over 7 days: between 590.3 and 593.4 ft");
    await selectOption("5 years");

    expect(await findChart(/5 years/)).toBeOnTheScreen();
    expect(screen.getByText("Showing history as of May 15")).toBeOnTheScreen();
  });

  test("asks for a connection for a range that was never loaded", async () => {
    await selectOption("30 days");

    expect(await screen.findByText(/Connect once to load this history/)).toBeOnTheScreen();
  });
});

describe("Today", () => {
  const findSparkline = () =>
    screen.findByRole("button", { name: "Lake level over 7 days: between 590.3 and 593.4 ft" });

  test("opens History from the sparkline", async () => {
    await openApp();
    await fireEvent.press(await findSparkline());

    expect(await findChart(/7 days/)).toBeOnTheScreen();
  });

  test("requests only the sparkline's range at launch", async () => {
    await openApp();
    await findSparkline();

    expect(api.getRequests("GET /history").map(({ url }) => url.search)).toEqual(["?range=7d"]);
    expect(screen.queryByRole("adjustable", { name: /Lake level/, ...HIDDEN })).toBeNull();
  });
});
