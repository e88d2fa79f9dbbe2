import { beforeEach, describe, expect, test } from "vitest";
import { alertRuleListSchema } from "../../src/alerts/schemas.ts";
import { createDeviceClient, shareTestDatabase, startApi } from "../support/api.ts";

const id = "0b8f6f0e-5c1a-4d7b-9a53-2f6d1c7e8a90";
const LAST_FIRED_AT = "2027-05-15T14:00:00.000Z";
const RULE = { id, kind: "below", thresholdFt: 593, enabled: true, armed: true, lastFiredAt: null };

const database = shareTestDatabase();
let api, device;

beforeEach(async () => {
  ({ api } = await startApi(database));
  device = createDeviceClient(api);
});

function createRules(ruleCount, fields) {
  return Promise.all(Array.from({ length: ruleCount }, () => device.createRule(fields)));
}

async function createFiredRule() {
  await device.createRule({ id });
  await database.pool.query("UPDATE alert_rules SET armed = false, last_fired_at = $1", [
    LAST_FIRED_AT,
  ]);
}

describe("GET /alerts", () => {
  test("returns an empty list for an unknown device", async () => {
    expect(await device.listRules()).toEqual([]);
  });

  test("keeps the creation order after an edit", async () => {
    await device.createRule({ id, thresholdFt: 591 });
    await device.createRule({ thresholdFt: 590 });
    await device.updateRule(id, { thresholdFt: 592 });
    expect(await device.listRules()).toMatchObject([{ thresholdFt: 592 }, { thresholdFt: 590 }]);
  });

  test("matches the schema of the contract", async () => {
    await createFiredRule();
    const rules = await device.listRules();
    expect(alertRuleListSchema.parse(rules)).toEqual(rules);
  });

  test("forbids caching", async () => {
    const response = await api.get("/alerts").auth(device.anonId, { type: "bearer" });
    expect(response.headers["cache-control"]).toBe("no-store");
  });
});

describe("POST /alerts", () => {
  test("saves an enabled, armed rule before the device has registered", async () => {
    await device.createRule({ id }).expect(201, RULE);
    expect(await device.listRules()).toEqual([RULE]);
  });

  test.each([
    ["above", 550],
    ["below", 650],
    ["change24h", 0.1],
    ["change24h", 10],
  ])("accepts %s with the boundary threshold %d", async (kind, thresholdFt) => {
    const response = await device.createRule({ id, kind, thresholdFt });
    expect(response.body).toEqual({ ...RULE, kind, thresholdFt });
  });

  test("rounds thresholdFt to hundredths", async () => {
    expect((await device.createRule({ thresholdFt: 593.456 })).body.thresholdFt).toBe(593.46);
  });

  test("stores one rule for concurrent retries of an id", async () => {
    const responses = await createRules(3, { id });
    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(await device.listRules()).toEqual([RULE]);
  });

  test("treats an uppercase id as the same rule", async () => {
    await device.createRule({ id });
    expect((await device.createRule({ id: id.toUpperCase() })).body).toEqual(RULE);
  });

  test("does not re-arm a fired rule on a retry", async () => {
    await createFiredRule();
    expect((await device.createRule({ id })).body.armed).toBe(false);
  });

  test("applies the values of a retry that changed them", async () => {
    await device.createRule({ id });
    await device.createRule({ id, thresholdFt: 590 });
    expect(await device.listRules()).toEqual([{ ...RULE, thresholdFt: 590 }]);
  });

  test("returns 409 when the device has 10 rules", async () => {
    await createRules(10);
    const response = await device.createRule().expect(409);
    expect(response.body.detail).toBe("A device may hold at most 10 alert rules");
  });

  test("accepts a retry of the 10th rule", async () => {
    await createRules(9);
    await device.createRule({ id });
    expect((await device.createRule({ id })).status).toBe(201);
  });

  test("leaves exactly 10 rules after 20 concurrent creates", async () => {
    const responses = await createRules(20);
    expect(responses.filter((response) => response.status === 409)).toHaveLength(10);
    expect(await device.listRules()).toHaveLength(10);
  });
});

describe("PATCH /alerts/{id}", () => {
  beforeEach(createFiredRule);

  test.each([{ thresholdFt: 592 }, { kind: "above" }, { kind: "change24h", thresholdFt: 1 }])(
    "re-arms the rule and keeps lastFiredAt after %j",
    async (changes) => {
      const response = await device.updateRule(id, changes).expect(200);
      expect(response.body).toEqual({ ...RULE, ...changes, lastFiredAt: LAST_FIRED_AT });
    },
  );

  test("re-arms a re-enabled rule", async () => {
    await device.updateRule(id, { enabled: false });
    const response = await device.updateRule(id, { enabled: true });
    expect(response.body).toEqual({ ...RULE, lastFiredAt: LAST_FIRED_AT });
  });

  test("does not re-arm a rule whose values are unchanged", async () => {
    const changes = { kind: "below", thresholdFt: 593.000001, enabled: true };
    expect((await device.updateRule(id, changes)).body.armed).toBe(false);
  });

  test("rejects a kind that does not fit the stored threshold", async () => {
    const response = await device.updateRule(id, { kind: "change24h" }).expect(400);
    expect(response.body.detail).toBe("thresholdFt must be between 0.1 and 10, received 593");
  });

  test("keeps both of two concurrent changes", async () => {
    await Promise.all([
      device.updateRule(id, { enabled: false }),
      device.updateRule(id, { thresholdFt: 590 }),
    ]);
    expect(await device.listRules()).toMatchObject([{ enabled: false, thresholdFt: 590 }]);
  });
});

describe("DELETE /alerts/{id}", () => {
  test("deletes the rule", async () => {
    await device.createRule({ id });
    await device.deleteRule(id).expect(204);
    expect(await device.listRules()).toEqual([]);
  });

  test("returns 404 for a missing rule", async () => {
    const response = await device.deleteRule(id).expect(404);
    expect(response.body.detail).toBe(`This device has no alert rule with id ${id}`);
  });
});

test.each([
  ["POST", (client) => client.createRule({ id, thresholdFt: 560 })],
  ["PATCH", (client) => client.updateRule(id, { enabled: false })],
  ["DELETE", (client) => client.deleteRule(id)],
])("%s with another device's rule id returns 404 and changes nothing", async (_, sendRequest) => {
  await device.createRule({ id });
  const otherDevice = createDeviceClient(api);
  await sendRequest(otherDevice).expect(404);
  expect([await device.listRules(), await otherDevice.listRules()]).toEqual([[RULE], []]);
});
