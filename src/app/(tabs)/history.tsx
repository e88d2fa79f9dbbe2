import { useIsFocused } from "expo-router";
import { useState } from "react";
import { HistoryScreen } from "@/history/components/HistoryScreen";

/** The tab navigator mounts every tab at launch, so the screen waits for its first focus. */
export default function HistoryRoute() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? <HistoryScreen /> : null;
}
