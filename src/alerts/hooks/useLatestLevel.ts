import { getLatestLevel, type LatestLevel } from "@/alerts/condition";
import { useConditions } from "@/conditions/hooks/useConditions";
import { useNow } from "@/time/useNow";

export function useLatestLevel(): LatestLevel | null {
  const conditions = useConditions().data;
  const nowMs = useNow();
  return conditions ? getLatestLevel(conditions, nowMs) : null;
}
