import { View } from "react-native";
import { formatFeet, formatSignedFeet, NOT_REPORTED } from "@/format";
import { formatPointTime, LEVEL_SERIES } from "@/history/series";
import { getPoint, type Timeline } from "@/history/timeline";
import { subtractFeet } from "@/lake";
import { formatShortWeekday } from "@/time/format";
import { Badge } from "@/ui/Badge";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export type ReadoutProps = {
  timeline: Timeline;
  selectedIndex: number | null;
  /** Shortens the text, so that a long value does not wrap and move the chart under the finger. */
  isCompact: boolean;
};

/** The selected level, or the latest one. */
export function LevelReadout({ timeline, selectedIndex, isCompact }: ReadoutProps) {
  const { timeMs, value: levelFt } = getPoint(timeline, timeline.levelsFt, selectedIndex);
  const difference =
    levelFt === null ? null : formatSignedFeet(subtractFeet(levelFt, timeline.poolFt));
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {formatShortWeekday(timeMs)}, {formatPointTime(LEVEL_SERIES, timeline.range, timeMs)}
      </Text>
      <Row justify="space-between" wrap>
        <Measurement value={levelFt === null ? null : formatFeet(levelFt)} unit="ft" />
        {difference === null ? (
          <Badge tone="fair" label={NOT_REPORTED} />
        ) : (
          <Badge
            tone="primary"
            label={isCompact ? `Pool ${difference} ft` : `${difference} ft from pool`}
          />
        )}
      </Row>
    </View>
  );
}
