import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { HistoryRange } from "@/api/generated";
import { zHistoryRange } from "@/api/generated/zod.gen";
import { HistoryContent } from "@/history/components/HistoryContent";
import { useHistory } from "@/history/hooks/useHistory";
import { RANGES } from "@/history/ranges";
import type { Metric } from "@/history/series";
import { Screen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";

const METRIC_OPTIONS = [
  { value: "level", label: "Level" },
  { value: "flow", label: "Flow" },
] as const;

const RANGE_OPTIONS = zHistoryRange.options.map((value) => ({ value, label: RANGES[value].label }));

export function HistoryScreen() {
  const [metric, setMetric] = useState<Metric>("level");
  const [range, setRange] = useState<HistoryRange>("7d");
  const history = useHistory(range);
  const queryClient = useQueryClient();
  return (
    <Screen
      title="History"
      titleAccessory={
        <View style={styles.metricControl}>
          <SegmentedControl
            accessibilityLabel="Chart"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={setMetric}
          />
        </View>
      }
      onRefresh={() => queryClient.refetchQueries({ queryKey: ["history"], type: "active" })}
    >
      <HistoryContent
        history={history}
        metric={metric}
        rangeControl={
          <SegmentedControl
            accessibilityLabel="Range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={setRange}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ metricControl: { width: "50%" } });
