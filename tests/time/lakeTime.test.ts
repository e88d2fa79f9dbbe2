import { getLakeDayIndex, getLakeDayStartMs } from "@/time/lakeTime";

test.each([
  ["2027-03-14T12:00-05:00", "2027-03-14T00:00-06:00"],
  ["2027-03-15T00:30-05:00", "2027-03-15T00:00-05:00"],
  ["2027-11-07T23:30-06:00", "2027-11-07T00:00-05:00"],
  ["2027-11-08T00:00-06:00", "2027-11-08T00:00-06:00"],
])("the lake's day that contains %s starts at %s", (time, expected) => {
  expect(getLakeDayStartMs(getLakeDayIndex(Date.parse(time)))).toBe(Date.parse(expected));
});
