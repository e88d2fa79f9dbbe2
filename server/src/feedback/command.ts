import { Command, InvalidArgumentError, Option } from "commander";
import { DateTime } from "luxon";
import type { RunWithDatabase } from "../database/runWithDatabase.ts";
import { LAKE } from "../lake.ts";
import { formatFeedbackJson, formatFeedbackText } from "./format.ts";
import { listFeedback, type FeedbackFilter } from "./repository.ts";
import { feedbackTypeSchema } from "./schemas.ts";

const DEFAULT_LIMIT = 50;

type ListOptions = FeedbackFilter & { json?: boolean };

function parseDate(text: string): Date {
  const date = DateTime.fromFormat(text, "yyyy-MM-dd", { zone: LAKE.timeZone });
  if (!date.isValid) throw new InvalidArgumentError("Expected a date such as 2027-05-15.");
  return date.toJSDate();
}

function parseLimit(text: string): number {
  const limit = Number(text);
  if (!Number.isSafeInteger(limit) || limit < 1) {
    throw new InvalidArgumentError("Expected a positive integer.");
  }
  return limit;
}

export function createFeedbackCommand(runWithDatabase: RunWithDatabase): Command {
  async function printFeedback({ json, limit, ...filter }: ListOptions) {
    // The extra row shows whether the limit omits any.
    const items = await runWithDatabase((pool) =>
      listFeedback(pool, { ...filter, limit: limit + 1 }),
    );
    const formatFeedback = json ? formatFeedbackJson : formatFeedbackText;
    for (const item of items.slice(0, limit)) console.log(formatFeedback(item));
    if (items.length === 0) console.error("No feedback found.");
    if (items.length > limit) console.error(`Showing the newest ${limit}. Raise --limit for more.`);
  }

  const command = new Command("feedback").description("Read the users' feedback");
  command
    .command("list", { isDefault: true })
    .description("List feedback, newest first")
    .addOption(new Option("--type <type>", "only this type").choices(feedbackTypeSchema.options))
    .option("--since <date>", "only feedback received from this date (YYYY-MM-DD)", parseDate)
    .option("--limit <count>", "the maximum number of items", parseLimit, DEFAULT_LIMIT)
    .option("--json", "print one JSON object per line")
    .action(printFeedback);
  return command;
}
