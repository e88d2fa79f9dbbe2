import { StyleSheet } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";

type Props = { symbol: SymbolName; title: string; detail?: string };

export function CardHeader({ symbol, title, detail }: Props) {
  return (
    <Row justify="space-between" gap="xs" wrap>
      <Row style={styles.heading}>
        <Icon symbol={symbol} size={18} />
        <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: 6, flexShrink: 1 },
  title: { flexShrink: 1 },
});
