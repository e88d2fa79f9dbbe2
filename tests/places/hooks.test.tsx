import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { createQueryClient } from "@/api/queryClient";
import { usePlaces } from "@/places/hooks/usePlaces";
import { useSavedPlaces } from "@/places/hooks/useSavedPlaces";
import { savePlace, unsavePlace } from "@/places/savedPlaces";
import { advanceTime, api } from "../support/app";
import { restartStores } from "../support/restartableStores";
import { buildPlace } from "./support";

const MARINA = buildPlace("franks-marina", { name: "Renamed Marina" });

beforeEach(() => jest.useFakeTimers());

/** Renders the hooks as a newly started app does, an hour later, and waits for the request. */
async function renderPlaceHooks() {
  restartStores();
  jest.setSystemTime(Date.now() + 3_600_000);
  const requestCount = api.getRequests("GET /places").length;
  const client = createQueryClient();
  const { result } = await renderHook(() => ({ places: usePlaces(), ...useSavedPlaces() }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => {
    expect(api.getRequests("GET /places").length).toBeGreaterThan(requestCount);
    expect(client.isFetching()).toBe(0);
  });
  await advanceTime(100);
  return result;
}

const listSavedIds = (result) => result.current.savedPlaces.map(({ id }) => id);

describe("usePlaces", () => {
  test("returns the bundled places when the server has never answered", async () => {
    api.setResponse("GET /places", { status: 500 });

    expect((await renderPlaceHooks()).current.places).toHaveLength(40);
  });

  test("returns the server's list once it answers", async () => {
    api.setResponse("GET /places", { body: [MARINA] });

    expect((await renderPlaceHooks()).current.places).toEqual([MARINA]);
  });

  test.each([
    ["an error", { status: 500 }],
    ["a malformed list", { body: [{ id: "franks-marina" }] }],
  ])("keeps the last good list after a restart and %s", async (_description, response) => {
    api.setResponse("GET /places", { body: [MARINA] });
    await renderPlaceHooks();
    api.setResponse("GET /places", response);

    expect((await renderPlaceHooks()).current.places).toEqual([MARINA]);
  });
});

describe("useSavedPlaces", () => {
  test("lists the most recently saved place first after a restart", async () => {
    await savePlace("franks-marina");
    await savePlace("rogers-park");

    expect(listSavedIds(await renderPlaceHooks())).toEqual(["rogers-park", "franks-marina"]);
  });

  test("lists a place once when it is saved twice", async () => {
    await Promise.all([savePlace("rogers-park"), savePlace("rogers-park")]);

    expect(listSavedIds(await renderPlaceHooks())).toEqual(["rogers-park"]);
  });

  test("drops a place when it is unsaved", async () => {
    await savePlace("franks-marina");
    await savePlace("rogers-park");
    const result = await renderPlaceHooks();
    await act(() => unsavePlace("rogers-park"));

    expect(listSavedIds(result)).toEqual(["franks-marina"]);
  });

  test("omits a saved place that the server has removed", async () => {
    await savePlace("franks-marina");
    await savePlace("rogers-park");
    api.setResponse("GET /places", { body: [MARINA] });

    expect(listSavedIds(await renderPlaceHooks())).toEqual(["franks-marina"]);
  });
});
