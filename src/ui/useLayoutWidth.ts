import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The width of the view that receives `onLayout`; `initialWidth` until it is measured. */
export function useLayoutWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { width, onLayout };
}
