import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { describePoolDifference, LEVEL_STATUS_BADGES } from "@/conditions/level";
import { describeSpillwayDistance } from "@/dam/damText";
import { formatFeet, NOT_REPORTED } from "@/format";
import { subtractFeet } from "@/lake";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

function describeElevation({ levelFt, poolFt }: Conditions): string {
  if (levelFt === null) return NOT_REPORTED;
  return [describePoolDifference(subtractFeet(levelFt, poolFt)), describeSpillwayDistance(levelFt)]
    .filter(Boolean)
    .join(" · ");
}

export function ElevationCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { levelFt, levelStatus, observedAt } = conditions;
  return (
    <Card>
      <CardHeader
        symbol={SYMBOLS.level}
        title="Lake elevation"
        detail={formatObservedAt(observedAt.levelFt, nowMs)}
      />
      <Row justify="space-between" wrap>
        <Measurement value={levelFt === null ? null : formatFeet(levelFt)} unit="ft" />
        {levelStatus && <Badge {...LEVEL_STATUS_BADGES[levelStatus]} />}
      </Row>
      <Text color="textSecondary">{describeElevation(conditions)}</Text>
    </Card>
  );
}
