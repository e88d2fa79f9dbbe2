import { StyleSheet, View } from "react-native";
import { DATA_SOURCES, describeLastFetch, getSourceBadge } from "@/about/sourceStatus";
import type { Conditions } from "@/api/generated";
import { zSourceStatus } from "@/api/generated/zod.gen";
import { findSourceStatus } from "@/conditions/freshness";
import { useNow } from "@/time/useNow";
import { Badge } from "@/ui/Badge";
import { ListCard } from "@/ui/ListCard";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

/** Names every source, and adds each one's status once `conditions` has loaded. */
export function SourceList({ conditions }: { conditions: Conditions | undefined }) {
  const nowMs = useNow();
  return (
    <ListCard>
      {zSourceStatus.shape.source.options.map((source) => {
        const status = conditions && findSourceStatus(conditions, source);
        return (
          <Row key={source} accessible justify="space-between" wrap style={styles.row}>
            <View style={styles.text}>
              <Text variant="headline">{DATA_SOURCES[source].title}</Text>
              <Text color="textSecondary">{DATA_SOURCES[source].agency}</Text>
              {status && (
                <Text variant="caption" color="textSecondary">
                  {describeLastFetch(status, nowMs)}
                </Text>
              )}
            </View>
            {status && <Badge {...getSourceBadge(status, nowMs)} />}
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, rowGap: SPACING.xs },
  text: { flexShrink: 1 },
});
