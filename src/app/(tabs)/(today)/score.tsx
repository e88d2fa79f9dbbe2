import { router, Stack, useLocalSearchParams } from "expo-router";
import { parseScoreSubject } from "@/scoring/activities";
import { ScoreDetailScreen } from "@/scoring/components/ScoreDetailScreen";

export default function ScoreRoute() {
  const params = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: "Score" }} />
      <ScoreDetailScreen
        subject={parseScoreSubject(params.subject)}
        onChangeSubject={(subject) => router.setParams({ subject })}
      />
    </>
  );
}
