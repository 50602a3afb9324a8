import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

function roundSize({ width, height }: Size): Size {
  return { width: Math.ceil(width), height: Math.ceil(height) };
}

/** Tracks a view's size. `estimate` lets the first render draw without waiting for a layout pass. */
export function useLayoutSize(estimate: Size) {
  const [size, setSize] = useState(() => roundSize(estimate));

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = roundSize(nativeEvent.layout);
    // A screen that the navigator hides reports an empty layout.
    if (width === 0 || height === 0) return;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return { size, handleLayout };
}
