import { StyleSheet, View } from "react-native";
import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { describeInflowDay } from "@/dam/damText";
import { formatInteger, NOT_REPORTED } from "@/format";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Icon } from "@/ui/Icon";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";
import { TwoColumnGrid } from "@/ui/TwoColumnGrid";

export function FlowCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { inflowCfs, outflowCfs, netCfs, observedAt } = conditions;
  const outflowTime = formatObservedAt(observedAt.outflowCfs, nowMs);
  return (
    <Card>
      <TwoColumnGrid>
        <Flow
          name="Inflow"
          flowCfs={inflowCfs}
          color="primary"
          detail={describeInflowDay(observedAt.inflowCfs, nowMs)}
        />
        <Flow
          name="Outflow"
          flowCfs={outflowCfs}
          color="outflow"
          detail={outflowCfs === 0 ? `Gates closed · ${outflowTime}` : outflowTime}
        />
      </TwoColumnGrid>
      {inflowCfs !== null && inflowCfs < 0 && (
        <Text variant="caption" color="textSecondary">
          Inflow is calculated from the lake’s level, so it can read below zero in dry weather.
        </Text>
      )}
      <Divider />
      <Row accessible justify="space-between" wrap>
        <Row align="baseline">
          <Text variant="label" color="textSecondary">
            Net flow
          </Text>
          <Text variant="caption" color="textSecondary">
            {netCfs === null ? NOT_REPORTED : outflowTime}
          </Text>
        </Row>
        {netCfs !== null && <NetFlow netCfs={Math.round(netCfs)} />}
      </Row>
    </Card>
  );
}

type FlowProps = { name: string; flowCfs: number | null; color: ColorName; detail?: string };

function Flow({ name, flowCfs, color, detail = NOT_REPORTED }: FlowProps) {
  return (
    <View accessible style={styles.flow}>
      <Text variant="label" color="textSecondary">
        {name}
      </Text>
      <Measurement
        value={flowCfs === null ? null : formatInteger(flowCfs)}
        unit="cfs"
        color={color}
      />
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

function NetFlow({ netCfs }: { netCfs: number }) {
  return (
    <Row gap="xs">
      {netCfs > 0 && <Icon symbol={{ ios: "arrow.up", android: "arrow_upward" }} color="primary" />}
      {netCfs < 0 && (
        <Icon symbol={{ ios: "arrow.down", android: "arrow_downward" }} color="outflow" />
      )}
      <Text variant="headline">
        {netCfs > 0 && "+"}
        {formatInteger(netCfs)} cfs
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ flow: { paddingBottom: 2 } });
