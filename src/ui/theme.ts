import { createContext, use } from "react";
import type { TextStyle } from "react-native";

export const FIXED_COLORS = {
  goodFill: "#2DBE8A",
  fairFill: "#F5B231",
  poorFill: "#EF6155",
  goodOnSky: "#6BF0BD",
  fairOnSky: "#FFD06B",
  poorOnSky: "#FF8A7E",
  dangerBackground: "#C4362B",
  /** Text and symbols on the sky or on a saturated fill. */
  onColor: "#FFFFFF",
  skyOverlay: "rgba(255, 255, 255, 0.13)",
  sun: "#F2A81D",
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  screenBackground: "#EEF3F6",
  cardBackground: "#FFFFFF",
  controlBackground: "#E4EBF0",
  border: "#DCE4EA",
  textPrimary: "#0C2231",
  textSecondary: "#526675",
  primary: "#0A6FB0",
  primaryBackground: "#E6F2FA",
  onPrimary: "#FFFFFF",
  water: "#2A9BD8",
  outflow: "#B8551B",
  moon: "#6B7CCF",
  good: "#0F7554",
  fair: "#8F5B00",
  poor: "#C4362B",
  goodBackground: "#DFF5EC",
  fairBackground: "#FDF0D9",
  poorBackground: "#FDEBE9",
};

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  screenBackground: "#07131D",
  cardBackground: "#112331",
  controlBackground: "#1D3444",
  border: "#223A4B",
  textPrimary: "#F1F7FA",
  textSecondary: "#9DB2C0",
  primary: "#5FBDF5",
  primaryBackground: "#1B3950",
  onPrimary: "#07131D",
  water: "#3FAEEA",
  outflow: "#F5A067",
  moon: "#A9B6F5",
  good: "#4FD9A6",
  fair: "#F8C55E",
  poor: "#FF8A7E",
  goodBackground: "#163D3E",
  fairBackground: "#38352A",
  poorBackground: "#3B2C36",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 16, card: 22, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;

export const SHADOWS = {
  card: "0 1px 3px rgba(12, 34, 49, 0.07)",
  floating: "0 3px 14px rgba(7, 19, 29, 0.18)",
} as const;

export const TYPOGRAPHY = {
  dial: { fontSize: 72, lineHeight: 78, fontWeight: "700", letterSpacing: -2.5 },
  hero: { fontSize: 56, lineHeight: 62, fontWeight: "700", letterSpacing: -1.8 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  sheetTitle: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  callout: { fontSize: 17, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const DarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return use(DarkModeContext);
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}
