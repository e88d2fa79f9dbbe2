import { StyleSheet } from "react-native";
import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import { StaleBanner } from "@/conditions/components/StaleBanner";
import { findOldestStaleTimeMs } from "@/conditions/freshness";
import { useConditions } from "@/conditions/hooks/useConditions";
import { DamGraphic } from "@/dam/components/DamGraphic";
import { DamUnavailable } from "@/dam/components/DamUnavailable";
import { ElevationCard } from "@/dam/components/ElevationCard";
import { FlowCard } from "@/dam/components/FlowCard";
import { LastReportedCard } from "@/dam/components/LastReportedCard";
import { StorageCard } from "@/dam/components/StorageCard";
import { describeLakeTrend, hasDamValues, isDamDataAvailable } from "@/dam/damText";
import { useNow } from "@/time/useNow";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Skeleton, SkeletonBlock, SkeletonCard } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";

export function DamScreen() {
  const { data: conditions, refetch } = useConditions();
  const nowMs = useNow();
  return (
    <Screen
      title="Belton Dam"
      subtitle={conditions && describeLakeTrend(conditions, nowMs)}
      onRefresh={refetch}
    >
      <DamOperations nowMs={nowMs} />
      {conditions && <ElevationCard conditions={conditions} nowMs={nowMs} />}
      <Text variant="caption" color="textSecondary" align="center">
        Data from the U.S. Army Corps of Engineers.{"\n"}Flows are in cubic feet per second (cfs).
      </Text>
    </Screen>
  );
}

function DamOperations({ nowMs }: { nowMs: number }) {
  const query = useConditions();
  const conditions = query.data;

  if (query.isPending) {
    return (
      <Skeleton>
        <Card>
          <SkeletonBlock height={268} />
        </Card>
        <SkeletonCard />
        <SkeletonCard />
      </Skeleton>
    );
  }
  if (!conditions || !isDamDataAvailable(conditions)) {
    return (
      <>
        <DamUnavailable />
        {conditions && hasDamValues(conditions) && (
          <LastReportedCard conditions={conditions} nowMs={nowMs} />
        )}
      </>
    );
  }

  const { levelFt, outflowCfs } = conditions.observedAt;
  return (
    <>
      <ConnectionBanner query={query} message="Showing the last readings" />
      <StaleBanner
        readingTimeMs={findOldestStaleTimeMs([levelFt, outflowCfs], nowMs)}
        variant="neutral"
      />
      <Card style={styles.graphicCard}>
        <DamGraphic levelFt={conditions.levelFt} dam={conditions} />
      </Card>
      <FlowCard conditions={conditions} nowMs={nowMs} />
      <StorageCard conditions={conditions} nowMs={nowMs} />
    </>
  );
}

const styles = StyleSheet.create({ graphicCard: { padding: 0 } });
