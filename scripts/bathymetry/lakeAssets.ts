import path from "node:path";
import { CELL_UNITS_PER_FOOT, LAND_CELL, NO_DATA_CELL, type DepthGrid } from "@/depth/grid";
import { encodeGrid } from "@/depth/gridAsset";
import type { LakeMetadata } from "@/depth/metadata";
import { buildContourAsset } from "./contourAsset";
import { readElevations, type ElevationFile } from "./elevationFile";
import { readAreaTable, readChannels, readShoreline } from "./inputs";
import { modelLakebed } from "./model";
import { getValue, type Raster } from "./raster";
import { rasterizeShoreline, type LakeMask } from "./shoreline";

async function readModelInputs(inputDirectory: string, lake: LakeMask) {
  const terrainPath = path.join(inputDirectory, "dem-10m.tif");
  return {
    areaTable: readAreaTable(path.join(inputDirectory, "elevation-area-capacity.csv")),
    channels: readChannels(path.join(inputDirectory, "channels.geojson")),
    terrainFt: await readElevations({ filePath: terrainPath, unit: "meters" }, lake),
  };
}

function buildDepthGrid({ layout, cellIndexes }: LakeMask, elevationsFt: Raster): DepthGrid {
  const cells = new Uint16Array(elevationsFt.length).fill(LAND_CELL);
  for (const cellIndex of cellIndexes) {
    const value = Math.round(getValue(elevationsFt, cellIndex) * CELL_UNITS_PER_FOOT);
    cells[cellIndex] = Number.isNaN(value) ? NO_DATA_CELL : value;
  }
  return { ...layout, cells };
}

/** The content of each asset file by name. Without `survey`, the lakebed is modeled. */
export async function buildLakeAssets(inputDirectory: string, survey?: ElevationFile) {
  const lake = rasterizeShoreline(readShoreline(path.join(inputDirectory, "shoreline.geojson")));
  const elevationsFt = survey
    ? await readElevations(survey, lake)
    : modelLakebed(lake, await readModelInputs(inputDirectory, lake));
  const metadata: LakeMetadata = { source: survey ? "surveyed" : "modeled", bounds: lake.bounds };
  return {
    metadata,
    grid: encodeGrid(buildDepthGrid(lake, elevationsFt)),
    contours: buildContourAsset(lake, elevationsFt),
  };
}
