import { StyleSheet, View } from "react-native";
import type { Conditions } from "@/api/generated";
import { SkyIcon } from "@/conditions/components/SkyIcon";
import { getLatestReadingTimeMs } from "@/conditions/freshness";
import { classifySky } from "@/conditions/sky";
import { formatTemperature } from "@/format";
import { LAKE } from "@/lake";
import { isNightAt } from "@/time/daylight";
import { formatTimestamp, formatWeekday } from "@/time/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

export function TodayHeader({ conditions, nowMs }: { conditions?: Conditions; nowMs: number }) {
  const updatedAtMs = conditions ? getLatestReadingTimeMs(conditions) : null;
  return (
    <Row style={styles.header}>
      <View style={styles.heading}>
        <Text variant="title" color="onColor" role="heading">
          {LAKE.name}
        </Text>
        <Text color="onColor">
          {formatWeekday(nowMs)}
          {updatedAtMs !== null && ` · updated ${formatTimestamp(updatedAtMs, nowMs)}`}
        </Text>
      </View>
      {conditions?.sky != null && (
        <SkyIcon kind={classifySky(conditions.sky)} isNight={isNightAt(nowMs)} size={28} isOnSky />
      )}
      {conditions?.tempF != null && (
        <Text variant="title" color="onColor">
          {formatTemperature(conditions.tempF)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, columnGap: 6 },
  heading: { flex: 1 },
});
