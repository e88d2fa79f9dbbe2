import type { AndroidSymbol, SFSymbol } from "expo-symbols";

/** An SF Symbol and its Material Symbols counterpart. */
export type SymbolName = { ios: SFSymbol; android: AndroidSymbol };

/** Symbols that several features share. A feature declares its own beside its components. */
export const SYMBOLS = {
  chevronRight: { ios: "chevron.right", android: "chevron_right" },
  clock: { ios: "clock.fill", android: "schedule" },
  close: { ios: "xmark", android: "close" },
  level: { ios: "water.waves", android: "water" },
  offline: { ios: "wifi.slash", android: "wifi_off" },
  rain: { ios: "umbrella.fill", android: "umbrella" },
  retry: { ios: "arrow.clockwise", android: "refresh" },
  serverError: { ios: "icloud.slash.fill", android: "cloud_off" },
  sun: { ios: "sun.max.fill", android: "sunny" },
  temperature: { ios: "thermometer.medium", android: "thermostat" },
  warning: { ios: "exclamationmark.triangle.fill", android: "warning" },
  waves: { ios: "water.waves", android: "waves" },
  wind: { ios: "wind", android: "air" },
} as const satisfies Record<string, SymbolName>;
