import { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { DamLayer } from "@/dam/components/DamLayer";
import { getElevationY, getLabelFrames } from "@/dam/geometry";
import { formatFeet, formatInteger } from "@/format";
import { LAKE } from "@/lake";
import { useColors } from "@/ui/theme";

const LABEL_X = 10;
const TOWER_X = 158;

type Props = { levelFt: number | null; storagePct: number | null; areGatesClosed: boolean };

export function DamLabels({ levelFt, storagePct, areGatesClosed }: Props) {
  const colors = useColors();
  const { spillway, pool, level } = getLabelFrames(levelFt ?? LAKE.poolFt);
  return (
    <DamLayer>
      {[LAKE.spillwayFt, LAKE.poolFt].map(getElevationY).map((y) => (
        <Line
          key={y}
          x2={TOWER_X}
          y1={y}
          y2={y}
          stroke={colors.textPrimary}
          strokeOpacity={0.7}
          strokeDasharray={[4, 4]}
        />
      ))}
      <Tag text={`Spillway ${LAKE.spillwayFt} ft`} x={LABEL_X} width={102} {...spillway} />
      <Tag text={`Pool ${LAKE.poolFt} ft`} x={LABEL_X} width={80} {...pool} />
      {areGatesClosed && <Tag text="Gates closed" x={120} width={94} top={274} height={20} />}
      {levelFt !== null && (
        <G fill={colors.onColor}>
          <SvgText x={LABEL_X + 4} y={level.top + 23} fontSize={27} fontWeight="700">
            {`${formatFeet(levelFt)} ft`}
          </SvgText>
          {storagePct !== null && (
            <SvgText x={LABEL_X + 4} y={level.top + 42} fontSize={15} fontWeight="600">
              {`${formatInteger(storagePct)}% full`}
            </SvgText>
          )}
        </G>
      )}
    </DamLayer>
  );
}

type TagProps = { text: string; x: number; top: number; width: number; height: number };

/** A label with its own background, which keeps it legible over sky, water or both. */
function Tag({ text, x, top, width, height }: TagProps) {
  const colors = useColors();
  return (
    <G>
      <Rect
        x={x}
        y={top}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.cardBackground}
        opacity={0.85}
      />
      <SvgText
        x={x + width / 2}
        y={top + height / 2 + 4}
        fill={colors.textPrimary}
        fontSize={12}
        fontWeight="600"
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </G>
  );
}
