import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { PlotLabel } from "@/charts/components/PlotLabel";
import { ReferenceLine } from "@/charts/components/ReferenceLine";
import { SeriesPaths } from "@/charts/components/SeriesPaths";
import type { ChartLayout } from "@/charts/layout";
import { useColors } from "@/ui/theme";

/** Everything in a chart that does not change while it is scrubbed. */
export const ChartPlot = memo(function ChartPlot({ layout }: { layout: ChartLayout }) {
  const { size, geometry, shadedSpans, valueTicks, timeLabels, referenceLine } = layout;
  const colors = useColors();
  return (
    <View aria-hidden style={styles.plot}>
      <Svg {...size}>
        {shadedSpans.map(({ x, width, color }, index) => (
          <Rect key={index} x={x} width={width} height={geometry.height} fill={colors[color]} />
        ))}
        {valueTicks.map(({ y }) => (
          <Line key={y} x2={geometry.width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {referenceLine && <ReferenceLine y={referenceLine.y} width={geometry.width} />}
        {geometry.series.map((series, index) => (
          <SeriesPaths key={index} series={series} />
        ))}
      </Svg>
      {valueTicks.map((tick) => (
        <PlotLabel key={tick.y} label={tick} align="left" />
      ))}
      {timeLabels.map((label) => (
        <PlotLabel key={label.frame.left} label={label} />
      ))}
      {referenceLine && <PlotLabel label={referenceLine} color="textPrimary" />}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: "absolute", pointerEvents: "none" },
});
