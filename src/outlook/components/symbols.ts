import type { SymbolName } from "@/ui/symbols";

export const OUTLOOK_SYMBOLS = {
  calendar: { ios: "calendar", android: "calendar_month" },
  chart: { ios: "chart.xyaxis.line", android: "show_chart" },
  sunrise: { ios: "sunrise.fill", android: "wb_twilight" },
  sunset: { ios: "sunset.fill", android: "wb_twilight" },
  thunder: { ios: "bolt.fill", android: "bolt" },
  windArrow: { ios: "location.north.fill", android: "navigation" },
} as const satisfies Record<string, SymbolName>;
