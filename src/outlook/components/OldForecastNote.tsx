import type { Outlook } from "@/outlook/outlook";
import { formatDuration } from "@/time/format";
import { CautionNote } from "@/ui/CautionNote";

/** States the forecast's age once it is old. */
export function OldForecastNote({ outlook: { isOld, issuedAtMs, present } }: { outlook: Outlook }) {
  if (!isOld || issuedAtMs === null) return null;
  const age = formatDuration(present.timeMs - issuedAtMs);
  return <CautionNote text={`This forecast is ${age} old`} isCompact />;
}
