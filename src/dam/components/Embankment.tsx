import { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { DamLayer } from "@/dam/components/DamLayer";
import type { FlowMotion } from "@/dam/flowMotion";
import { DAM_CENTER_X, getElevationY } from "@/dam/geometry";
import type { DamPalette } from "@/dam/palette";
import { LAKE } from "@/lake";

const CREST_Y = getElevationY(LAKE.crestFt);
const BED_Y = getElevationY(LAKE.streambedFt);

/** A trapezoid from the crest to the bed. Each pair is its left and right offset from the center. */
function buildSectionPath([topLeft, topRight]: [number, number], [left, right]: [number, number]) {
  const x = DAM_CENTER_X;
  return `M${x + topLeft} ${CREST_Y}H${x + topRight}L${x + right} ${BED_Y}H${x + left}Z`;
}

type Props = { palette: DamPalette; outflow: FlowMotion | null; areGatesClosed: boolean };

/** The earth dam with its clay core, intake tower, outlet conduit and the river below. */
export function Embankment({ palette, outflow, areGatesClosed }: Props) {
  const conduitDepth = outflow ? 6 + 7 * outflow.intensity : 0;
  const riverDepth = outflow ? conduitDepth + 2 : 3;
  return (
    <DamLayer>
      <Defs>
        <LinearGradient id="earthFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.fillTop} />
          <Stop offset="1" stopColor={palette.fillBottom} />
        </LinearGradient>
      </Defs>
      <Path d={buildSectionPath([-14, 0], [-92, 0])} fill={palette.riprap} />
      <Path d={buildSectionPath([0, 14], [0, 90])} fill={palette.grass} />
      <Path d={buildSectionPath([-9, 9], [-85, 84])} fill="url(#earthFill)" />
      <Path d={buildSectionPath([-3, 3], [-22, 22])} fill={palette.core} opacity={0.6} />

      {/* The intake tower, its gate house, and the bridge to the crest road. */}
      <Rect x={158} y={CREST_Y} width={17} height={BED_Y - CREST_Y} fill={palette.concrete} />
      <Rect x={169} y={CREST_Y} width={6} height={BED_Y - CREST_Y} fill={palette.concreteShade} />
      <Rect x={178} y={CREST_Y - 1} width={38} height={3} fill={palette.steel} />
      <Rect x={212} y={CREST_Y - 1} width={32} height={6} rx={2} fill={palette.steel} />
      <Rect x={153} y={CREST_Y - 17} width={27} height={19} rx={2} fill={palette.concrete} />
      <Rect x={151} y={CREST_Y - 19} width={31} height={4} rx={2} fill={palette.steel} />
      <Rect x={160} y={CREST_Y - 10} width={13} height={5} rx={1} fill={palette.steel} />

      {/* The outlet conduit and the Leon River. */}
      <Rect x={316} y={BED_Y - riverDepth} width={44} height={20} fill={palette.river} />
      <Rect x={134} y={BED_Y - 19} width={188} height={19} rx={2} fill={palette.concreteShade} />
      <Rect x={134} y={BED_Y - 16} width={188} height={13} fill={palette.steel} />
      <Rect
        x={133}
        y={BED_Y - 3 - conduitDepth}
        width={190}
        height={conduitDepth}
        fill={palette.river}
      />
      {areGatesClosed && (
        <>
          <Rect x={133} y={BED_Y - 16} width={31} height={13} fill={palette.river} />
          <Rect x={163} y={BED_Y - 24} width={7} height={22} rx={1} fill="#D9620F" />
        </>
      )}

      <Path d={`M0 250q50 2 84 11t50 ${BED_Y - 261}H358V300H0Z`} fill={palette.ground} />
      <Path d="M0 285q120-8 220-2t138 1V300H0Z" fill={palette.bedrock} />
    </DamLayer>
  );
}
