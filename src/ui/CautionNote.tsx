import { StyleSheet } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

export function CautionNote({ text, isCompact }: { text: string; isCompact?: boolean }) {
  return (
    <Row align="flex-start" gap={isCompact ? "xs" : "sm"}>
      <Icon symbol={SYMBOLS.warning} size={isCompact ? 16 : 18} color="fair" />
      <Text
        variant={isCompact ? "captionStrong" : "body"}
        color={isCompact ? "fair" : "textPrimary"}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
