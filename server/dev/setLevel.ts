import axios from "axios";
import { configSchema, parseConfig } from "../src/config.ts";
import { describeError } from "../src/errors.ts";
import { isPlausibleLevel, LAKE } from "../src/lake.ts";
import { exitWithError } from "../src/process.ts";
import type { Push } from "./FakePushGateway.ts";

// Sets the level of the running dev server's stub, runs an alert check and prints its pushes.
try {
  const levelFt = Number(process.argv[2]);
  if (!isPlausibleLevel(levelFt)) {
    const range = `${LAKE.streambedFt} to ${LAKE.crestFt}`;
    throw new Error(`Usage: npm run dev:level -- <levelFt>, with a level from ${range}`);
  }
  const { HOST, PORT } = parseConfig(configSchema.pick({ HOST: true, PORT: true }), process.env);
  const url = `http://${HOST}:${PORT}/dev/scenario`;
  const { data: pushes } = await axios.post<Push[]>(url, { levelFt }).catch((error: unknown) => {
    throw new Error(
      `POST ${url} failed; run npm run dev with sample data (${describeError(error)}).`,
    );
  });

  console.log(`Level set to ${levelFt} ft. Pushes sent: ${pushes.length}`);
  for (const { title, body } of pushes) console.log(`${title}: ${body}`);
} catch (error) {
  exitWithError(error);
}
