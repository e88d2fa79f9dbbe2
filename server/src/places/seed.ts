import path from "node:path";
import type pg from "pg";
import { readPlacesFile } from "./placesFile.ts";
import { storeSeedPlaces } from "./repository.ts";

// The same relative path holds from src/places and from dist/places.
const SEED_FILE_PATH = path.join(import.meta.dirname, "../../data/places.json");

/** Loads data/places.json, without replacing an imported list or any status. */
export async function seedPlaces(pool: pg.Pool): Promise<void> {
  await storeSeedPlaces(pool, await readPlacesFile(SEED_FILE_PATH));
}
