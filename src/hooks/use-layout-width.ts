import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured width, which is `estimatedWidth` before its first layout, and its `onLayout`. */
export function useLayoutWidth(
  estimatedWidth = 0,
): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(estimatedWidth);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view that is not displayed has no width, and gets the same one back when it returns.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, updateWidth];
}
