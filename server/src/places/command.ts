import path from "node:path";
import { Argument, Command } from "commander";
import { loadLevel } from "../conditions/level.ts";
import type { RunWithDatabase } from "../database/runWithDatabase.ts";
import { toIsoString } from "../time.ts";
import { readPlacesFile } from "./placesFile.ts";
import { listPlaces, storeImportedPlaces, storePlaceStatus } from "./repository.ts";
import { operatorStatusSchema, type OperatorStatus } from "./schemas.ts";

export function createPlacesCommand(runWithDatabase: RunWithDatabase): Command {
  async function printPlaces() {
    const places = await runWithDatabase(listPlaces);
    const idWidth = Math.max(...places.map(({ id }) => id.length));
    for (const { id, type, name, status } of places) {
      const statusText = status ? ` [${status.value}, set ${status.setAt}]` : "";
      console.log(`${id.padEnd(idWidth)}  ${type.padEnd(6)}  ${name}${statusText}`);
    }
  }

  async function importPlaces(filePath: string) {
    // npm runs a script in its package's directory and passes the caller's as INIT_CWD.
    const records = await readPlacesFile(path.resolve(process.env.INIT_CWD ?? ".", filePath));
    const removedIds = await runWithDatabase((pool) => storeImportedPlaces(pool, records));
    console.log(`Imported ${records.length} places. Removed: ${removedIds.join(", ") || "none"}.`);
  }

  async function setStatus(placeId: string, value: OperatorStatus["value"]) {
    await runWithDatabase(async (pool) => {
      const nowMs = Date.now();
      const levelFt = (await loadLevel(pool, nowMs))?.levelFt ?? null;
      await storePlaceStatus(pool, placeId, { value, setAt: toIsoString(nowMs), levelFt });
    });
    console.log(`Set the status of ${placeId} to ${value}.`);
  }

  async function clearStatus(placeId: string) {
    await runWithDatabase((pool) => storePlaceStatus(pool, placeId, null));
    console.log(`Cleared the status of ${placeId}.`);
  }

  const command = new Command("places").description("Manage ramps, marinas and parks");
  command.command("list").description("Print each place with its status").action(printPlaces);
  command
    .command("import")
    .description("Replace every place with those in a file; statuses are kept")
    .argument("<file>", "a JSON file in the format of server/data/places.json")
    .action(importPlaces);
  command
    .command("set-status")
    .description("Mark a place open or closed as of now")
    .argument("<id>")
    .addArgument(new Argument("<status>").choices(operatorStatusSchema.shape.value.options))
    .action(setStatus);
  command
    .command("clear-status")
    .description("Remove a place's status")
    .argument("<id>")
    .action(clearStatus);
  return command;
}
