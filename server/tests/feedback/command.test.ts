import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { saveFeedback } from "../../src/feedback/repository.ts";
import { buildFeedback, shareTestDatabase } from "../support/api.ts";

const database = shareTestDatabase();

function runFeedbackCommand(...commandArguments) {
  return promisify(execFile)("npm", ["run", "-s", "admin", "--", "feedback", ...commandArguments], {
    env: { ...process.env, DATABASE_URL: database.url },
  });
}

async function insertFeedback({ receivedAt = "2027-05-15T15:00:00Z", ...fields }) {
  const feedback = buildFeedback(fields);
  await saveFeedback(database.pool, feedback);
  await database.pool.query("UPDATE feedback SET received_at = $2 WHERE id = $1", [
    feedback.id,
    receivedAt,
  ]);
}

test("prints feedback with its control characters escaped", async () => {
  await insertFeedback({
    id: "0b8f6f0e-5c1a-4d7b-9a53-2f6d1c7e8a90",
    message: "Café 🎣\u001b[2J\nline\rtwo\u009b\u202e",
    contact: "pat\n@example.com",
    appVersion: "1.0\u0007",
  });
  expect((await runFeedbackCommand()).stdout.trimEnd().split("\n")).toEqual([
    "2027-05-15T15:00:00.000Z  bug  0b8f6f0e-5c1a-4d7b-9a53-2f6d1c7e8a90",
    "  Written: 2027-05-15T14:00:00.000Z",
    "  Version: 1.0\\u0007",
    "  Contact: pat\\u000a@example.com",
    "  > Café 🎣\\u001b[2J",
    "  > line\\u000dtwo\\u009b\\u202e",
  ]);
});

test("--json prints escaped JSON that parses to the stored text", async () => {
  await insertFeedback({ message: "a\u009b\u202e\nb" });
  const { stdout } = await runFeedbackCommand("list", "--json");
  expect(stdout).toContain('"message":"a\\u009b\\u202e\\nb"');
  expect(JSON.parse(stdout).message).toBe("a\u009b\u202e\nb");
});

test("--type and --since filter the items, by the lake's calendar day", async () => {
  await insertFeedback({ message: "Too early", receivedAt: "2027-05-15T04:59:00Z" });
  await insertFeedback({ message: "Matching", receivedAt: "2027-05-15T05:00:00Z" });
  await insertFeedback({ message: "Other type", type: "suggestion" });
  const { stdout } = await runFeedbackCommand("--type", "bug", "--since", "2027-05-15");
  expect(stdout.match(/> .*/g)).toEqual(["> Matching"]);
});

test("--limit prints the newest items and reports that there are more", async () => {
  await insertFeedback({ message: "Older", receivedAt: "2027-05-14T12:00:00Z" });
  await insertFeedback({ message: "Newer" });
  const { stdout, stderr } = await runFeedbackCommand("--limit", "1");
  expect(stdout.match(/> .*/g)).toEqual(["> Newer"]);
  expect(stderr).toContain("Showing the newest 1. Raise --limit for more.");
});

test("names an invalid option value", async () => {
  await expect(runFeedbackCommand("--since", "May")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("'May' is invalid. Expected a date such as 2027-05-15."),
  });
});
