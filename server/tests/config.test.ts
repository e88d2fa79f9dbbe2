import { expect, test } from "vitest";
import { configSchema, parseConfig, productionConfigSchema } from "../src/config.ts";
import { connectDatabase } from "../src/database/pool.ts";
import { startListening } from "../src/http/listen.ts";

const DATABASE_URL = "postgres://user:secret@localhost/lakeday";

test("names DATABASE_URL when it is missing", () => {
  expect(() => parseConfig(configSchema, {})).toThrow(/DATABASE_URL: must be a URL/);
});

test("requires PUSH_GATEWAY_URL in production", () => {
  expect(() => parseConfig(productionConfigSchema, { DATABASE_URL })).toThrow(/PUSH_GATEWAY_URL/);
});

test("names an invalid variable", () => {
  expect(() => parseConfig(configSchema, { DATABASE_URL, PORT: "http" })).toThrow(/PORT/);
});

test("treats a blank variable as unset", () => {
  expect(parseConfig(configSchema, { DATABASE_URL, PORT: " " }).PORT).toBe(3000);
});

test("names DATABASE_URL, without its password, when the database is unreachable", async () => {
  const closedListener = await startListening(() => undefined, "127.0.0.1", 0);
  await closedListener.close(0);
  const { host } = new URL(closedListener.url);

  await expect(connectDatabase(`postgres://user:secret@${host}/lakeday`)).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL at ${host}; check DATABASE_URL (connect ECONNREFUSED ${host}).`,
  });
});
