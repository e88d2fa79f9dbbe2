import { scaleLinear } from "d3-scale";
import type { ContourBand, ContourLayer } from "@/depth/contours";
import type { MapOverlay } from "@/services/map/types";

export const DRY_COLOR = "rgb(217, 198, 154)";
const DRY_LINE_COLOR = "rgb(122, 98, 48)";
const WET_LINE_COLOR = "rgb(13, 52, 112)";
const LINE_ALPHA = 0.3;

/** Maps a depth in feet to an "rgb(r, g, b)" color. */
export const getDepthColor = scaleLinear(
  [0, 20, 50, 80, 115],
  ["#CDEFF5", "#86CDEB", "#3E9AD6", "#1C62AB", "#0D3470"],
).clamp(true);

// react-native-maps treats a "fill-opacity" of 0 as opaque, so each color carries its own alpha.
function addAlpha(rgbColor: string, alpha: number): string {
  return rgbColor.replace(/^rgb\((.*)\)$/, `rgba($1, ${alpha.toFixed(2)})`);
}

/** The depth halfway down `band`. It is not positive when at least half of the band is dry. */
export function getBandDepthFt({ properties }: ContourBand, levelFt: number): number {
  return levelFt - (properties.upperElevFt + properties.lowerElevFt) / 2;
}

/** Colors each contour band by its depth at `levelFt`. */
export function buildDepthOverlay(
  { bands }: ContourLayer,
  levelFt: number,
  opacity: number,
): MapOverlay {
  const features = bands.features.map((band) => {
    const depthFt = getBandDepthFt(band, levelFt);
    const fill = addAlpha(depthFt > 0 ? getDepthColor(depthFt) : DRY_COLOR, opacity);
    const stroke = addAlpha(depthFt > 0 ? WET_LINE_COLOR : DRY_LINE_COLOR, LINE_ALPHA * opacity);
    return { ...band, properties: { fill, stroke } };
  });
  return { type: "FeatureCollection", features };
}
