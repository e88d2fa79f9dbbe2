import { SegmentedControl } from "@expo/ui/community/segmented-control";
import { Platform } from "react-native";
import type { SegmentedControlProps } from "@/services/types";
import { useColors } from "@/ui/theme";

export function NativeSegmentedControl(props: SegmentedControlProps) {
  const colors = useColors();
  return (
    <SegmentedControl
      accessibilityLabel={props.accessibilityLabel}
      values={props.labels}
      selectedIndex={props.selectedIndex}
      tintColor={Platform.select({ android: colors.primaryBackground })}
      onChange={(event) => props.onSelectIndex(event.nativeEvent.selectedSegmentIndex)}
    />
  );
}
