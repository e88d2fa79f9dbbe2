import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { createQueryClient } from "@/api/queryClient";
import * as loaders from "@/depth/loaders";
import { assessPresent } from "@/scoring/assessment";
import { LaunchCard } from "@/shelter/components/LaunchCard";
import { ShelterNote } from "@/shelter/components/ShelterNote";
import { PLACES } from "../places/support";
import { buildConditions, NOW } from "../support/conditions";

const WESTCLIFF_RAMP = { latitude: 31.121059, longitude: -97.517917 };
const EAST_WIND = buildConditions({ windMph: 15, windDirDeg: 90 });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.restoreAllMocks());

async function renderWithConditions(element, conditions) {
  const client = createQueryClient();
  client.setQueryData(["conditions"], conditions);
  client.setQueryData(["places"], PLACES);
  await render(<QueryClientProvider client={client}>{element}</QueryClientProvider>);
}

describe("ShelterNote", () => {
  test("gives the rating and the fetch of an exposed position", async () => {
    await renderWithConditions(<ShelterNote {...WESTCLIFF_RAMP} />, EAST_WIND);

    expect(screen.getByText("Exposed")).toBeOnTheScreen();
    expect(screen.getByText(/15 mph E wind crosses 1.8 mi of open water/)).toBeOnTheScreen();
  });

  test("warns paddlers when the wind is offshore", async () => {
    const westWind = { ...EAST_WIND, windDirDeg: 270 };
    await renderWithConditions(<ShelterNote {...WESTCLIFF_RAMP} />, westWind);

    expect(screen.getByText(/Paddlers: the wind blows away from shore here/)).toBeOnTheScreen();
  });

  test("renders nothing in light wind", async () => {
    await renderWithConditions(<ShelterNote {...WESTCLIFF_RAMP} />, buildConditions());

    expect(screen.toJSON()).toBeNull();
  });

  test("renders nothing away from the water", async () => {
    await renderWithConditions(<ShelterNote latitude={31.3246} longitude={-97.4697} />, EAST_WIND);

    expect(screen.toJSON()).toBeNull();
  });
});

describe("LaunchCard", () => {
  /** Whether the grid had been requested at each commit. */
  async function listGridUseByCommit(conditions) {
    const loadDepthGrid = jest.spyOn(loaders, "loadDepthGrid");
    const gridUseByCommit = [];
    await renderWithConditions(
      <Profiler
        id="card"
        onRender={() => gridUseByCommit.push(loadDepthGrid.mock.calls.length > 0)}
      >
        <LaunchCard conditions={conditions} assessment={assessPresent(conditions, Date.now())} />
      </Profiler>,
      conditions,
    );
    return gridUseByCommit;
  }

  test("loads the grid only after its first commit", async () => {
    expect((await listGridUseByCommit(EAST_WIND)).slice(0, 2)).toEqual([false, true]);
  });

  test("never loads the grid in light wind", async () => {
    expect((await listGridUseByCommit(buildConditions())).at(-1)).toBe(false);
  });
});
