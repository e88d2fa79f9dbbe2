import "@expo/metro-runtime";
import { API_URL } from "@/api/client";
import { registerApp } from "@/registerApp";
import { FakeWidgetPublisher } from "./FakeWidgetPublisher";
import { FakeLakeMap } from "./map/FakeLakeMap";
import { loadPreviewFont } from "./preview/loadPreviewFont";
import { getPreviewSheetOptions, previewHeaderOptions } from "./preview/navigationOptions";
import { PhoneFrame } from "./preview/PhoneFrame";
import "./preview/preview.css";
import { createPreviewPushGateway } from "./preview/previewPushGateway";
import { PreviewSegmentedControl } from "./preview/PreviewSegmentedControl";
import { PreviewTabNavigator } from "./preview/PreviewTabNavigator";

loadPreviewFont();

registerApp({
  // Each end-to-end test starts its own server and stores its address under this key.
  apiUrl: localStorage.getItem("preview-api-url") ?? API_URL,
  RootView: PhoneFrame,
  TabNavigator: PreviewTabNavigator,
  SegmentedControl: PreviewSegmentedControl,
  LakeMap: FakeLakeMap,
  headerOptions: previewHeaderOptions,
  getSheetOptions: getPreviewSheetOptions,
  pushGateway: createPreviewPushGateway(),
  widgetPublisher: new FakeWidgetPublisher(),
});
