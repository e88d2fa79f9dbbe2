import type { ReactNode } from "react";
import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import { LoadError } from "@/api/components/QueryContent";
import { ChartCard, ChartCardSkeleton } from "@/history/components/ChartCard";
import { StatisticsCard } from "@/history/components/StatisticsCard";
import type { useHistory } from "@/history/hooks/useHistory";
import { isHourlyRange } from "@/history/ranges";
import { hasValues, SERIES_BY_METRIC, type Metric } from "@/history/series";
import { formatTimestamp } from "@/time/format";
import { useNow } from "@/time/useNow";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";

const CHART_SYMBOL: SymbolName = { ios: "chart.xyaxis.line", android: "show_chart" };

const SOURCE_NOTES: Record<Metric, string> = {
  level: "from USGS and the Army Corps.",
  flow: "from the Army Corps. Inflow is estimated once a day and can dip below zero in dry weather.",
};

type Props = { history: ReturnType<typeof useHistory>; metric: Metric; rangeControl: ReactNode };

/** The chart and its statistics. `rangeControl` stays between them in every state. */
export function HistoryContent({ history: { query, timeline }, metric, rangeControl }: Props) {
  const nowMs = useNow();
  const refetch = () => void query.refetch();

  function renderChart() {
    if (!timeline) {
      if (!query.isError) return <ChartCardSkeleton />;
      return <LoadError resourceName="this history" onRetry={refetch} />;
    }
    if (hasValues(timeline, metric)) {
      return <ChartCard key={`${metric} ${timeline.range}`} timeline={timeline} metric={metric} />;
    }
    return (
      <Card>
        <EmptyState
          symbol={CHART_SYMBOL}
          title="No history for this range"
          message="Pick another range, or check again soon."
          action={{
            label: "Check again",
            symbol: SYMBOLS.retry,
            onPress: refetch,
            isBusy: query.isFetching,
          }}
        />
      </Card>
    );
  }

  return (
    <>
      {timeline && (
        <ConnectionBanner
          query={query}
          message={`Showing history as of ${formatTimestamp(query.dataUpdatedAt, nowMs)}`}
        />
      )}
      {renderChart()}
      {rangeControl}
      {timeline && hasValues(timeline, metric) && (
        <>
          {SERIES_BY_METRIC[metric].map((series) => (
            <StatisticsCard key={series.key} series={series} timeline={timeline} />
          ))}
          <Text variant="caption" color="textSecondary" align="center">
            {isHourlyRange(timeline.range) ? "Hourly readings" : "Daily averages"}{" "}
            {SOURCE_NOTES[metric]}
          </Text>
        </>
      )}
    </>
  );
}
