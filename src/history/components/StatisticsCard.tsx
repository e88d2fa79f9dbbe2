import { StyleSheet } from "react-native";
import { useHistory } from "@/history/hooks/useHistory";
import {
  formatPointTime,
  formatQuantity,
  LEVEL_SERIES,
  type HistorySeries,
} from "@/history/series";
import { computeStatistics } from "@/history/statistics";
import { getLevelYearAgo, getPoint, type Timeline } from "@/history/timeline";
import { formatDate } from "@/time/format";
import { useNow } from "@/time/useNow";
import { ListCard } from "@/ui/ListCard";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

function StatisticRow({ title, time, value }: { title: string; time?: string; value: string }) {
  return (
    <Row accessible justify="space-between" wrap style={styles.row}>
      <Row align="baseline" gap="md" wrap style={styles.description}>
        <Text variant="headline">{title}</Text>
        {time !== undefined && <Text color="textSecondary">{time}</Text>}
      </Row>
      <Text variant="headline">{value}</Text>
    </Row>
  );
}

function YearAgoRow() {
  const { query, timeline } = useHistory("1y");
  const nowMs = useNow();
  if (!timeline) {
    return <StatisticRow title="A year ago" value={query.isError ? "Can’t load" : "Loading…"} />;
  }
  const { timeMs, value } = getLevelYearAgo(timeline, nowMs);
  return (
    <StatisticRow
      title="A year ago"
      time={formatDate(timeMs)}
      value={formatQuantity(LEVEL_SERIES, value)}
    />
  );
}

export function StatisticsCard({
  series,
  timeline,
}: {
  series: HistorySeries;
  timeline: Timeline;
}) {
  const values = timeline[series.key];
  const statistics = computeStatistics(values);
  if (!statistics) return null;

  function renderExtreme(title: string, value: number) {
    const { timeMs } = getPoint(timeline, values, values.lastIndexOf(value));
    const time = formatPointTime(series, timeline.range, timeMs);
    return <StatisticRow title={title} time={time} value={formatQuantity(series, value)} />;
  }

  return (
    <ListCard>
      {series !== LEVEL_SERIES && (
        <Text variant="label" color={series.color} role="heading" style={styles.heading}>
          {series.label}
        </Text>
      )}
      {renderExtreme("Highest", statistics.highest)}
      {renderExtreme("Lowest", statistics.lowest)}
      <StatisticRow title="Average" value={formatQuantity(series, statistics.average)} />
      {series === LEVEL_SERIES && <YearAgoRow />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.md },
  row: { paddingVertical: 13 },
  description: { flexGrow: 1, flexBasis: "50%" },
});
