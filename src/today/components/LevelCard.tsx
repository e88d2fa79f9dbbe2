import type { Conditions } from "@/api/generated";
import { CurrentLevel } from "@/conditions/components/CurrentLevel";
import { describeLevelChange, getLevelCaution } from "@/conditions/level";
import { formatSignedFeet, NOT_REPORTED } from "@/format";
import { LevelSparkline } from "@/history/components/LevelSparkline";
import { subtractFeet } from "@/lake";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Card } from "@/ui/Card";
import { CautionNote } from "@/ui/CautionNote";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export function LevelCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { levelFt, poolFt, levelChange24hFt } = conditions;
  const differenceFt = levelFt === null ? null : subtractFeet(levelFt, poolFt);
  const caution = differenceFt === null ? null : getLevelCaution(differenceFt);
  return (
    <Card>
      <Touchable {...getScoreLinkProps()} style={{ gap: SPACING.sm }}>
        <CurrentLevel title="Lake level" conditions={conditions} nowMs={nowMs} />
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
      </Touchable>
      <LevelSparkline />
    </Card>
  );
}
