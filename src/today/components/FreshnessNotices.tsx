import { StyleSheet } from "react-native";
import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import type { Conditions } from "@/api/generated";
import { StaleBanner } from "@/conditions/components/StaleBanner";
import {
  describeOverdueWarningCheck,
  getLatestReadingTimeMs,
  getStaleReadingTimeMs,
} from "@/conditions/freshness";
import { useConditions } from "@/conditions/hooks/useConditions";
import { formatTimestamp } from "@/time/format";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

/** Says when the connection, the readings or the warning check cannot be relied on. */
export function FreshnessNotices({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const query = useConditions();
  const readingTimeMs = getLatestReadingTimeMs(conditions);
  const overdueWarningCheck = describeOverdueWarningCheck(conditions, nowMs);
  return (
    <>
      <ConnectionBanner
        query={query}
        variant="onSky"
        message={
          readingTimeMs === null
            ? "No readings have arrived yet"
            : `Showing readings from ${formatTimestamp(readingTimeMs, nowMs)}`
        }
      />
      <StaleBanner readingTimeMs={getStaleReadingTimeMs(conditions, nowMs)} variant="onSky" />
      {overdueWarningCheck !== null && (
        <Row justify="center">
          <Icon symbol={SYMBOLS.warning} size={16} color="fairOnSky" />
          <Text color="onColor" style={styles.warningCheck}>
            {overdueWarningCheck}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ warningCheck: { flexShrink: 1 } });
