import { ACTIVITIES } from "@/scoring/activities";
import { assessPresent } from "@/scoring/assessment";
import { listCautions } from "@/scoring/cautions";
import { buildConditions, buildLakeTime, NOW } from "../support/conditions";

function listCautionedActivities(values, time = NOW) {
  const assessment = assessPresent(buildConditions(values), Date.parse(time));
  return ACTIVITIES.filter((activity) => listCautions(activity, assessment).length > 0);
}

test.each([
  [{ windMph: 14, tempF: 50, thunderPct: 29 }, []],
  [{ windMph: 15 }, ["kayaking"]],
  [{ windMph: 5, gustMph: 16 }, ["kayaking"]],
  [{ tempF: 49 }, ["skiing", "kayaking"]],
  [{ thunderPct: 30 }, ["fishing", "skiing", "boating", "kayaking"]],
])("%j cautions %j", (values, expected) => {
  expect(listCautionedActivities(values)).toEqual(expected);
});

test("night cautions skiing", () => {
  expect(listCautionedActivities({}, buildLakeTime("22:00"))).toEqual(["skiing"]);
});
