import { describe, expect, test } from "vitest";
import { parseUsacePage } from "../../src/sources/usace/parse.ts";
import { startAgencyMock } from "../support/agency.ts";

const RANGE = { startMs: Date.parse("2027-01-08T00:00Z"), endMs: Date.parse("2027-01-09T00:00Z") };

const parseFlows = (values) => parseUsacePage({ units: "cfs", values }, "cfs").readings;

describe("parseUsacePage", () => {
  test("ends at the newest non-null row of a padded series", () => {
    const readings = parseFlows([
      [1000, 310, 3],
      [2000, null, 5],
      [3000, null, 0],
    ]);
    expect(readings).toEqual([{ observedAtMs: 1000, value: 310 }]);
  });

  test("omits a missing day instead of producing NaN", () => {
    const readings = parseFlows([
      [1000, 120, 0],
      [2000, null, 5],
      [3000, 140, 0],
    ]);
    expect(readings.map(({ value }) => value)).toEqual([120, 140]);
  });

  test.each([
    ["missing", 5],
    ["rejected", 17],
  ])("discards a row whose quality is %s", (_name, quality) => {
    expect(parseFlows([[1000, 310, quality]])).toEqual([]);
  });

  test.each([
    ["questionable", 9],
    ["protected and okay", -2147478653],
  ])("keeps a row whose quality is %s", (_name, quality) => {
    expect(parseFlows([[1000, 310, quality]])).toEqual([{ observedAtMs: 1000, value: 310 }]);
  });

  test.each([0, -35])("keeps the flow %i", (value) => {
    expect(parseFlows([[1000, value, 3]])).toEqual([{ observedAtMs: 1000, value }]);
  });

  test.each([
    ["m", "ft", 181.0512, 594],
    ["cms", "cfs", 10, 353.15],
    ["m3", "acreFt", 1_233_481.84, 1000],
  ])("converts %s to %s", (units, targetUnit, value, expected) => {
    const { readings } = parseUsacePage({ units, values: [[1000, value, 3]] }, targetUnit);
    expect(readings[0].value).toBe(expected);
  });
});

describe("fetchReadings", () => {
  test("sends UTC times that end in Z", async () => {
    const { usace, requests } = await startAgencyMock((_request, response) =>
      response.json({ units: "cfs", values: [] }),
    );
    await usace.fetchReadings("usace_outflow", RANGE);
    expect(requests[0].query).toMatchObject({
      office: "SWF",
      name: "BLNT2.Flow-Out.Inst.1Hour.0.Rev-SWF-REGI",
      begin: "2027-01-08T00:00:00.000Z",
      end: "2027-01-09T00:00:00.000Z",
    });
  });

  test("sends next-page back as page", async () => {
    const { usace } = await startAgencyMock((request, response) =>
      response.json(
        request.query.page === "a+b="
          ? { units: "cfs", values: [[2000, 20, 3]] }
          : { units: "cfs", values: [[1000, 10, 3]], "next-page": "a+b=" },
      ),
    );
    const readings = await usace.fetchReadings("usace_outflow", RANGE);
    expect(readings.map(({ value }) => value)).toEqual([10, 20]);
  });

  test("fails when paging does not terminate", async () => {
    const { usace } = await startAgencyMock((_request, response) =>
      response.json({ units: "cfs", values: [], "next-page": "again" }),
    );
    await expect(usace.fetchReadings("usace_outflow", RANGE)).rejects.toThrow(/exceeds 20 pages/);
  });
});
