import { useEffect } from "react";
import { Keyboard, StyleSheet, TextInput } from "react-native";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, TYPOGRAPHY, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useLayoutWidth } from "@/ui/useLayoutWidth";

const MAX_TEXT_LENGTH = 16;
const UNIT_WIDTH = 24;
const LINE_HEIGHT_EM = 1.2;
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

/** A text input does not size itself to its text on every platform. */
function estimateWidthEm(text: string): number {
  const digitCount = text.replace(/[.,]/g, "").length;
  return Math.max(digitCount, 1) * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
}

type Props = {
  label: string;
  text: string;
  isInvalid: boolean;
  isFocused: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  onFocusChange: (isFocused: boolean) => void;
};

/** A large editable number between the two buttons of a stepper. */
export function ThresholdField(props: Props) {
  const { label, text, isInvalid, isFocused, onChangeText, onStep, onFocusChange } = props;
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(220);
  const textWidthEm = estimateWidthEm(text);
  const maxInputWidth = width - UNIT_WIDTH;
  const fontSize = Math.min(TYPOGRAPHY.hero.fontSize, maxInputWidth / textWidthEm);
  const underlineColor = isFocused ? colors.primary : colors.border;
  const inputStyle = {
    fontSize,
    // Android selects the text again at the first layout after focus, so that layout must come
    // from the focus itself and not from the first typed digit.
    width: isFocused ? maxInputWidth : fontSize * textWidthEm,
    height: (isFocused ? TYPOGRAPHY.hero.fontSize : fontSize) * LINE_HEIGHT_EM,
    color: isInvalid ? colors.poor : colors.textPrimary,
    borderColor: isInvalid ? colors.poor : underlineColor,
  };

  // Android's Back button hides the keyboard without removing the focus.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <Row>
      <Touchable aria-label="Decrease" onPress={() => onStep(-1)}>
        <IconCircle symbol={{ ios: "minus", android: "remove" }} color="primary" />
      </Touchable>
      <Row gap="xs" align="flex-end" justify="center" onLayout={onLayout} style={styles.value}>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, inputStyle]}
        />
        <Text
          aria-hidden
          variant="sheetTitle"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.unit}
        >
          ft
        </Text>
      </Row>
      <Touchable aria-label="Increase" onPress={() => onStep(1)}>
        <IconCircle symbol={{ ios: "plus", android: "add" }} color="primary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  input: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    borderBottomWidth: 2,
    textAlign: "center",
    includeFontPadding: false,
    fontWeight: TYPOGRAPHY.hero.fontWeight,
    fontVariant: ["tabular-nums"],
    letterSpacing: TYPOGRAPHY.hero.letterSpacing,
  },
  unit: { marginBottom: 6 },
});
