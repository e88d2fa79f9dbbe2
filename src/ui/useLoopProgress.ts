import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/** Repeats from 0 to 1 on the UI thread. It pauses off screen and stays at 0 under Reduce Motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
