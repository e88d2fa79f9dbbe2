import { StyleSheet, View } from "react-native";
import { getSunTimes } from "@/time/daylight";
import { createTimeFormatter, formatShortWeekday, formatWeekdayDate } from "@/time/format";
import { formatIsoDate } from "@/time/lakeTime";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Seven columns must fit the narrowest phone. */
const MAX_FONT_SCALE = 1.3;

const formatDayOfMonth = createTimeFormatter({ day: "numeric" });

type Props = {
  dayIndexes: number[];
  selectedDayIndex: number | undefined;
  onChangeDate: (date: string) => void;
};

export function DayPicker({ dayIndexes, selectedDayIndex, onChangeDate }: Props) {
  const { textPrimary } = useColors();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.options}>
      {dayIndexes.map((dayIndex) => {
        const isSelected = dayIndex === selectedDayIndex;
        const { sunriseMs } = getSunTimes(dayIndex);
        return (
          <Touchable
            key={dayIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatWeekdayDate(sunriseMs)}
            onPress={() => onChangeDate(formatIsoDate(dayIndex))}
            style={styles.option}
          >
            <Text
              variant="captionStrong"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatShortWeekday(sunriseMs)}
            </Text>
            <View style={[styles.date, isSelected && { backgroundColor: textPrimary }]}>
              <Text
                variant="headline"
                color={isSelected ? "onPrimary" : "textPrimary"}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatDayOfMonth(sunriseMs)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", marginHorizontal: -SPACING.md },
  option: { flex: 1, alignItems: "center", gap: 2 },
  date: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
