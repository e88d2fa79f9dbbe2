import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { useSpeech } from "@/voice/hooks/useSpeech";

export function SpokenReply({ reply, hasHazard }: { reply: string; hasHazard: boolean }) {
  const backgroundColor = useColors()[hasHazard ? "poorBackground" : "screenBackground"];
  const speakReply = useSpeech(reply);
  return (
    <>
      <Card style={{ backgroundColor }}>
        <Text variant="headline">{reply}</Text>
      </Card>
      <Button
        variant="secondary"
        label="Say it again"
        symbol={{ ios: "speaker.wave.2.fill", android: "volume_up" }}
        onPress={speakReply}
      />
    </>
  );
}
