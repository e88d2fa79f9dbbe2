import { useId } from "react";
import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import type { SeriesGeometry } from "@/charts/geometry";
import { useColors } from "@/ui/theme";

/** The line, the area fill and the isolated points of one series. */
export function SeriesPaths({ series }: { series: SeriesGeometry }) {
  const gradientId = useId();
  const color = useColors()[series.color];
  return (
    <G>
      {series.hasAreaFill && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.4} />
              <Stop offset="1" stopColor={color} stopOpacity={0.04} />
            </LinearGradient>
          </Defs>
          <Path d={series.areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={series.linePath}
          strokeWidth={2.25}
          strokeDasharray={series.isDashed ? [2, 5] : undefined}
        />
        <Path d={series.isolatedPointsPath} strokeWidth={6} />
      </G>
    </G>
  );
}
