import { StyleSheet, View } from "react-native";
import { FEEDBACK_TYPE_LABELS } from "@/feedback/draft";
import type { FeedbackItem } from "@/feedback/queue";
import { formatTimestamp } from "@/time/format";
import { Badge } from "@/ui/Badge";
import { CautionNote } from "@/ui/CautionNote";
import { IconTile } from "@/ui/IconTile";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { TextButton } from "@/ui/TextButton";
import { SPACING } from "@/ui/theme";

const TYPE_TILES = {
  bug: { color: "orange", symbol: { ios: "ladybug.fill", android: "bug_report" } },
  suggestion: { color: "green", symbol: { ios: "lightbulb.fill", android: "lightbulb" } },
} as const;

const STATUS_BADGES = {
  queued: { label: "Queued", tone: "fair" },
  sent: { label: "Sent", tone: "good" },
  rejected: { label: "Not sent", tone: "poor" },
} as const;

type Props = { item: FeedbackItem; nowMs: number; onRestore: () => void };

export function FeedbackItemRow({ item, nowMs, onRestore }: Props) {
  const { feedback, status, rejectionReason } = item;
  return (
    <View>
      <ListRow
        leading={<IconTile {...TYPE_TILES[feedback.type]} />}
        title={FEEDBACK_TYPE_LABELS[feedback.type]}
        subtitle={formatTimestamp(Date.parse(feedback.sentAt), nowMs)}
        trailing={<Badge {...STATUS_BADGES[status]} />}
      />
      <Text numberOfLines={4} style={styles.message}>
        {feedback.message}
      </Text>
      {status === "rejected" && (
        <>
          <CautionNote text={`Lake Day couldn’t accept this: ${rejectionReason}`} />
          <TextButton label="Edit and send again" onPress={onRestore} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.md } });
