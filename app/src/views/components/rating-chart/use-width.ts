import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '~/lib/theme';

/** A padded card's margin, border and padding, on both sides. */
export const AROUND = 2 * (space.md + 1 + space.lg);

/** A view's width. Until it is laid out it is taken to fill a card, which saves drawing it twice. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, COLUMN_WIDTH) - AROUND);
  // A covered screen reports no width in a browser; keeping the last saves a redraw on return.
  return [width, ({ nativeEvent }) => setWidth(held => nativeEvent.layout.width || held)];
}
