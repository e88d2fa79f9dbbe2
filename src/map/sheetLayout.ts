import { proxy } from "valtio";

/** The height of the open map sheet, or 0. The sheet is a separate route from the map. */
export const sheetLayout = proxy({ height: 0 });

export function setSheetHeight(height: number): void {
  sheetLayout.height = height;
}
