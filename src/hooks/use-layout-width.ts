import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured width, which is `estimatedWidth` before its first layout, and its `onLayout`. */
export function useLayoutWidth(
  estimatedWidth = 0,
): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(estimatedWidth);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
