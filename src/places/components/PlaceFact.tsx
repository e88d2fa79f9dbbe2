import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";

const FACT_SYMBOLS = {
  notes: { ios: "info.circle.fill", android: "info" },
  amenities: { ios: "checklist", android: "checklist" },
  address: { ios: "signpost.right.fill", android: "signpost" },
  phone: { ios: "phone.fill", android: "call" },
} as const satisfies Record<string, SymbolName>;

type Props = { kind: keyof typeof FACT_SYMBOLS; text: string | null };

/** One line of the Place sheet. It renders nothing when `text` is empty. */
export function PlaceFact({ kind, text }: Props) {
  if (!text) return null;
  return (
    <Row align="flex-start" gap="md">
      <View style={styles.symbol}>
        <Icon symbol={FACT_SYMBOLS[kind]} />
      </View>
      <Text color={kind === "phone" ? "primary" : "textPrimary"} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 26, alignItems: "center" },
  text: { flex: 1 },
});
