import { expect, test } from "vitest";
import { startAgencyMock } from "../support/agency.ts";

const NO_ALERTS = { features: [] };

test("retries an intermittent 500", async () => {
  const { nws } = await startAgencyMock((_request, response, requestCount) =>
    requestCount < 3 ? response.status(500).end() : response.json(NO_ALERTS),
  );
  await expect(nws.fetchAlerts()).resolves.toEqual([]);
});

test("stops after three attempts", async () => {
  const { nws, requests } = await startAgencyMock((_, response) => response.status(500).end());
  await expect(nws.fetchAlerts()).rejects.toMatchObject({ status: 500 });
  expect(requests).toHaveLength(3);
});

test.each([429, 503])("reports Retry-After on a %i instead of retrying", async (status) => {
  const { nws, requests } = await startAgencyMock((_request, response) =>
    response.status(status).set("Retry-After", "120").end(),
  );
  await expect(nws.fetchAlerts()).rejects.toMatchObject({ retryAfterMs: 120_000 });
  expect(requests).toHaveLength(1);
});

test("keeps the status and Retry-After of an error whose body is HTML", async () => {
  const { nws } = await startAgencyMock((_request, response) =>
    response.status(429).set("Retry-After", "60").send("<html>Slow down</html>"),
  );
  await expect(nws.fetchAlerts()).rejects.toMatchObject({ status: 429, retryAfterMs: 60_000 });
});

test("times out when the agency never answers", async () => {
  const { nws } = await startAgencyMock(() => undefined, { UPSTREAM_TIMEOUT_MS: "50" });
  await expect(nws.fetchAlerts()).rejects.toThrow(/timeout/);
});

test("times out when the body never ends", async () => {
  const { nws } = await startAgencyMock(
    (_request, response) => {
      const timer = setInterval(() => response.write(" "), 5);
      response.on("close", () => clearInterval(timer));
    },
    { UPSTREAM_TIMEOUT_MS: "100" },
  );
  await expect(nws.fetchAlerts()).rejects.toThrow(/timeout/);
});

test("rejects a body over 10 MB", async () => {
  const { nws } = await startAgencyMock((_request, response) =>
    response.json({ ...NO_ALERTS, text: "x".repeat(10_000_000) }),
  );
  await expect(nws.fetchAlerts()).rejects.toThrow(/maxContentLength/);
});

test.each(["<html>Maintenance</html>", '{"features": [', ""])(
  "rejects the 200 body %j",
  async (body) => {
    const { nws } = await startAgencyMock((_request, response) => response.send(body));
    await expect(nws.fetchAlerts()).rejects.toThrow(/Invalid NWS alerts/);
  },
);

test("follows a 301 on the same origin", async () => {
  const { nws } = await startAgencyMock((request, response) =>
    request.path === "/moved" ? response.json(NO_ALERTS) : response.redirect(301, "/moved"),
  );
  await expect(nws.fetchAlerts()).resolves.toEqual([]);
});

test("does not follow a redirect to another origin", async () => {
  const otherOrigin = await startAgencyMock((_request, response) => response.json(NO_ALERTS));
  const { nws } = await startAgencyMock((_request, response) => response.redirect(otherOrigin.url));
  await expect(nws.fetchAlerts()).rejects.toThrow(/outside/);
  expect(otherOrigin.requests).toEqual([]);
});
