import { expect, test } from "vitest";
import { recordRateLimit } from "../../src/history/backfillRepository.ts";
import { startTestServer } from "../support/server.ts";

test("reports an error for a source whose poll the backfill's Retry-After blocks", async () => {
  const { api, database, pollSources } = await startTestServer();
  await recordRateLimit(database.pool, "usace", Date.now() + 600_000);
  await pollSources();

  const { sourceStatuses } = (await api.get("/conditions")).body;
  expect(sourceStatuses.find(({ source }) => source === "usace").status).toBe("error");
});
