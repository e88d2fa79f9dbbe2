import { router, useLocalSearchParams } from "expo-router";
import { DayDetail } from "@/outlook/components/DayDetail";
import { OutlookScreen } from "@/outlook/components/OutlookScreen";
import { saveSubject, useSavedSubject } from "@/outlook/subjectStore";
import { parseScoreSubject, type ScoreSubject } from "@/scoring/activities";

function selectSubject(subject: ScoreSubject) {
  router.setParams({ subject });
  saveSubject(subject);
}

export default function DayRoute() {
  const params = useLocalSearchParams<{ date?: string; subject?: string }>();
  const savedSubject = useSavedSubject();
  return (
    <OutlookScreen resourceName="the forecast">
      {(outlook) => (
        <DayDetail
          outlook={outlook}
          date={params.date}
          subject={parseScoreSubject(params.subject ?? savedSubject)}
          onChangeDate={(date) => router.setParams({ date })}
          onChangeSubject={selectSubject}
        />
      )}
    </OutlookScreen>
  );
}
