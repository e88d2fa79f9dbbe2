import { expect, test } from "vitest";
import committedDocument from "../openapi.json" with { type: "json" };
import { createRecordingLogger } from "./support/logger.ts";
import { startTestServer } from "./support/server.ts";

test("GET /health reports readiness", async () => {
  const { api } = await startTestServer();
  expect((await api.get("/health").expect(200)).body).toEqual({ status: "ok" });
});

test("GET /openapi.json serves the committed contract", async () => {
  const { api } = await startTestServer();
  expect((await api.get("/openapi.json")).body).toEqual(committedDocument);
});

test("answers an unknown route with a problem document", async () => {
  const { api } = await startTestServer();
  const response = await api.get("/tides").expect("Content-Type", /^application\/problem\+json/);
  expect(response.body).toEqual({
    type: "about:blank",
    title: "Not Found",
    status: 404,
    detail: "No route matches GET /tides",
  });
});

test("logs a request without its address, headers, ID or query", async () => {
  const { logger, logLines } = createRecordingLogger();
  const { api } = await startTestServer({ logger });
  await api.get("/health/secret?key=secret").set("Authorization", "Bearer secret");

  const findRequestLine = () => logLines.find((line) => line.includes('"path":"/health"'));
  await expect.poll(findRequestLine).toBeDefined();
  expect(findRequestLine()).not.toMatch(/secret|127\.0\.0\.1/);
});
