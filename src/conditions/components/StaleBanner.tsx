import { formatTimestamp } from "@/time/format";
import { useNow } from "@/time/useNow";
import { Banner } from "@/ui/Banner";
import { SYMBOLS } from "@/ui/symbols";

type Props = { readingTimeMs: number | null; variant: "neutral" | "onSky" };

export function StaleBanner({ readingTimeMs, variant }: Props) {
  const nowMs = useNow();
  if (readingTimeMs === null) return null;
  return (
    <Banner
      variant={variant}
      symbol={SYMBOLS.clock}
      title="Readings are stale"
      message={`Last reported ${formatTimestamp(readingTimeMs, nowMs)}`}
    />
  );
}
