import { readFileSync } from "node:fs";
import path from "node:path";
import { exitWithError } from "../src/process.ts";
import { checkNwsRecordings } from "./recordings/nws.ts";
import { checkUsaceRecordings } from "./recordings/usace.ts";
import { checkUsgsRecordings } from "./recordings/usgs.ts";

// Runs the real parsers over recorded agency responses. docs/data-sources.md lists the files.
const directoryArgument =
  process.argv[2] ?? exitWithError("Usage: npm run check:recordings -- <recordings_directory>");
const directory = path.resolve(process.env.INIT_CWD ?? "", directoryArgument);

function createRecordingReader(agency: string) {
  return (name: string): unknown =>
    JSON.parse(readFileSync(path.join(directory, agency, `${name}.json`), "utf8"));
}

await checkUsgsRecordings(createRecordingReader("usgs"));
await checkUsaceRecordings(createRecordingReader("usace"));
await checkNwsRecordings(createRecordingReader("nws"));
