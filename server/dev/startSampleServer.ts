import cors from "cors";
import express, { Router } from "express";
import type { Logger } from "pino";
import type { Config } from "../src/config.ts";
import { startServer, type RunningServer } from "../src/startServer.ts";
import { FakePushGateway } from "./FakePushGateway.ts";
import type { Scenario } from "./scenarios.ts";
import { startUpstreamStub, type ScenarioChanges } from "./upstream/startUpstreamStub.ts";

/** Lets the browser preview, which is served from another local port, call the API. */
export const allowLocalOrigins = cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });

/**
 * Starts the real server against the upstream stub. It adds `POST /dev/scenario`, which applies
 * `ScenarioChanges`, polls every source, checks the alerts and returns the pushes that were sent.
 */
export async function startSampleServer(
  config: Config,
  logger: Logger,
  scenario: Scenario,
): Promise<RunningServer> {
  const stub = await startUpstreamStub(scenario);
  const pushGateway = new FakePushGateway();

  const controlRouter = Router().post(
    "/dev/scenario",
    express.json(),
    async (request, response) => {
      const previousPushCount = pushGateway.sentPushes.length;
      stub.updateScenario(request.body as ScenarioChanges);
      await server.pollSources();
      response.json(pushGateway.sentPushes.slice(previousPushCount));
    },
  );

  const server = await startServer({
    config: { ...config, ...stub.baseUrls },
    logger,
    pushGateway,
    middleware: [allowLocalOrigins, controlRouter],
  });
  return { ...server, stop: () => server.stop().then(stub.stop) };
}
