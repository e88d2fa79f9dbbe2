import { ScrollView, StyleSheet } from "react-native";
import {
  SCORE_SUBJECTS,
  SUBJECT_LABELS,
  SUBJECT_SYMBOLS,
  type ScoreSubject,
} from "@/scoring/activities";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = { value: ScoreSubject; onChange: (subject: ScoreSubject) => void };

/** Fills the screen's width, and scrolls sideways when the labels do not fit. */
export function SubjectPicker({ value, onChange }: Props) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Activity"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scroller}
      contentContainerStyle={styles.options}
    >
      {SCORE_SUBJECTS.map((subject) => {
        const isSelected = subject === value;
        const color = isSelected ? "onPrimary" : "textSecondary";
        const backgroundColor = isSelected ? colors.primary : colors.cardBackground;
        return (
          <Touchable
            key={subject}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(subject)}
            style={[styles.option, { backgroundColor }]}
          >
            <Icon symbol={SUBJECT_SYMBOLS[subject]} size={22} color={color} />
            <Text variant="captionStrong" color={color}>
              {SUBJECT_LABELS[subject]}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  options: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.lg },
  option: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
