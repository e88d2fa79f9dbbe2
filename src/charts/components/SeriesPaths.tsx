import { useId } from "react";
import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import type { SeriesGeometry } from "@/charts/geometry";
import { useColors } from "@/ui/theme";

/** Blends `pointColors` from left to right, or else fades `color` from top to bottom. */
function SeriesGradient({ id, series }: { id: string; series: SeriesGeometry }) {
  const { xs, color, pointColors } = series;
  const colors = useColors();
  const width = xs.at(-1) ?? 0;
  return (
    <Defs>
      {pointColors ? (
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={width} y2={0}>
          {xs.map((x, index) => (
            <Stop key={x} offset={x / width} stopColor={colors[pointColors[index] ?? color]} />
          ))}
        </LinearGradient>
      ) : (
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.4} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0.04} />
        </LinearGradient>
      )}
    </Defs>
  );
}

/** The line, the area fill and the isolated points of one series. */
export function SeriesPaths({ series }: { series: SeriesGeometry }) {
  const gradientId = useId();
  const colors = useColors();
  const gradientUrl = `url(#${gradientId})`;
  const stroke = series.pointColors ? gradientUrl : colors[series.color];
  return (
    <G>
      <SeriesGradient id={gradientId} series={series} />
      {series.hasAreaFill && (
        <Path d={series.areaPath} fill={gradientUrl} fillOpacity={series.pointColors ? 0.25 : 1} />
      )}
      <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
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
