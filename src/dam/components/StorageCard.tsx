import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { formatInteger, NOT_REPORTED } from "@/format";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Measurement } from "@/ui/Measurement";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export function StorageCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { storagePct, storageAcreFt, observedAt } = conditions;
  return (
    <Card>
      <CardHeader
        symbol={{ ios: "drop.fill", android: "water_drop" }}
        title="Storage"
        detail={formatObservedAt(observedAt.storagePct, nowMs)}
      />
      <Row align="baseline" justify="space-between" wrap>
        <Measurement value={storagePct === null ? null : formatInteger(storagePct)} unit="%" />
        <Text color="textSecondary">
          {storageAcreFt === null ? NOT_REPORTED : `${formatInteger(storageAcreFt)} acre-ft`}
        </Text>
      </Row>
      {storagePct !== null && <ProgressBar percent={storagePct} color="water" height={10} />}
      {Math.round(storagePct ?? 0) > 100 && (
        <Text variant="caption" color="textSecondary">
          100% is a normal, full lake. The dam holds the rest back as floodwater.
        </Text>
      )}
    </Card>
  );
}
