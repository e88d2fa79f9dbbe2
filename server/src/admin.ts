import { Command } from "commander";
import { databaseConfigSchema, parseConfig } from "./config.ts";
import { runWithDatabaseUrl, type RunWithDatabase } from "./database/runWithDatabase.ts";
import { createFeedbackCommand } from "./feedback/command.ts";
import { createPlacesCommand } from "./places/command.ts";
import { exitWithError } from "./process.ts";

// DATABASE_URL is read when a command runs, so that --help works without it.
const runWithDatabase: RunWithDatabase = (operation) =>
  runWithDatabaseUrl(parseConfig(databaseConfigSchema, process.env).DATABASE_URL, operation);

await new Command("admin")
  .description("Operate the Lake Day server")
  .addCommand(createPlacesCommand(runWithDatabase))
  .addCommand(createFeedbackCommand(runWithDatabase))
  .parseAsync()
  .catch(exitWithError);
