import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
