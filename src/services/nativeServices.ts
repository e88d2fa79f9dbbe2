import { GestureHandlerRootView } from "react-native-gesture-handler";
import { API_URL } from "@/api/client";
import { NativeLakeMap } from "@/services/map/NativeLakeMap";
import { NativeSegmentedControl } from "@/services/NativeSegmentedControl";
import { getNativeSheetOptions } from "@/services/nativeSheetOptions";
import { NativeTabNavigator } from "@/services/NativeTabNavigator";
import { nativePushGateway } from "@/services/push/nativePushGateway";
import type { Services } from "@/services/types";
import { nativeWidgetPublisher } from "@/services/widgets/nativeWidgetPublisher";

export const nativeServices: Services = {
  apiUrl: API_URL,
  RootView: GestureHandlerRootView,
  TabNavigator: NativeTabNavigator,
  SegmentedControl: NativeSegmentedControl,
  LakeMap: NativeLakeMap,
  headerOptions: { headerBackButtonDisplayMode: "minimal" },
  getSheetOptions: getNativeSheetOptions,
  pushGateway: nativePushGateway,
  widgetPublisher: nativeWidgetPublisher,
};
