import { useDeferredValue, useMemo } from "react";
import { useConditions } from "@/conditions/hooks/useConditions";
import { loadContourLayer } from "@/depth/loaders";
import { LAKE } from "@/lake";
import { buildDepthOverlay } from "@/map/depthOverlay";
import type { LayerSettings } from "@/map/layerSettings";
import type { MapOverlay } from "@/services/map/types";

const EMPTY_OVERLAY: MapOverlay = { type: "FeatureCollection", features: [] };

export type DepthLayer = ReturnType<typeof useDepthLayer>;

/** `contours` is null while the layer is off. `overlay` changes only with the level and opacity. */
export function useDepthLayer(settings: LayerSettings) {
  const liveLevelFt = useConditions().data?.levelFt ?? null;
  const levelFt = liveLevelFt ?? LAKE.poolFt;
  // Recoloring every polygon must not delay the slider.
  const opacity = useDeferredValue(settings.opacity);
  const contours = settings.contours ? loadContourLayer() : null;
  const overlay = useMemo(
    () => (contours ? buildDepthOverlay(contours, levelFt, opacity) : EMPTY_OVERLAY),
    [contours, levelFt, opacity],
  );
  return { contours, overlay, levelFt, isLevelKnown: liveLevelFt !== null };
}
