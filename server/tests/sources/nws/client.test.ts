import { expect, test } from "vitest";
import { startAgencyMock } from "../../support/agency.ts";

const FORECAST = {
  properties: {
    updateTime: "2027-01-09T10:00:00Z",
    periods: [
      {
        name: "Tonight",
        startTime: "2027-01-09T18:00:00-06:00",
        endTime: "2027-01-10T06:00:00-06:00",
        temperature: { unitCode: "wmoUnit:degC", value: 10 },
      },
    ],
  },
};

const STATIONS = {
  features: [
    { geometry: { coordinates: [-97.68, 31.08] }, properties: { stationIdentifier: "KILE" } },
    { geometry: { coordinates: [-97.41, 31.15] }, properties: { stationIdentifier: "KTPL" } },
  ],
};

function buildPoint(request, gridName) {
  const gridUrl = `http://${request.host}/${gridName}`;
  const observationStations = `${gridUrl}/stations`;
  return { properties: { forecast: gridUrl, forecastGridData: gridUrl, observationStations } };
}

/** Each working station reports its own identifier as the sky. */
function startStationsMock(workingStationIds) {
  return startAgencyMock((request, response) => {
    const [, resource, stationId] = request.path.split("/");
    const properties = { timestamp: "2027-01-09T10:00:00Z", textDescription: stationId };
    if (resource === "points") response.json(buildPoint(request, "grid"));
    else if (resource === "grid") response.json(STATIONS);
    else if (workingStationIds.includes(stationId)) response.json({ features: [{ properties }] });
    else response.status(404).end();
  });
}

test("sends the Accept and User-Agent headers", async () => {
  const { nws, requests } = await startAgencyMock(
    (_request, response) => response.json({ features: [] }),
    { NWS_USER_AGENT: "Lake Day (test)" },
  );
  await nws.fetchAlerts();
  expect(requests[0].headers).toMatchObject({
    accept: "application/geo+json",
    "user-agent": "Lake Day (test)",
  });
});

test("requests alerts for Bell and Coryell counties", async () => {
  const { nws, requests } = await startAgencyMock((_, response) => response.json({ features: [] }));
  await nws.fetchAlerts();
  expect(requests[0].query).toEqual({ zone: "TXZ158,TXC027,TXZ157,TXC099" });
});

test("resolves the point again when its grid cell returns 404", async () => {
  let gridName = "old-grid";
  const { nws } = await startAgencyMock((request, response) => {
    if (request.path.startsWith("/points")) response.json(buildPoint(request, gridName));
    else if (request.path === `/${gridName}`) response.json(FORECAST);
    else response.status(404).end();
  });
  await nws.fetchForecast();
  gridName = "new-grid";

  expect((await nws.fetchForecast()).periods).toMatchObject([{ name: "Tonight", tempF: 50 }]);
});

test("resolves the point again only once", async () => {
  const { nws, requests } = await startAgencyMock((request, response) =>
    request.path === "/grid"
      ? response.status(404).end()
      : response.json(buildPoint(request, "grid")),
  );
  await expect(nws.fetchForecast()).rejects.toMatchObject({ status: 404 });
  expect(requests).toHaveLength(4);
});

test("orders observations by station distance", async () => {
  const { nws } = await startStationsMock(["KILE", "KTPL"]);
  expect(await nws.fetchObservations()).toMatchObject([{ sky: "KTPL" }, { sky: "KILE" }]);
});

test("uses the next station when the nearest fails", async () => {
  const { nws } = await startStationsMock(["KILE"]);
  expect(await nws.fetchObservations()).toMatchObject([{ sky: "KILE" }]);
});

test("rejects when no station answers", async () => {
  const { nws } = await startStationsMock([]);
  await expect(nws.fetchObservations()).rejects.toBeInstanceOf(AggregateError);
});
