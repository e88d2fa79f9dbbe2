import { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { DamLayer } from "@/dam/components/DamLayer";
import { CANVAS_HEIGHT, CANVAS_WIDTH } from "@/dam/geometry";
import type { DamPalette } from "@/dam/palette";

export function DamBackdrop({ palette }: { palette: DamPalette }) {
  return (
    <DamLayer>
      <Defs>
        <LinearGradient id="damSky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="0.7" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill="url(#damSky)" />
      <G fill={palette.cloud} opacity={0.85}>
        <Rect x={62} y={27} width={50} height={11} rx={5.5} />
        <Rect x={266} y={34} width={68} height={14} rx={7} />
        <Rect x={283} y={24} width={36} height={18} rx={9} />
      </G>
      <Path d="M240 176q30 2 58 8t60-8V280H240Z" fill={palette.hills} />
    </DamLayer>
  );
}
