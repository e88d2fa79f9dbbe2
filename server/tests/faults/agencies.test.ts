import { test, vi } from "vitest";
import { createDeployment, WAIT_OPTIONS } from "../support/deployment.ts";

const FAULTS = ["hang", "500", "429", "html", "truncated", "oversized"];
const FIELDS_BY_AGENCY = { usgs: "levelFt", usace: "outflowCfs", nws: "windMph" };

// Each fault waits for a scheduled poll, so one process per agency runs through all of them.
test.concurrent.for(Object.keys(FIELDS_BY_AGENCY))(
  "under each fault, %s keeps its last value and timestamp while the others stay fresh",
  { timeout: 300_000 },
  async (agency, { expect, onTestFinished }) => {
    const { upstream, startReplica, markPollsDue } = await createDeployment({
      registerCleanup: onTestFinished,
    });
    const server = await startReplica({ UPSTREAM_TIMEOUT_MS: "8000" });
    await server.waitForInitialPoll();
    const initialConditions = await server.fetchConditions();
    const field = FIELDS_BY_AGENCY[agency];

    for (const [index, fault] of FAULTS.entries()) {
      const [levelFt, outflowCfs, windMph] = [593 + index, 400 + index, 5 + index];
      const faults = { [agency]: fault };
      upstream.updateScenario({ faults, levelFt, outflowCfs, weather: { windMph } });
      await markPollsDue();

      const expectedConditions = {
        levelFt,
        outflowCfs,
        windMph,
        [field]: initialConditions[field],
        observedAt: { [field]: initialConditions.observedAt[field] },
        sourceStatuses: initialConditions.sourceStatuses.map(({ source, lastSuccessAt }) =>
          source.startsWith(agency) ? { status: "error", lastSuccessAt } : { status: "ok" },
        ),
      };
      await vi.waitFor(
        async () => expect(await server.fetchConditions(), fault).toMatchObject(expectedConditions),
        WAIT_OPTIONS,
      );
    }
  },
);
