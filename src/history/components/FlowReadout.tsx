import { StyleSheet, View } from "react-native";
import type { ReadoutProps } from "@/history/components/LevelReadout";
import { formatPointTime, SERIES_BY_METRIC } from "@/history/series";
import { getPoint } from "@/history/timeline";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, useColors } from "@/ui/theme";
import { TwoColumnGrid } from "@/ui/TwoColumnGrid";

/** The flow chart's legend, with the selected or the latest value of each series. */
export function FlowReadout({ timeline, selectedIndex, isCompact }: ReadoutProps) {
  const colors = useColors();
  return (
    <TwoColumnGrid>
      {SERIES_BY_METRIC.flow.map((series) => {
        const { key, label, unit, color, formatValue } = series;
        const { timeMs, value } = getPoint(timeline, timeline[key], selectedIndex);
        return (
          <View key={key}>
            <Row>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="label" color="textSecondary">
                {isCompact ? `${label} (${unit})` : label}
              </Text>
            </Row>
            <Measurement
              value={value === null ? null : formatValue(value)}
              unit={isCompact ? "" : unit}
              color={color}
            />
            <Text variant="caption" color="textSecondary">
              {formatPointTime(series, timeline.range, timeMs)}
            </Text>
          </View>
        );
      })}
    </TwoColumnGrid>
  );
}

const styles = StyleSheet.create({ swatch: { width: 16, height: 4, borderRadius: RADIUS.pill } });
