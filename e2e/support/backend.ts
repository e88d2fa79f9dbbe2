import { fork } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";

if (existsSync("server/.env")) process.loadEnvFile("server/.env");

/** Starts the server's dev entry on a free port, with its own upstream stub and database. */
export async function startBackend({ scenario, time, historyDays = 8 }) {
  const child = fork("dev/main.ts", {
    cwd: "server",
    execArgv: [],
    env: {
      DATABASE_URL: process.env.DATABASE_URL,
      PORT: "0",
      LOG_LEVEL: "error",
      SCENARIO: scenario,
      START_TIME: time,
      HISTORY_DAYS: String(historyDays),
      TEMPORARY_DATABASE: "true",
    },
  });
  const exited = once(child, "exit");
  const backfilled = new Promise((resolve) => {
    child.on("message", ({ isBackfilled }) => isBackfilled && resolve(undefined));
  });
  const [message] = await Promise.race([once(child, "message"), exited]);
  if (!message?.url) throw new Error(`The dev server exited with code ${message}`);

  return {
    url: message.url,
    waitForBackfill: () => backfilled,
    /** Changes what the agencies report, polls them and resolves to the pushes that were sent. */
    async updateScenario(changes) {
      const response = await fetch(`${message.url}/dev/scenario`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(changes),
      });
      return response.json();
    },
    /** Freezes the process, which then accepts connections and never answers. */
    suspend: () => child.kill("SIGSTOP"),
    async stop() {
      child.kill("SIGCONT");
      child.kill();
      await exited;
    },
  };
}
