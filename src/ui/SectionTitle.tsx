import { StyleSheet } from "react-native";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

/** The heading above a card or a group of cards. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="sheetTitle" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
