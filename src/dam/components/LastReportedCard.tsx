import { StyleSheet, View } from "react-native";
import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { describeInflowDay } from "@/dam/damText";
import { formatInteger } from "@/format";
import { CardHeader } from "@/ui/CardHeader";
import { ListCard } from "@/ui/ListCard";
import { ListRow } from "@/ui/ListRow";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

function renderValueRow(title: string, value: number | null, unit: string, time?: string) {
  if (value === null) return null;
  const trailing = <Text variant="headline">{formatInteger(value) + unit}</Text>;
  return <ListRow title={title} subtitle={time} trailing={trailing} />;
}

export function LastReportedCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { inflowCfs, outflowCfs, storagePct, observedAt } = conditions;
  return (
    <ListCard>
      <View style={styles.header}>
        <CardHeader symbol={SYMBOLS.clock} title="Last reported" />
      </View>
      {renderValueRow("Inflow", inflowCfs, " cfs", describeInflowDay(observedAt.inflowCfs, nowMs))}
      {renderValueRow(
        "Outflow",
        outflowCfs,
        " cfs",
        formatObservedAt(observedAt.outflowCfs, nowMs),
      )}
      {renderValueRow("Storage", storagePct, "%", formatObservedAt(observedAt.storagePct, nowMs))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.md } });
