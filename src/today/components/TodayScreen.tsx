import { View } from "react-native";
import { LoadError } from "@/api/components/QueryContent";
import { useConditions } from "@/conditions/hooks/useConditions";
import { LAKE } from "@/lake";
import { ACTIVITIES } from "@/scoring/activities";
import { useNow } from "@/time/useNow";
import { ScoreDial } from "@/today/components/ScoreDial";
import { TodayContent } from "@/today/components/TodayContent";
import { TodayHeader } from "@/today/components/TodayHeader";
import { TodayLayout } from "@/today/components/TodayLayout";
import { selectScene } from "@/today/scene";
import { Skeleton, SkeletonCard } from "@/ui/Skeleton";
import { TwoColumnGrid } from "@/ui/TwoColumnGrid";

export function TodayScreen() {
  const { data: conditions, isError, refetch } = useConditions();
  const nowMs = useNow();
  if (conditions) return <TodayContent conditions={conditions} nowMs={nowMs} />;

  return (
    <TodayLayout
      scene={selectScene(nowMs, null, [])}
      compactTitle={LAKE.name}
      hero={
        <>
          <TodayHeader nowMs={nowMs} />
          <View aria-hidden>
            <ScoreDial result={null} />
          </View>
        </>
      }
    >
      {isError ? (
        <LoadError resourceName="lake conditions" onRetry={() => void refetch()} />
      ) : (
        <Skeleton>
          <TwoColumnGrid>
            {ACTIVITIES.map((activity) => (
              <SkeletonCard key={activity} />
            ))}
          </TwoColumnGrid>
          <SkeletonCard />
        </Skeleton>
      )}
    </TodayLayout>
  );
}
