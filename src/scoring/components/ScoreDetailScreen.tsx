import { QueryContent } from "@/api/components/QueryContent";
import { useConditions } from "@/conditions/hooks/useConditions";
import type { ScoreSubject } from "@/scoring/activities";
import { assessPresent } from "@/scoring/assessment";
import { ScoreBreakdown } from "@/scoring/components/ScoreBreakdown";
import { SubjectPicker } from "@/scoring/components/SubjectPicker";
import { useNow } from "@/time/useNow";
import { Screen } from "@/ui/Screen";
import { Skeleton, SkeletonCard } from "@/ui/Skeleton";

type Props = { subject: ScoreSubject; onChangeSubject: (subject: ScoreSubject) => void };

export function ScoreDetailScreen({ subject, onChangeSubject }: Props) {
  const query = useConditions();
  const nowMs = useNow();
  return (
    <Screen hasNavigationBar onRefresh={query.refetch}>
      <SubjectPicker value={subject} onChange={onChangeSubject} />
      <QueryContent
        query={query}
        resourceName="the score"
        skeleton={
          <Skeleton>
            <SkeletonCard />
          </Skeleton>
        }
      >
        {(conditions) => (
          <ScoreBreakdown
            subject={subject}
            assessment={assessPresent(conditions, nowMs)}
            onRetry={() => void query.refetch()}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
