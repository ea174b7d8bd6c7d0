import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A covered screen reports no width in a browser; keeping the last saves a redraw on return.
  return [width, ({ nativeEvent }) => setWidth(held => nativeEvent.layout.width || held)];
}
