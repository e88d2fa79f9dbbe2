import { StyleSheet, type ViewProps } from "react-native";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = Pick<ViewProps, "style"> & { label: string; onPress: () => void; disabled?: boolean };

/** A button without a background, for a navigation bar or a banner. */
export function TextButton({ label, style, ...props }: Props) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="headline" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
