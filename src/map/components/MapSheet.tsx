import { useEffect, type ComponentProps } from "react";
import { useWindowDimensions, View } from "react-native";
import { setSheetHeight } from "@/map/sheetLayout";
import { Sheet } from "@/ui/Sheet";

const MAX_HEIGHT_FRACTION = 0.58;

/** A sheet that leaves part of the map visible and reports how much it covers. */
export function MapSheet(props: ComponentProps<typeof Sheet>) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  useEffect(() => () => setSheetHeight(0), []);
  return (
    <View style={{ maxHeight }}>
      <Sheet {...props} onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)} />
    </View>
  );
}
