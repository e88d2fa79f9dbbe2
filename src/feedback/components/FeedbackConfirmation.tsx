import { useIsFetching } from "@tanstack/react-query";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsOnline } from "@/api/network";
import { DELIVERY_QUERY_KEY } from "@/feedback/hooks/useFeedbackDelivery";
import type { FeedbackItem } from "@/feedback/queue";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

const CONFIRMATIONS = {
  sending: {
    symbol: { ios: "paperplane.fill", android: "send" },
    title: "Sending…",
    message: "It’s safe to leave this screen.",
  },
  queued: {
    symbol: SYMBOLS.clock,
    title: "Saved on your phone",
    message: "Your feedback will send by itself as soon as Lake Day can connect.",
  },
  sent: {
    symbol: { ios: "checkmark", android: "check" },
    title: "Thank you",
    message: "Your feedback was sent.",
  },
  rejected: {
    symbol: SYMBOLS.warning,
    title: "That didn’t go through",
    message: "Your text is kept below, where you can edit it and send it again.",
  },
} as const;

type Props = { status: FeedbackItem["status"]; onDismiss: () => void };

/** Replaces the form after a submission, and follows that item's delivery. */
export function FeedbackConfirmation({ status, onDismiss }: Props) {
  const isOnline = useIsOnline();
  const isDelivering = useIsFetching({ queryKey: DELIVERY_QUERY_KEY }) > 0;
  const isSending = status === "queued" && isOnline && isDelivering;
  const confirmation = CONFIRMATIONS[isSending ? "sending" : status];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(confirmation.title);
  }, [confirmation]);

  return (
    <Card>
      <EmptyState
        {...confirmation}
        action={{ label: "Write another", variant: "secondary", onPress: onDismiss }}
      />
    </Card>
  );
}
