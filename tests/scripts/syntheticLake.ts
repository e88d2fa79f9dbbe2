import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { writeArrayBuffer } from "geotiff";
import { decodeContours } from "@/depth/contours";
import { findLakeCell } from "@/depth/grid";
import { decodeGrid } from "@/depth/gridAsset";

// The lake is a rectangle of 208 acres with one island. The dam is at its south end. Positions are
// given in thousandths of a degree from its southwest corner.
const WIDTH = 8;
const HEIGHT = 10;
const toPosition = (x, y) => [-97.4765 + x / 1000, 31.1086 + y / 1000];

const directories = [];
afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

const buildRectangle = (west, south, east, north) => [
  toPosition(west, south),
  toPosition(east, south),
  toPosition(east, north),
  toPosition(west, north),
  toPosition(west, south),
];

const buildGeoJson = (type, coordinates) =>
  JSON.stringify({ features: [{ geometry: { type, coordinates } }] });

/** A GeoTIFF that covers the lake, with the value `getValue(x, y)` at each pixel's center. */
export function buildGeoTiff(getValue, tags = {}) {
  const [width, height] = [WIDTH * 10, HEIGHT * 10];
  const pixels = Float32Array.from({ length: width * height }, (_value, index) =>
    getValue(((index % width) + 0.5) / 10, HEIGHT - (Math.floor(index / width) + 0.5) / 10),
  );
  const metadata = {
    width,
    height,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [0.0001, 0.0001, 0],
    ModelTiepoint: [0, 0, 0, ...toPosition(0, HEIGHT), 0],
    ...tags,
  };
  return Buffer.from(writeArrayBuffer(pixels, metadata));
}

/** Runs the script on the synthetic lake, with `files` added to its inputs or replacing them. */
export async function generateLake(files = {}, options = []) {
  const directory = mkdtempSync(path.join(tmpdir(), "bathymetry-"));
  directories.push(directory);
  const shorelineRings = [buildRectangle(0, 0, WIDTH, HEIGHT), buildRectangle(1, 5, 2, 5.5)];
  const inputs = {
    "shoreline.geojson": buildGeoJson("Polygon", shorelineRings),
    "channels.geojson": buildGeoJson("LineString", [toPosition(4, 12), toPosition(4, 9.8)]),
    "elevation-area-capacity.csv": "elevation_ft_ngvd29,area_acres\n550,0\n580,100\n594,208\n",
    "dem-10m.tif": buildGeoTiff(() => 588.9 * 0.3048),
    ...files,
  };
  for (const [name, content] of Object.entries(inputs)) {
    writeFileSync(path.join(directory, name), content);
  }

  await promisify(execFile)(
    process.execPath,
    ["--import=tsx", "scripts/generateBathymetry.ts", ".", "--output-directory=.", ...options],
    { env: { INIT_CWD: directory } },
  );

  const readAsset = (name) => JSON.parse(readFileSync(path.join(directory, name), "utf8"));
  const grid = decodeGrid(readAsset("grid.json"));
  return {
    grid,
    metadata: readAsset("metadata.json"),
    bands: decodeContours(readAsset("contours.json")).bands.features,
    getCell(x, y) {
      const [longitude, latitude] = toPosition(x, y);
      return findLakeCell(grid, { latitude, longitude });
    },
    toPosition,
  };
}
