import { router } from "expo-router";
import type { ScoreSubject } from "@/scoring/activities";

/** The props that make a card or the dial open Score Detail. */
export function getScoreLinkProps(subject: ScoreSubject = "overall") {
  return {
    accessibilityHint: "Shows what makes up the score",
    onPress: () => router.navigate({ pathname: "/score", params: { subject } }),
  };
}
