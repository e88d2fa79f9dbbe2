import type { Conditions } from "@/api/generated";
import { CurrentLevel } from "@/conditions/components/CurrentLevel";
import { describePoolDifference } from "@/conditions/level";
import { describeSpillwayDistance } from "@/dam/damText";
import { NOT_REPORTED } from "@/format";
import { subtractFeet } from "@/lake";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

function describeElevation({ levelFt, poolFt }: Conditions): string {
  if (levelFt === null) return NOT_REPORTED;
  return [describePoolDifference(subtractFeet(levelFt, poolFt)), describeSpillwayDistance(levelFt)]
    .filter(Boolean)
    .join(" · ");
}

export function ElevationCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  return (
    <Card>
      <CurrentLevel title="Lake elevation" conditions={conditions} nowMs={nowMs} />
      <Text color="textSecondary">{describeElevation(conditions)}</Text>
    </Card>
  );
}
