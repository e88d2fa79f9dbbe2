import { formatDuration, formatTimestamp } from "@/time/format";

test.each([
  ["2027-05-15T00:05:00-05:00", "12:05 AM"],
  ["2027-05-14T23:55:00-05:00", "Fri 11:55 PM"],
  ["2027-05-08T23:00:00-05:00", "May 8"],
  ["2026-05-15T12:00:00-05:00", "May 15, 2026"],
])("late on May 15, %s reads %j", (time, expected) => {
  expect(formatTimestamp(Date.parse(time), Date.parse("2027-05-15T23:30:00-05:00"))).toBe(expected);
});

test.each([
  [45, "45 minutes"],
  [61, "1 hour"],
  [47 * 60, "47 hours"],
  [48 * 60, "2 days"],
])("%i minutes reads %j", (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
