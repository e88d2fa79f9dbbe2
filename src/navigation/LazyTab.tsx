import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren } from "react";

/** Renders its children from the tab's first focus on. NativeTabs mounts every tab at launch. */
export function LazyTab({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
