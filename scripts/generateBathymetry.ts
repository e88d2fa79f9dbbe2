import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Option, program } from "commander";
import { FEET_PER_UNIT, type ElevationFile } from "./bathymetry/elevationFile";
import { buildLakeAssets } from "./bathymetry/lakeAssets";

type Options = { survey?: string; surveyUnit: ElevationFile["unit"]; outputDirectory: string };

/** npm runs a script in its package's directory and passes the caller's as INIT_CWD. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", argument);
}

async function generateBathymetry(inputDirectory: string, options: Options) {
  const { survey, surveyUnit, outputDirectory } = options;
  const surveyFile = survey === undefined ? undefined : { filePath: survey, unit: surveyUnit };
  const assets = await buildLakeAssets(inputDirectory, surveyFile);

  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, content] of Object.entries(assets)) {
    const filePath = path.join(outputDirectory, `${name}.json`);
    const text = `${JSON.stringify(content)}\n`;
    writeFileSync(filePath, text);
    console.log(`Wrote ${filePath} (${text.length} bytes)`);
  }
}

program
  .name("npm run generate:bathymetry --")
  .description("Write the bundled depth grid and contours; see docs/depth.md")
  .argument("<input_directory>", "the shoreline and the model's other inputs", resolvePath)
  .option("--survey <file>", "a GeoTIFF of lakebed elevations that replaces the model", resolvePath)
  .addOption(
    new Option("--survey-unit <unit>", "the unit of the survey's elevations")
      .choices(Object.keys(FEET_PER_UNIT))
      .default("feet"),
  )
  .option("--output-directory <directory>", "where to write the assets", resolvePath, "assets/lake")
  .action(generateBathymetry)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
