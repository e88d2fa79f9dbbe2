import { Stack } from "expo-router";
import { useServices } from "@/services/context";
import { useColors } from "@/ui/theme";

/** Presents routes under (sheets) as modal sheets, and those under (map-sheets) as non-modal. */
export function RootStack() {
  const { getSheetOptions } = useServices();
  const colors = useColors();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith("(sheets)/") && getSheetOptions(colors, true)),
        ...(route.name.startsWith("(map-sheets)/") && getSheetOptions(colors, false)),
      })}
    />
  );
}
