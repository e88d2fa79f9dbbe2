import { getNextSunEvent, isNightAt } from "@/time/daylight";
import { formatTimestamp } from "@/time/format";

test.each([
  ["2027-05-15T06:33:00-05:00", true],
  ["2027-05-15T06:34:00-05:00", false],
  ["2027-05-15T20:17:00-05:00", false],
  ["2027-05-15T20:18:00-05:00", true],
  ["2027-12-21T17:45:00-06:00", true],
])("isNightAt(%s) is %s", (time, expected) => {
  expect(isNightAt(Date.parse(time))).toBe(expected);
});

test.each([
  ["2027-03-13T23:00:00-06:00", /^Sun 7:4\d AM$/],
  ["2027-11-06T23:00:00-05:00", /^Sun 6:[45]\d AM$/],
])("the sunrise after %s follows the daylight-saving change", (time, expected) => {
  const nowMs = Date.parse(time);
  expect(formatTimestamp(getNextSunEvent(nowMs).timeMs, nowMs)).toMatch(expected);
});
