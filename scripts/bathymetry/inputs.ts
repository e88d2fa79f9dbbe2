import { readFileSync } from "node:fs";
import { csvParse } from "d3-dsv";
import { z } from "zod";
import type { Point, Ring } from "./geometry";

export type AreaTableRow = { elevationFt: number; areaAcres: number };

const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([longitude, latitude]): Point => [longitude, latitude]);

function createFeaturesSchema<Coordinates>(type: string, coordinates: z.ZodType<Coordinates>) {
  const featureSchema = z.object({ geometry: z.object({ type: z.literal(type), coordinates }) });
  return z
    .object({ features: z.array(featureSchema).min(1) })
    .transform(({ features }) => features.map(({ geometry }) => geometry.coordinates));
}

const csvNumberSchema = z.string().trim().min(1).transform(Number).pipe(z.number());

function isAscending(rows: AreaTableRow[]): boolean {
  return rows.every((row, index) => {
    const previous = rows[index - 1] ?? row;
    return row.elevationFt >= previous.elevationFt && row.areaAcres >= previous.areaAcres;
  });
}

const areaTableSchema = z
  .object({ elevation_ft_ngvd29: csvNumberSchema, area_acres: csvNumberSchema })
  .transform((row) => ({ elevationFt: row.elevation_ft_ngvd29, areaAcres: row.area_acres }))
  .array()
  .min(2)
  .refine(isAscending, "elevation_ft_ngvd29 and area_acres must ascend");

function readInput<T>(filePath: string, parse: (text: string) => unknown, schema: z.ZodType<T>): T {
  try {
    return schema.parse(parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const problem =
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, 3) })
        : String(error);
    throw new Error(`Cannot read ${filePath}:\n${problem}`, { cause: error });
  }
}

/** The rings of the shoreline and of its islands, as longitude and latitude. */
export function readShoreline(filePath: string): Ring[] {
  const schema = createFeaturesSchema("Polygon", positionSchema.array().min(4).array().min(1));
  return readInput(filePath, JSON.parse, schema).flat();
}

/** The line of each inflowing river, from upstream to downstream. */
export function readChannels(filePath: string): Point[][] {
  const schema = createFeaturesSchema("LineString", positionSchema.array());
  return readInput(filePath, JSON.parse, schema);
}

export function readAreaTable(filePath: string): AreaTableRow[] {
  return readInput(filePath, (text) => csvParse(text.trim()), areaTableSchema);
}
