import { Command } from "commander";
import type { RunWithDatabase } from "../database/runWithDatabase.ts";

export const createPlacesCommand: (runWithDatabase: RunWithDatabase) => Command = () =>
  new Command("places");
