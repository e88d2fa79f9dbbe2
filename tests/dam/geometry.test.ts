import { describeInflowDay, describeSpillwayDistance } from "@/dam/damText";
import { getFlowMotion } from "@/dam/flowMotion";
import { getElevationY, getLabelFrames } from "@/dam/geometry";
import { NOW } from "../support/conditions";

test("labels never overlap each other or the lakebed from 550 to 650 ft", () => {
  const levelsFt = Array.from({ length: 1001 }, (_, index) => 550 + index / 10);
  const collidingLevelsFt = levelsFt.filter((levelFt) => {
    const { spillway, pool, level } = getLabelFrames(levelFt);
    return (
      spillway.top + spillway.height > pool.top ||
      pool.top + pool.height > level.top ||
      level.top + level.height > getElevationY(490)
    );
  });
  expect(collidingLevelsFt).toEqual([]);
});

test("draws the pool at 124/192 of the dam's height", () => {
  const [bedY, poolY, crestY] = [470, 594, 662].map(getElevationY);
  expect((bedY - poolY) / (bedY - crestY)).toBeCloseTo(124 / 192);
});

test.each([
  [10, 1600, 2],
  [100, 800, 4],
  [1000, 400, 9],
  [10_000, 200, 17],
  [50_000, 200, 17],
])("%i cfs cycles in %i ms with %i droplets", (flowCfs, cycleDurationMs, dropletCount) => {
  expect(getFlowMotion(flowCfs)).toMatchObject({ cycleDurationMs, dropletCount });
});

test.each([0, -35, null])("a flow of %s is still", (flowCfs) => {
  expect(getFlowMotion(flowCfs)).toBeNull();
});

test.each([
  [594, null],
  [594.2, "36.8 ft below the spillway"],
  [634.34, "3.3 ft over the spillway"],
])("at %f ft, the spillway distance is %j", (levelFt, expected) => {
  expect(describeSpillwayDistance(levelFt)).toBe(expected);
});

test.each([
  ["2027-05-14T05:00:00Z", "Thursday’s average"],
  ["2027-05-02T05:00:00Z", "May 1 average"],
])("an inflow stamped %s is the %j", (observedAt, expected) => {
  expect(describeInflowDay(observedAt, Date.parse(NOW))).toBe(expected);
});
