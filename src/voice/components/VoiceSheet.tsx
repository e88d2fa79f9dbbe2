import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import { LoadError } from "@/api/components/QueryContent";
import { useConditions } from "@/conditions/hooks/useConditions";
import { useNow } from "@/time/useNow";
import { Sheet } from "@/ui/Sheet";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";
import { SpokenReply } from "@/voice/components/SpokenReply";
import { useSpeech } from "@/voice/hooks/useSpeech";
import { useVoiceRefresh } from "@/voice/hooks/useVoiceRefresh";
import { buildSpokenReply, VOICE_QUESTION } from "@/voice/spokenReply";
import { buildSnapshot } from "@/widgets/snapshot";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={102} />
    <SkeletonBlock height={52} />
  </Skeleton>
);

function SpokenLoadError({ onRetry }: { onRetry: () => void }) {
  useSpeech("Lake Day can’t load the lake’s conditions right now.");
  return <LoadError resourceName="conditions" onRetry={onRetry} />;
}

function VoiceAnswer() {
  const query = useConditions();
  const nowMs = useNow();
  if (!query.data) {
    return query.isError ? <SpokenLoadError onRetry={() => void query.refetch()} /> : SKELETON;
  }

  const snapshot = buildSnapshot(query.data, nowMs);
  const hasHazard = snapshot.assessment.hazards.length > 0;
  return (
    <>
      <ConnectionBanner query={query} message="Answering from saved readings" />
      {/* A hazard that arrives late reverses the answer. The key makes it speak again. */}
      <SpokenReply
        key={String(hasHazard)}
        reply={buildSpokenReply(snapshot)}
        hasHazard={hasHazard}
      />
    </>
  );
}

export function VoiceSheet() {
  const isRefreshing = useVoiceRefresh();
  return (
    <Sheet title="Lake report" subtitle={VOICE_QUESTION}>
      {isRefreshing ? SKELETON : <VoiceAnswer />}
    </Sheet>
  );
}
