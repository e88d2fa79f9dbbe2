import { router, Stack, useLocalSearchParams } from "expo-router";
import { OutlookScreen } from "@/outlook/components/OutlookScreen";
import { parseScoreSubject } from "@/scoring/activities";
import { ScoreDetail } from "@/scoring/components/ScoreDetail";

export default function ScoreRoute() {
  const params = useLocalSearchParams<{ subject?: string; hour?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: params.hour ? "Forecast score" : "Score" }} />
      <OutlookScreen resourceName="the score">
        {(outlook) => (
          <ScoreDetail
            outlook={outlook}
            hourStartMs={params.hour ? Date.parse(params.hour) : null}
            subject={parseScoreSubject(params.subject)}
            onChangeSubject={(subject) => router.setParams({ subject })}
            onShowPresent={() => router.setParams({ hour: undefined })}
          />
        )}
      </OutlookScreen>
    </>
  );
}
