import { describe, expect, test } from "vitest";
import { parseUsgsReadings } from "../../src/sources/usgs/parse.ts";
import { startAgencyMock } from "../support/agency.ts";

const FILTER = { locationId: "USGS-08102000", parameterCode: "62614", unit: "ft" };
const RANGE = { startMs: Date.parse("2027-01-08T00:00Z"), endMs: Date.parse("2027-01-09T00:00Z") };

function buildFeature(time, value, properties = {}) {
  return {
    properties: {
      time_series_id: "primary",
      monitoring_location_id: "USGS-08102000",
      parameter_code: "62614",
      time: `2027-01-08T${time}:00+00:00`,
      value,
      unit_of_measure: "ft",
      ...properties,
    },
  };
}

const parseValues = (features) => parseUsgsReadings(features, FILTER).map(({ value }) => value);

describe("parseUsgsReadings", () => {
  test("sorts rows by time", () => {
    const features = [buildFeature("12:15", "592.02"), buildFeature("12:00", "592.01")];
    expect(parseValues(features)).toEqual([592.01, 592.02]);
  });

  test.each([null, "", "Eqp"])("omits the value %j instead of reading it as 0", (value) => {
    const features = [buildFeature("12:00", "592.01"), buildFeature("12:15", value)];
    expect(parseValues(features)).toEqual([592.01]);
  });

  test("converts by the declared unit", () => {
    expect(parseValues([buildFeature("12:00", "181", { unit_of_measure: "m" })])).toEqual([593.83]);
  });

  test("rejects an unknown unit", () => {
    const features = [buildFeature("12:00", "592", { unit_of_measure: "yd" })];
    expect(() => parseValues(features)).toThrow('Cannot convert unit "yd" to ft');
  });

  test("ignores another site", () => {
    const features = [buildFeature("12:00", "622", { monitoring_location_id: "USGS-08104050" })];
    expect(parseValues(features)).toEqual([]);
  });

  test("prefers the time series with the newest reading", () => {
    const features = [
      buildFeature("12:00", "592.01"),
      buildFeature("12:15", "592.02"),
      buildFeature("12:00", "590", { time_series_id: "secondary" }),
    ];
    expect(parseValues(features)).toEqual([592.01, 592.02]);
  });

  test("throws when no row is valid", () => {
    expect(() => parseValues([{ properties: {} }])).toThrow(/Invalid USGS feature/);
  });
});

describe("fetchLevelReadings", () => {
  const buildPage = (request, feature) => ({
    features: [feature],
    links: [{ rel: "next", href: `http://${request.host}/next` }],
  });

  test("requests Belton Lake's elevation with the API key", async () => {
    const { usgs, requests } = await startAgencyMock(
      (_request, response) => response.json({ features: [] }),
      { USGS_API_KEY: "test-key" },
    );
    await usgs.fetchLevelReadings(RANGE);
    expect(requests[0].headers["x-api-key"]).toBe("test-key");
    expect(requests[0].query).toMatchObject({
      monitoring_location_id: "USGS-08102000",
      parameter_code: "62614",
      time: "2027-01-08T00:00:00.000Z/2027-01-09T00:00:00.000Z",
      limit: "10000",
    });
  });

  test("merges and sorts pages", async () => {
    const { usgs } = await startAgencyMock((request, response) =>
      response.json(
        request.path === "/next"
          ? { features: [buildFeature("12:00", "592.01")] }
          : buildPage(request, buildFeature("12:15", "592.02")),
      ),
    );
    const readings = await usgs.fetchLevelReadings(RANGE);
    expect(readings.map(({ value }) => value)).toEqual([592.01, 592.02]);
  });

  test("stops after five pages when paging does not terminate", async () => {
    const { usgs, requests } = await startAgencyMock((request, response) =>
      response.json(buildPage(request, buildFeature("12:00", "592.01"))),
    );
    await usgs.fetchLevelReadings(RANGE);
    expect(requests).toHaveLength(5);
  });

  test("stops paging on a 429", async () => {
    const { usgs, requests } = await startAgencyMock((request, response) =>
      request.path === "/next"
        ? response.status(429).end()
        : response.json(buildPage(request, buildFeature("12:00", "592.01"))),
    );
    await expect(usgs.fetchLevelReadings(RANGE)).rejects.toMatchObject({ status: 429 });
    expect(requests).toHaveLength(2);
  });

  test("does not send the API key to a next link on another origin", async () => {
    const otherOrigin = await startAgencyMock((_, response) => response.json({ features: [] }));
    const { usgs } = await startAgencyMock((_request, response) =>
      response.json({ features: [], links: [{ rel: "next", href: otherOrigin.url }] }),
    );
    await expect(usgs.fetchLevelReadings(RANGE)).rejects.toThrow(/outside/);
    expect(otherOrigin.requests).toEqual([]);
  });
});
