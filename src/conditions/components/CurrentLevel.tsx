import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { LEVEL_STATUS_BADGES } from "@/conditions/level";
import { formatFeet } from "@/format";
import { Badge } from "@/ui/Badge";
import { CardHeader } from "@/ui/CardHeader";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";

type Props = { title: string; conditions: Conditions; nowMs: number };

/** The top of a card: the level with its time and its status. */
export function CurrentLevel({ title, conditions, nowMs }: Props) {
  const { levelFt, levelStatus, observedAt } = conditions;
  return (
    <>
      <CardHeader
        symbol={SYMBOLS.level}
        title={title}
        detail={formatObservedAt(observedAt.levelFt, nowMs)}
      />
      <Row justify="space-between" wrap>
        <Measurement value={levelFt === null ? null : formatFeet(levelFt)} unit="ft" />
        {levelStatus && <Badge {...LEVEL_STATUS_BADGES[levelStatus]} />}
      </Row>
    </>
  );
}
