import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { savePlace } from "@/places/savedPlaces";
import { PLACES } from "../places/support";
import { advanceTime, api, openApp, serveConditions } from "../support/app";
import { buildWeatherAlert, NOW } from "../support/conditions";

const WEST_WIND = { windMph: 15, windDirDeg: 270 };

const findRampRows = () => screen.findAllByRole("button", { name: /Ramp/ });

async function openToday(conditions) {
  serveConditions(conditions);
  await openApp();
  await screen.findByRole("heading", { name: "Lake level" });
  await advanceTime(100);
}

test("lists three ramps for the wind", async () => {
  await openToday(WEST_WIND);

  expect(await screen.findByText("Calmest in this 15 mph W wind")).toBeOnTheScreen();
  expect(await findRampRows()).toHaveLength(3);
});

test("warns paddlers of the offshore wind", async () => {
  await openToday(WEST_WIND);

  expect(await screen.findByText(/away from shore at Westcliff Park Ramp/)).toBeOnTheScreen();
});

test("ranks a saved sheltered ramp first", async () => {
  await savePlace("blora-east-ramp");
  await openToday(WEST_WIND);
  await screen.findByText("Sheltered · Saved");

  expect((await findRampRows())[0]).toHaveTextContent(/BLORA East Ramp/);
});

test("leaves out ramps that the operator has closed", async () => {
  const status = { value: "closed", setAt: NOW, levelFt: 592 };
  const body = PLACES.map((place) =>
    place.id.startsWith("leona-park") ? place : { ...place, status },
  );
  api.setResponse("GET /places", { body });
  await openToday(WEST_WIND);
  await screen.findByText("Leona Park Ramp");

  expect(await findRampRows()).toHaveLength(1);
});

test("a row opens its ramp on the map", async () => {
  await openToday(WEST_WIND);
  const navigate = jest.spyOn(router, "navigate");
  await fireEvent.press(await screen.findByRole("button", { name: /Westcliff Park Ramp/ }));

  expect(navigate).toHaveBeenCalledWith({
    pathname: "/map",
    params: { placeId: "westcliff-park-ramp" },
  });
});

test.each([
  ["in a 9 mph wind", { windMph: 9 }],
  ["under a warning", { weatherAlerts: [buildWeatherAlert("Tornado Warning")] }],
  ["in freezing weather", { tempF: 30 }],
])("is hidden %s", async (_description, values) => {
  await openToday({ ...WEST_WIND, ...values });

  expect(screen.queryByText("Where to launch")).not.toBeOnTheScreen();
});
