import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, TYPOGRAPHY, useColors } from "@/ui/theme";

type Props = TextInputProps & {
  label: string;
  /** Shown opposite the label, such as a character count. */
  labelAccessory?: ReactNode;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
};

export function TextField({ label, labelAccessory, hint, error, style, ...inputProps }: Props) {
  const colors = useColors();
  const colorStyle = {
    color: colors.textPrimary,
    backgroundColor: colors.screenBackground,
    borderColor: error === undefined ? colors.border : colors.poor,
  };
  return (
    <View style={styles.field}>
      <Row justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        {labelAccessory}
      </Row>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, colorStyle, style]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** An error in a form. A screen reader announces it when it appears. */
export function FieldError({ message, align }: { message: string; align?: "center" }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="label" color="poor" align={align}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderCurve: "continuous",
    fontSize: TYPOGRAPHY.callout.fontSize,
  },
});
