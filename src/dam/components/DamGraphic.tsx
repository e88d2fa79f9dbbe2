import { StyleSheet, View } from "react-native";
import { DamBackdrop } from "@/dam/components/DamBackdrop";
import { DamLabels } from "@/dam/components/DamLabels";
import { Embankment } from "@/dam/components/Embankment";
import { FlowingWater } from "@/dam/components/FlowingWater";
import { Reservoir } from "@/dam/components/Reservoir";
import { getFlowMotion } from "@/dam/flowMotion";
import { CANVAS_HEIGHT, CANVAS_WIDTH } from "@/dam/geometry";
import { getDamPalette } from "@/dam/palette";
import { formatFeet, formatInteger } from "@/format";
import { LAKE } from "@/lake";
import { useIsDarkMode } from "@/ui/theme";

type Props = {
  levelFt: number | null;
  /** Without these values, the dam is gray and shows no flow. */
  dam?: { storagePct: number | null; inflowCfs: number | null; outflowCfs: number | null };
};

function describeGraphic({ levelFt, dam }: Props): string {
  const outflowCfs = dam?.outflowCfs;
  const sentences = [
    "Cross-section of Belton Dam.",
    levelFt !== null && `The lake is at ${formatFeet(levelFt)} feet.`,
    outflowCfs === 0 && "Gates closed.",
    outflowCfs && `Releasing ${formatInteger(outflowCfs)} cubic feet per second.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

export function DamGraphic({ levelFt, dam }: Props) {
  const palette = getDamPalette({ isDarkMode: useIsDarkMode(), hasDamData: dam !== undefined });
  const inflow = getFlowMotion(dam?.inflowCfs ?? null);
  const outflow = getFlowMotion(dam?.outflowCfs ?? null);
  const areGatesClosed = dam?.outflowCfs === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={describeGraphic({ levelFt, dam })}
      style={styles.canvas}
    >
      <DamBackdrop palette={palette} />
      {levelFt !== null && <Reservoir levelFt={levelFt} palette={palette} />}
      <Embankment palette={palette} outflow={outflow} areGatesClosed={areGatesClosed} />
      <FlowingWater levelFt={levelFt ?? LAKE.streambedFt} inflow={inflow} outflow={outflow} />
      <DamLabels
        levelFt={levelFt}
        storagePct={dam?.storagePct ?? null}
        areGatesClosed={areGatesClosed}
      />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT } });
