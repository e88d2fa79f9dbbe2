import * as fc from "fast-check";
import { expect, test } from "vitest";
import { FakePushGateway } from "../../dev/FakePushGateway.ts";
import { checkAlerts } from "../../src/alerts/checkAlerts.ts";
import { saveReadings } from "../../src/readings/repository.ts";
import { createDeviceClient, shareTestDatabase, startApi } from "../support/api.ts";
import { setClock } from "../support/clock.ts";
import { silentLogger } from "../support/database.ts";

// Levels and thresholds are integer hundredths of a foot. Checks are 3 hours apart, so a step
// without a reading leaves the previous one over 2 hours old.
const START_MS = Date.parse("2027-05-15T00:00:00Z");
const STEP_MS = 3 * 3_600_000;
const STEPS_PER_12_HOURS = 4;
const STEPS_PER_DAY = 8;

const database = shareTestDatabase();

// Multiples of 5 often land exactly on a threshold or on its re-arming level.
const createGridArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min: min / 5, max: max / 5 })).map((value) => value * 5);

const rulesArbitrary = fc.array(
  fc.oneof(
    fc.record({
      kind: fc.constantFrom("above", "below"),
      threshold: createGridArbitrary(59_280, 59_320),
    }),
    fc.record({ kind: fc.constant("change24h"), threshold: createGridArbitrary(10, 60) }),
  ),
  { minLength: 8, maxLength: 8 },
);

const stepsArbitrary = fc.array(
  fc.record({
    level: fc.option(createGridArbitrary(59_255, 59_345), { freq: 8 }),
    isGatewayFailing: fc.constantFrom(false, false, false, false, true),
  }),
  { minLength: 40, maxLength: 40 },
);

/** The rules of docs/alerts.md, stated without the code under test. */
function classifyStep({ kind, threshold }, steps, index) {
  const { level } = steps[index];
  if (level === null) return {};
  if (kind === "above") return { isMet: level > threshold, isCleared: level <= threshold - 25 };
  if (kind === "below") return { isMet: level < threshold, isCleared: level >= threshold + 25 };
  const earlierLevel = steps[index - STEPS_PER_DAY]?.level;
  if (!earlierLevel) return {};
  const change = Math.abs(level - earlierLevel);
  return {
    isMet: change >= threshold,
    isCleared: change <= threshold - 25 || change * 2 <= threshold,
  };
}

function listExpectedFiringIndexes(rule, steps) {
  const states = steps.map((_, index) => classifyStep(rule, steps, index));
  const firingIndexes = [];
  for (const [index, { isMet }] of states.entries()) {
    const previousIndex = firingIndexes.at(-1);
    const isAllowed =
      previousIndex === undefined ||
      (index - previousIndex >= STEPS_PER_12_HOURS &&
        states.slice(previousIndex, index).some((state) => state.isCleared));
    if (isMet && isAllowed && !steps[index].isGatewayFailing) firingIndexes.push(index);
  }
  return firingIndexes;
}

/** Returns, for each rule, the indexes of the steps at which its notification was sent. */
async function runSeries(api, rules, steps) {
  const { pool } = database;
  await pool.query("DELETE FROM devices; DELETE FROM readings");
  for (const [ruleIndex, { kind, threshold }] of rules.entries()) {
    const device = createDeviceClient(api);
    await device.register(String(ruleIndex)).expect(204);
    await device.createRule({ kind, thresholdFt: threshold / 100 }).expect(201);
  }

  const firingIndexes = rules.map(() => []);
  const { signal } = new AbortController();
  for (const [index, { level, isGatewayFailing }] of steps.entries()) {
    setClock(START_MS + index * STEP_MS);
    const readings = level === null ? [] : [{ observedAtMs: Date.now(), value: level / 100 }];
    await saveReadings(pool, "usgs_level", readings);
    const pushGateway = new FakePushGateway();
    pushGateway.isFailing = isGatewayFailing;
    await checkAlerts({ pool, logger: silentLogger, pushGateway, signal });
    for (const { token } of pushGateway.sentPushes) firingIndexes[Number(token)].push(index);
  }
  return firingIndexes;
}

test("sends exactly the specified notifications for random level series", async () => {
  const { api } = await startApi(database, { environment: { WRITES_PER_MINUTE: "1000" } });
  let firingCount = 0;
  const property = fc.asyncProperty(rulesArbitrary, stepsArbitrary, async (rules, steps) => {
    const expectedIndexes = rules.map((rule) => listExpectedFiringIndexes(rule, steps));
    expect(await runSeries(api, rules, steps)).toEqual(expectedIndexes);
    firingCount += expectedIndexes.flat().length;
  });
  await fc.assert(property, { seed: 594, numRuns: 25, endOnFailure: true });
  expect(firingCount).toBeGreaterThan(500);
}, 180_000);
