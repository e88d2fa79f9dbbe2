import { Platform } from "react-native";
import type { Services } from "@/services/types";

export const getNativeSheetOptions: Services["getSheetOptions"] = (colors, isModal) => ({
  presentation: "formSheet",
  sheetAllowedDetents: "fitToContents",
  sheetGrabberVisible: true,
  // iOS matches the device's corners; Android's default is square.
  sheetCornerRadius: Platform.select({ android: 28 }),
  sheetLargestUndimmedDetentIndex: isModal ? "none" : "last",
  contentStyle: { backgroundColor: colors.cardBackground },
});
