import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { describeLevelChange, getLevelCaution, LEVEL_STATUS_BADGES } from "@/conditions/level";
import { formatFeet, formatSignedFeet, NOT_REPORTED } from "@/format";
import { LevelSparkline } from "@/history/components/LevelSparkline";
import { subtractFeet } from "@/lake";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { CautionNote } from "@/ui/CautionNote";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

export function LevelCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { levelFt, poolFt, levelStatus, levelChange24hFt, observedAt } = conditions;
  const differenceFt = levelFt === null ? null : subtractFeet(levelFt, poolFt);
  const caution = differenceFt === null ? null : getLevelCaution(differenceFt);
  return (
    <Card>
      <CardHeader
        symbol={SYMBOLS.level}
        title="Lake level"
        detail={formatObservedAt(observedAt.levelFt, nowMs)}
      />
      <Row justify="space-between" wrap>
        <Measurement value={levelFt === null ? null : formatFeet(levelFt)} unit="ft" />
        {levelStatus && <Badge {...LEVEL_STATUS_BADGES[levelStatus]} />}
      </Row>
      {differenceFt === null ? (
        <Text color="textSecondary">{NOT_REPORTED}</Text>
      ) : (
        <Text color="textSecondary">
          <Text variant="label">{formatSignedFeet(differenceFt)} ft</Text> from pool
          {levelChange24hFt !== null &&
            ` · ${describeLevelChange(levelChange24hFt)} in\u00A024\u00A0h`}
        </Text>
      )}
      {caution !== null && <CautionNote text={caution} />}
      <LevelSparkline />
    </Card>
  );
}
