import metadata from "@/assets/lake/metadata.json";

export type LakeMetadata = {
  /** Whether the lakebed comes from the model or from soundings. */
  source: "modeled" | "surveyed";
  /** The shoreline's bounding box, in degrees. */
  bounds: { west: number; south: number; east: number; north: number };
};

/** Reading these loads neither the grid nor the contours. */
export const { source: DEPTH_SOURCE, bounds: LAKE_BOUNDS } = metadata as LakeMetadata;
