import type { Polygon } from "geojson";
import { useMemo } from "react";
import Svg, { G, Path } from "react-native-svg";
import { LAKE } from "@/lake";
import { projectToScreen, projectToWorld, type Viewport } from "@/map/projection";
import type { MapCamera, MapOverlay } from "@/services/map/types";

// Paths are projected once, relative to a nearby origin, because SVG has single precision.
const PATH_ZOOM = 14;
const PATH_ORIGIN = projectToWorld(LAKE.dam, PATH_ZOOM);

function formatPosition([longitude = 0, latitude = 0]: number[]): string {
  const { x, y } = projectToWorld({ latitude, longitude }, PATH_ZOOM);
  return `${(x - PATH_ORIGIN.x).toFixed(2)} ${(y - PATH_ORIGIN.y).toFixed(2)}`;
}

function formatPath({ coordinates }: Polygon): string {
  return coordinates.map((ring) => `M${ring.map(formatPosition).join("L")}Z`).join("");
}

type Props = { overlay: MapOverlay; camera: MapCamera; viewport: Viewport };

export function FakeOverlay({ overlay, camera, viewport }: Props) {
  const paths = useMemo(
    () =>
      overlay.features.map(({ geometry, properties }, featureIndex) => (
        <Path
          key={featureIndex}
          d={formatPath(geometry)}
          fill={properties.fill}
          fillRule="evenodd"
          stroke={properties.stroke}
          strokeWidth={0.5}
          vectorEffect="non-scaling-stroke"
        />
      )),
    [overlay],
  );
  const { x, y } = projectToScreen(LAKE.dam, camera, viewport);
  return (
    <Svg aria-hidden width="100%" height="100%">
      <G transform={`translate(${x} ${y}) scale(${2 ** (camera.zoom - PATH_ZOOM)})`}>{paths}</G>
    </Svg>
  );
}
