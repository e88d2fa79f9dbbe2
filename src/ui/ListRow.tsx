import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A value, not a control: a screen reader treats the row as one element. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
};

export function ListRow({ title, subtitle, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="headline">{title}</Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
      <Icon symbol={SYMBOLS.chevronRight} size={16} />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
