import type { ReactNode } from "react";
import { QueryContent } from "@/api/components/QueryContent";
import { useConditions } from "@/conditions/hooks/useConditions";
import { getOutlook, type Outlook } from "@/outlook/outlook";
import { assessPresent } from "@/scoring/assessment";
import { useNow } from "@/time/useNow";
import { Screen } from "@/ui/Screen";
import { Skeleton, SkeletonCard } from "@/ui/Skeleton";

/** A pushed screen that loads the conditions and renders `children` with their current outlook. */
export function OutlookScreen({
  resourceName,
  children,
}: {
  resourceName: string;
  children: (outlook: Outlook) => ReactNode;
}) {
  const query = useConditions();
  const nowMs = useNow();
  return (
    <Screen hasNavigationBar onRefresh={query.refetch}>
      <QueryContent
        query={query}
        resourceName={resourceName}
        skeleton={
          <Skeleton>
            <SkeletonCard />
          </Skeleton>
        }
      >
        {(conditions) => children(getOutlook(conditions, assessPresent(conditions, nowMs)))}
      </QueryContent>
    </Screen>
  );
}
