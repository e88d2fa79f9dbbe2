// Markers look the same in both color schemes, because the native map draws each one once.
export const MARKER_TEXT_COLOR = "#0C2231";
export const MARKER_SHADOW = "0 1px 4px rgba(7, 19, 29, 0.35)";
export const MARKER_Z_INDEX = { depthLabel: 1, place: 2, selection: 3 } as const;
