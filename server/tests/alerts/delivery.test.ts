import { beforeEach, expect, test } from "vitest";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { createDeviceClient } from "../support/api.ts";
import { setClock } from "../support/clock.ts";
import { startTestServer } from "../support/server.ts";

const BELOW_593_PUSH = {
  token: "token-1",
  title: "Belton Lake is below 593.0 ft",
  body: "Now 592.9 ft, 1.1 ft below pool.",
};

let server, device;

beforeEach(async () => {
  setClock("2027-05-15T06:00:00Z");
  server = await startTestServer({ scenario: SCENARIOS.calm });
  device = createDeviceClient(server.api);
  await device.register("token-1");
  await device.createRule({ kind: "below", thresholdFt: 593 });
});

async function publishLevel(time, levelFt) {
  setClock(`2027-05-15T${time}:00Z`);
  server.stub.updateScenario({ levelFt });
  await server.pollSources();
}

test("sends one notification for below 593 at 592.9, and no second within 12 hours", async () => {
  await publishLevel("06:15", 592.9);
  await publishLevel("06:30", 592.8);
  await publishLevel("12:00", 593.5);
  await publishLevel("18:14", 592.7);
  expect(server.pushGateway.sentPushes).toEqual([BELOW_593_PUSH]);
});

test("sends again 12 hours later when the level has moved 0.25 ft back in between", async () => {
  await publishLevel("06:15", 592.9);
  await publishLevel("12:00", 593.25);
  await publishLevel("18:15", 592.9);
  expect(server.pushGateway.sentPushes).toEqual([BELOW_593_PUSH, BELOW_593_PUSH]);
});

test("sends a due notification once the device has a token again", async () => {
  await device.register(null);
  await publishLevel("06:15", 592.8);
  await device.register("token-1");
  await publishLevel("06:30", 592.9);
  expect(server.pushGateway.sentPushes).toEqual([BELOW_593_PUSH]);
});

test("sends nothing for the rules of an earlier install", async () => {
  await createDeviceClient(server.api).register("token-1");
  await publishLevel("06:15", 592.9);
  expect(server.pushGateway.sentPushes).toEqual([]);
});

test("fires on the USACE elevation while USGS fails", async () => {
  server.stub.updateScenario({ faults: { usgs: "html" } });
  await publishLevel("09:00", 592.9);
  await publishLevel("09:15", 592.9);
  expect(server.pushGateway.sentPushes).toEqual([BELOW_593_PUSH]);
});

test("checks the rules at startup", async () => {
  await server.stop();
  setClock("2027-05-15T07:00:00Z");
  const { pushGateway } = await startTestServer({
    database: server.database,
    scenario: { ...SCENARIOS.calm, levelFt: 592.9 },
  });
  expect(pushGateway.sentPushes).toEqual([BELOW_593_PUSH]);
});
