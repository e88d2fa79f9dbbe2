import { StaleBanner } from "@/conditions/components/StaleBanner";
import type { ScoreSubject } from "@/scoring/activities";
import type { Assessment } from "@/scoring/assessment";
import { listCautions } from "@/scoring/cautions";
import { FactorList } from "@/scoring/components/FactorList";
import { ScoreSummaryCard } from "@/scoring/components/ScoreSummaryCard";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

type Props = { subject: ScoreSubject; assessment: Assessment; onRetry: () => void };

export function ScoreBreakdown({ subject, assessment, onRetry }: Props) {
  const score = assessment.scores?.[subject];
  if (!score) {
    return (
      <Card>
        <EmptyState
          symbol={SYMBOLS.wind}
          title="No score right now"
          message="Every score depends on the wind, which isn’t being reported."
          action={{ label: "Check again", symbol: SYMBOLS.retry, onPress: onRetry }}
        />
      </Card>
    );
  }
  return (
    <>
      <StaleBanner readingTimeMs={assessment.staleReadingTimeMs} variant="neutral" />
      <ScoreSummaryCard subject={subject} score={score} assessment={assessment} />
      {listCautions(subject, assessment).map(({ title, advice }) => (
        <Banner
          key={title}
          variant="caution"
          symbol={SYMBOLS.warning}
          title={title}
          message={advice}
        />
      ))}
      <FactorList subject={subject} score={score} assessment={assessment} />
    </>
  );
}
