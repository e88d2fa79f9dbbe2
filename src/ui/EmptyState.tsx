import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "@/ui/Button";
import { IconCircle } from "@/ui/IconCircle";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

type Props = { symbol: SymbolName; title: string; message: string; action: ButtonProps };

export function EmptyState({ symbol, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconCircle symbol={symbol} size={80} color="primary" background="primaryBackground" />
      <Text variant="sheetTitle" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Button {...action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.xs, padding: SPACING.md },
  title: { marginTop: SPACING.md },
  button: { alignSelf: "stretch", marginTop: SPACING.lg },
});
