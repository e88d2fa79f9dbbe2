import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TimeSeriesChart } from "@/charts/components/TimeSeriesChart";
import { buildChartData } from "@/history/chartData";
import { FlowReadout } from "@/history/components/FlowReadout";
import { LevelReadout } from "@/history/components/LevelReadout";
import {
  describeSeries,
  describeSeriesPoint,
  SERIES_BY_METRIC,
  type Metric,
} from "@/history/series";
import type { Timeline } from "@/history/timeline";
import { Card } from "@/ui/Card";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";
import { SPACING, TYPOGRAPHY } from "@/ui/theme";

const COMPACT_BELOW_WIDTH = 370;

/** The height that keeps the range control on screen, in the same position for both metrics. */
function useChartHeight(metric: Metric): number {
  const height = Math.round(useWindowDimensions().height * 0.31);
  // The flow readout has one more line.
  return metric === "flow" ? height - TYPOGRAPHY.caption.lineHeight : height;
}

export function ChartCard({ timeline, metric }: { timeline: Timeline; metric: Metric }) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const data = useMemo(() => buildChartData(timeline, metric), [timeline, metric]);
  const { width, fontScale } = useWindowDimensions();
  const chartHeight = useChartHeight(metric);
  const seriesList = SERIES_BY_METRIC[metric];
  const Readout = metric === "level" ? LevelReadout : FlowReadout;
  return (
    <Card>
      <Readout
        timeline={timeline}
        selectedIndex={selectedIndex}
        isCompact={width / fontScale < COMPACT_BELOW_WIDTH}
      />
      <View style={styles.chart}>
        <TimeSeriesChart
          data={data}
          height={chartHeight}
          selectedIndex={selectedIndex}
          onSelectIndex={setSelectedIndex}
          accessibilityLabel={seriesList
            .map((series) => describeSeries(series, timeline))
            .join(". ")}
          describePoint={(index) =>
            seriesList.map((series) => describeSeriesPoint(series, timeline, index)).join(". ")
          }
        />
      </View>
    </Card>
  );
}

export function ChartCardSkeleton() {
  const chartHeight = useChartHeight("level");
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock width="32%" height={35} />
        <SkeletonBlock height={chartHeight} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: -SPACING.lg } });
