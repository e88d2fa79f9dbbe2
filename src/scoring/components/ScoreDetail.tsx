import { useConditions } from "@/conditions/hooks/useConditions";
import { listForecastHours, type Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import { hasScores } from "@/scoring/assessment";
import { ScoreBreakdown } from "@/scoring/components/ScoreBreakdown";
import { SubjectPicker } from "@/scoring/components/SubjectPicker";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

type Props = {
  outlook: Outlook;
  /** The start of a forecast hour, or null for the present. */
  hourStartMs: number | null;
  subject: ScoreSubject;
  onChangeSubject: (subject: ScoreSubject) => void;
  onShowPresent: () => void;
};

export function ScoreDetail({
  outlook,
  hourStartMs,
  subject,
  onChangeSubject,
  onShowPresent,
}: Props) {
  const { refetch } = useConditions();
  const assessment =
    hourStartMs === null
      ? outlook.present
      : listForecastHours(outlook).find(({ timeMs }) => timeMs === hourStartMs);

  if (!assessment) {
    return (
      <Card>
        <EmptyState
          symbol={SYMBOLS.clock}
          title="No forecast for that hour"
          message="It has passed, or the forecast leaves it out."
          action={{ label: "Show the score now", onPress: onShowPresent }}
        />
      </Card>
    );
  }
  if (!hasScores(assessment)) {
    return (
      <Card>
        <EmptyState
          symbol={SYMBOLS.wind}
          title="No score right now"
          message="Every score depends on the wind, which isn’t being reported."
          action={{ label: "Check again", symbol: SYMBOLS.retry, onPress: () => void refetch() }}
        />
      </Card>
    );
  }
  return (
    <>
      <SubjectPicker value={subject} onChange={onChangeSubject} />
      <ScoreBreakdown subject={subject} assessment={assessment} outlook={outlook} />
    </>
  );
}
