import { Command } from "commander";
import type { RunWithDatabase } from "../database/runWithDatabase.ts";

export const createFeedbackCommand: (runWithDatabase: RunWithDatabase) => Command = () =>
  new Command("feedback");
