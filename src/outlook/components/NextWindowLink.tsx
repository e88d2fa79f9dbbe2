import { StyleSheet } from "react-native";
import type { Outlook } from "@/outlook/outlook";
import { describeNextWindow } from "@/outlook/planText";
import type { ScoreSubject } from "@/scoring/activities";
import { formatIsoDate } from "@/time/lakeTime";
import { Icon } from "@/ui/Icon";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  outlook: Outlook;
  firstDayIndex: number;
  subject: ScoreSubject;
  onOpenDate: (date: string) => void;
};

/** The last line of a card: the next best window, which opens its day. */
export function NextWindowLink({ outlook, firstDayIndex, subject, onOpenDate }: Props) {
  const nextWindow = describeNextWindow(outlook, firstDayIndex, subject);
  if (!nextWindow) return null;
  const { text, dayIndex } = nextWindow;
  if (dayIndex === null) return <Text color="textSecondary">{text}</Text>;
  return (
    <Touchable
      accessibilityHint="Shows the day hour by hour"
      onPress={() => onOpenDate(formatIsoDate(dayIndex))}
      style={styles.link}
    >
      <Text color="primary" style={styles.text}>
        {text}
      </Text>
      <Icon symbol={SYMBOLS.chevronRight} size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  text: { flexShrink: 1 },
});
