import express from "express";
import { startListening } from "../../src/http/listen.ts";
import type { SampleWeather, Scenario } from "../scenarios.ts";
import { createFaultMiddleware } from "./faults.ts";
import { createNwsRouter } from "./nwsRoutes.ts";
import type { StubState } from "./stubState.ts";
import { createUsaceRouter } from "./usaceRoutes.ts";
import { createUsgsRouter } from "./usgsRoutes.ts";

export type ScenarioChanges = Partial<Omit<Scenario, "weather">> & {
  weather?: Partial<SampleWeather>;
};

export type UpstreamStub = {
  /** The server's environment variables that point at the stub. */
  baseUrls: { USGS_BASE_URL: string; USACE_BASE_URL: string; NWS_BASE_URL: string };
  /** The path and query of every request received. */
  requestUrls: string[];
  /** A new `levelFt` is published as a reading at the current time; earlier readings stay. */
  updateScenario: (changes: ScenarioChanges) => void;
  stop: () => Promise<void>;
};

/** Serves `scenario` on loopback in the formats of USGS, USACE and the NWS. */
export async function startUpstreamStub(scenario: Scenario): Promise<UpstreamStub> {
  const state: StubState = { scenario, startedAtMs: Date.now(), levelOverrides: [] };
  const requestUrls: string[] = [];

  const app = express();
  app.use((request, _response, next) => {
    requestUrls.push(request.originalUrl);
    next();
  });
  app.use("/usgs", createFaultMiddleware(state, "usgs"), createUsgsRouter(state));
  app.use("/usace", createFaultMiddleware(state, "usace"), createUsaceRouter(state));
  app.use("/nws", createFaultMiddleware(state, "nws"), createNwsRouter(state));
  const { url, close } = await startListening(app, "127.0.0.1", 0);

  function updateScenario({ levelFt, weather, ...changes }: ScenarioChanges) {
    if (levelFt !== undefined) {
      state.levelOverrides.push({ observedAtMs: Date.now(), value: levelFt });
    }
    state.scenario = {
      ...state.scenario,
      ...changes,
      weather: { ...state.scenario.weather, ...weather },
    };
  }

  return {
    baseUrls: {
      USGS_BASE_URL: `${url}/usgs`,
      USACE_BASE_URL: `${url}/usace`,
      NWS_BASE_URL: `${url}/nws`,
    },
    requestUrls,
    updateScenario,
    stop: () => close(0),
  };
}
