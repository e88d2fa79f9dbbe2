import { readFileSync, writeFileSync } from "node:fs";
import { zPlace } from "@/api/generated/zod.gen";

// Writes the app's bundled places as GET /places serves them from a newly seeded database.
const SEED_FILE_PATH = "server/data/places.json";
const OUTPUT_FILE_PATH = "assets/lake/places.json";

const places = zPlace
  .omit({ status: true })
  .array()
  .parse(JSON.parse(readFileSync(SEED_FILE_PATH, "utf8")))
  .sort((a, b) => (a.id < b.id ? -1 : 1))
  .map((record) => ({ ...record, status: null }));

const lines = places.map((place) => JSON.stringify(place));
writeFileSync(OUTPUT_FILE_PATH, `[\n${lines.join(",\n")}\n]\n`);
