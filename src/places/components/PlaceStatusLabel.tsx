import { StyleSheet } from "react-native";
import type { PlaceStatus } from "@/places/status";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

const CLOSED_SYMBOL: SymbolName = { ios: "minus.circle.fill", android: "do_not_disturb_on" };

const STATUS_STYLES: Record<PlaceStatus["kind"], { color: ColorName; symbol: SymbolName }> = {
  open: { color: "good", symbol: { ios: "checkmark.circle.fill", android: "check_circle" } },
  closed: { color: "poor", symbol: CLOSED_SYMBOL },
  likelyClosed: { color: "poor", symbol: CLOSED_SYMBOL },
  mayBeClosed: { color: "fair", symbol: SYMBOLS.warning },
  unknown: { color: "textSecondary", symbol: { ios: "questionmark.circle.fill", android: "help" } },
};

export function PlaceStatusLabel({
  status,
  isCompact,
}: {
  status: PlaceStatus;
  isCompact?: boolean;
}) {
  const { color, symbol } = STATUS_STYLES[status.kind];
  return (
    <Row gap={isCompact ? "xs" : "sm"}>
      <Icon symbol={symbol} size={isCompact ? 15 : 20} color={color} />
      <Text variant={isCompact ? "captionStrong" : "headline"} color={color} style={styles.label}>
        {status.label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
