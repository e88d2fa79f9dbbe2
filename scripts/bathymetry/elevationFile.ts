import { readFile } from "node:fs/promises";
import { fromArrayBuffer } from "geotiff";
import { toCoordinate } from "@/depth/grid";
import { LAKE } from "@/lake";
import { createRaster, getCellCenter, getValue, type Raster } from "./raster";
import type { LakeMask } from "./shoreline";

export const FEET_PER_UNIT = { feet: 1, meters: 1 / 0.3048 };

export type ElevationFile = { filePath: string; unit: keyof typeof FEET_PER_UNIT };

/** The value of GTModelTypeGeoKey for longitude and latitude. */
const GEOGRAPHIC_MODEL_TYPE = 2;
// Scour holes lie below the streambed, and a cell on the shoreline can sample a bluff.
const MIN_ELEVATION_FT = LAKE.streambedFt - 50;
const MAX_ELEVATION_FT = LAKE.crestFt + 100;

/** Returns a function that reads the pixel at a position, or NaN where the image has no data. */
async function createPixelReader(filePath: string) {
  const tiff = await fromArrayBuffer(new Uint8Array(await readFile(filePath)).buffer);
  const image = await tiff.getImage();
  if (image.getGeoKeys()?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    throw new Error('expected longitude and latitude; convert it with "gdalwarp -t_srs EPSG:4326"');
  }
  const pixels = await image.readRasters({ samples: [0], interleave: true });
  const [originLon = NaN, originLat = NaN] = image.getOrigin();
  const [pixelWidthDeg = NaN, pixelHeightDeg = NaN] = image.getResolution();
  const width = image.getWidth();
  // The tag is decimal text, so it equals a Float32 pixel only after rounding.
  const noDataValue = Math.fround(image.getGDALNoData() ?? NaN);

  return (longitude: number, latitude: number) => {
    const col = Math.floor((longitude - originLon) / pixelWidthDeg);
    const row = Math.floor((latitude - originLat) / pixelHeightDeg);
    const value = col >= 0 && col < width ? (pixels[row * width + col] ?? NaN) : NaN;
    return Math.fround(value) === noDataValue ? NaN : value;
  };
}

/** Samples a GeoTIFF at each cell of `lake`, in feet. Land and cells without data are NaN. */
export async function readElevations({ filePath, unit }: ElevationFile, lake: LakeMask) {
  const readPixel = await createPixelReader(filePath).catch((error: unknown) => {
    throw new Error(`Cannot read ${filePath}:\n${String(error)}`, { cause: error });
  });
  const elevationsFt: Raster = createRaster(lake.layout, NaN);
  for (const cellIndex of lake.cellIndexes) {
    const { latitude, longitude } = toCoordinate(
      lake.layout,
      getCellCenter(lake.layout, cellIndex),
    );
    const elevationFt = readPixel(longitude, latitude) * FEET_PER_UNIT[unit];
    if (elevationFt < MIN_ELEVATION_FT || elevationFt > MAX_ELEVATION_FT) {
      throw new Error(
        `${filePath}, read as ${unit}, has ${elevationFt.toFixed(1)} ft at ` +
          `${latitude.toFixed(5)}, ${longitude.toFixed(5)}; expected an elevation of ` +
          `${MIN_ELEVATION_FT} to ${MAX_ELEVATION_FT} ft. Check its unit and its no-data value.`,
      );
    }
    elevationsFt[cellIndex] = elevationFt;
  }
  if (lake.cellIndexes.every((cellIndex) => Number.isNaN(getValue(elevationsFt, cellIndex)))) {
    throw new Error(`${filePath} has no data inside the shoreline.`);
  }
  return elevationsFt;
}
