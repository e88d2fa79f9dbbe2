import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType, PropsWithChildren } from "react";
import type { LakeMapProps } from "@/services/map/types";
import type { PushGateway } from "@/services/push/types";
import type { WidgetPublisher } from "@/services/widgets/types";
import type { SymbolName } from "@/ui/symbols";
import type { Colors } from "@/ui/theme";

export type Tab = { routeName: string; title: string; symbol: SymbolName };

export type SegmentedControlProps = {
  accessibilityLabel: string;
  labels: string[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
};

/** What an entry point supplies: the phone's own implementations, or stand-ins from dev/. */
export type Services = {
  apiUrl: string;
  RootView: ComponentType<PropsWithChildren>;
  TabNavigator: ComponentType<{ tabs: Tab[] }>;
  SegmentedControl: ComponentType<SegmentedControlProps>;
  LakeMap: ComponentType<LakeMapProps>;
  /** Options of the navigation bar above a pushed screen. */
  headerOptions: NativeStackNavigationOptions;
  /** A sheet that is not modal leaves the screen behind it undimmed and usable. */
  getSheetOptions: (colors: Colors, isModal: boolean) => NativeStackNavigationOptions;
  pushGateway: PushGateway;
  widgetPublisher: WidgetPublisher;
};
