import { expect, test } from "vitest";
import { buildWeatherAlerts } from "../../../src/conditions/weather.ts";
import { parseAlerts } from "../../../src/sources/nws/parseAlerts.ts";

const NOW_MS = Date.parse("2027-01-09T04:00:00Z");

function buildFeature(properties = {}, geometry = null) {
  return {
    geometry,
    properties: {
      id: "first",
      event: "Tornado Warning",
      status: "Actual",
      messageType: "Alert",
      onset: "2027-01-09T03:00:00Z",
      expires: "2027-01-09T05:45:00Z",
      ends: null,
      ...properties,
    },
  };
}

const buildPolygon = (...ring) => ({ type: "Polygon", coordinates: [[...ring, ring[0]]] });
const listAlerts = (...features) => buildWeatherAlerts(parseAlerts({ features }, NOW_MS), NOW_MS);

test("ends at `ends` rather than `expires`", () => {
  const [alert] = listAlerts(buildFeature({ ends: "2027-01-09T20:00:00Z" }));
  expect(alert.endsAt).toBe("2027-01-09T20:00:00.000Z");
});

test("ends at `expires` when `ends` is null", () => {
  expect(listAlerts(buildFeature())[0].endsAt).toBe("2027-01-09T05:45:00.000Z");
});

test("returns an alert with a future onset as upcoming", () => {
  const feature = buildFeature({ onset: "2027-01-09T12:00:00Z", ends: "2027-01-09T20:00:00Z" });
  expect(listAlerts(feature)).toMatchObject([{ startsAt: "2027-01-09T12:00:00.000Z" }]);
});

test("leaves the end unknown when the message expires before its onset", () => {
  const feature = buildFeature({ onset: "2027-01-09T12:00:00Z" });
  expect(listAlerts(feature)).toMatchObject([
    { startsAt: "2027-01-09T12:00:00.000Z", endsAt: null },
  ]);
});

test("drops an alert that has ended", () => {
  expect(listAlerts(buildFeature({ ends: "2027-01-09T04:00:00Z" }))).toEqual([]);
});

test("drops a test message", () => {
  expect(listAlerts(buildFeature({ status: "Test" }))).toEqual([]);
});

test("drops a cancelled alert", () => {
  const cancellation = {
    id: "second",
    messageType: "Cancel",
    references: [{ identifier: "first" }],
  };
  expect(listAlerts(buildFeature(), buildFeature(cancellation))).toEqual([]);
});

test("replaces an alert with its update", () => {
  const update = { id: "second", messageType: "Update", references: [{ identifier: "first" }] };
  expect(listAlerts(buildFeature(), buildFeature(update))).toMatchObject([{ id: "second" }]);
});

test("keeps a polygon over the upper lake that misses the dam", () => {
  const polygon = buildPolygon([-97.7, 31.25], [-97.3, 31.25], [-97.5, 31.5]);
  expect(listAlerts(buildFeature({}, polygon))).toHaveLength(1);
});

test("drops a polygon that misses the lake although their bounding boxes overlap", () => {
  const polygon = buildPolygon([-97.6, 30.8], [-97.1, 31.3], [-97.1, 30.8]);
  expect(listAlerts(buildFeature({}, polygon))).toEqual([]);
});

test("keeps a warning beside a malformed alert", () => {
  expect(listAlerts({ properties: {} }, buildFeature())).toMatchObject([{ id: "first" }]);
});
