import FakeTimers from "@sinonjs/fake-timers";
import { pino } from "pino";
import pretty from "pino-pretty";
import { z } from "zod";
import { configSchema, parseConfig } from "../src/config.ts";
import { exitWithError, stopOnSignal } from "../src/process.ts";
import { startServer } from "../src/startServer.ts";
import { createTemporaryDatabase, ensureDatabase } from "./databases.ts";
import { FakePushGateway } from "./FakePushGateway.ts";
import { SCENARIOS, type ScenarioName } from "./scenarios.ts";
import { allowLocalOrigins, startSampleServer } from "./startSampleServer.ts";

const devConfigSchema = configSchema.extend({
  SCENARIO: z.enum([...(Object.keys(SCENARIOS) as ScenarioName[]), "live"]).default("normal"),
  /** Starts the clock at this time, for repeatable screenshots and end-to-end tests. */
  START_TIME: z.iso.datetime({ offset: true }).optional(),
  /** Shortens the sample history, for tests that do not need five years. */
  HISTORY_DAYS: z.coerce.number().positive().default(SCENARIOS.normal.historyDays),
  /** Uses a new database and drops it on exit. */
  TEMPORARY_DATABASE: z.stringbool().default(false),
});

try {
  const { SCENARIO, START_TIME, HISTORY_DAYS, TEMPORARY_DATABASE, ...baseConfig } = parseConfig(
    devConfigSchema,
    process.env,
  );
  if (START_TIME) {
    FakeTimers.install({ now: new Date(START_TIME), toFake: ["Date"], shouldAdvanceTime: true });
  }

  // Each scenario has its own database, so sample rows never mix with each other or with real ones.
  const nameSuffix = SCENARIO === "live" ? "" : `_sample_${SCENARIO.replace("-", "_")}`;
  const database = await (TEMPORARY_DATABASE
    ? createTemporaryDatabase()
    : ensureDatabase(nameSuffix));
  const config = { ...baseConfig, DATABASE_URL: database.url };
  const logger = pino({ level: config.LOG_LEVEL, base: null }, pretty({ singleLine: true }));

  const server = await (SCENARIO === "live"
    ? startServer({
        config,
        logger,
        pushGateway: new FakePushGateway(),
        middleware: [allowLocalOrigins],
      })
    : startSampleServer(
        // The stub has no rate limit, and with a key the backfill does not wait for one.
        { ...config, USGS_API_KEY: "sample" },
        logger,
        { ...SCENARIOS[SCENARIO], historyDays: HISTORY_DAYS },
      ));
  logger.info(SCENARIO === "live" ? "Serving live data" : `Serving sample data: ${SCENARIO}`);

  stopOnSignal(async () => {
    await server.stop();
    if (TEMPORARY_DATABASE) await database.drop();
  });

  // A parent process, such as the end-to-end tests, waits for these messages.
  await server.initialPoll;
  process.send?.({ url: server.url });
  await server.initialBackfill;
  process.send?.({ isBackfilled: true });
} catch (error) {
  exitWithError(error);
}
