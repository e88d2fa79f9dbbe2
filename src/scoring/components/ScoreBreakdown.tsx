import { StaleBanner } from "@/conditions/components/StaleBanner";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { listCautions } from "@/scoring/cautions";
import { FactorList } from "@/scoring/components/FactorList";
import { ScoreSummaryCard } from "@/scoring/components/ScoreSummaryCard";
import { Banner } from "@/ui/Banner";
import { SYMBOLS } from "@/ui/symbols";

type Props = { subject: ScoreSubject; assessment: ScoredAssessment; outlook: Outlook };

export function ScoreBreakdown({ subject, assessment, outlook }: Props) {
  return (
    <>
      <StaleBanner readingTimeMs={assessment.staleReadingTimeMs} variant="neutral" />
      <ScoreSummaryCard subject={subject} assessment={assessment} outlook={outlook} />
      {listCautions(subject, assessment).map(({ title, advice }) => (
        <Banner
          key={title}
          variant="caution"
          symbol={SYMBOLS.warning}
          title={title}
          message={advice}
        />
      ))}
      <FactorList subject={subject} score={assessment.scores[subject]} assessment={assessment} />
    </>
  );
}
