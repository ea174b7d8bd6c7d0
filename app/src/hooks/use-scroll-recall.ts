import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect } from 'react';

/**
 * A browser reports a list that is covered while it still scrolls as being at the top, so it would
 * come back with the wrong rows. Layout effects run again when a screen thaws: it is told then.
 */
export function useScrollRecall<Item>(list: RefObject<FlashListRef<Item> | null>): void {
  useLayoutEffect(() => {
    if (process.env.EXPO_OS !== 'web') return;
    const frame = requestAnimationFrame(() => {
      const scroller: HTMLElement | undefined = list.current?.getScrollableNode();
      if (scroller?.scrollTop) scroller.dispatchEvent(new Event('scroll'));
    });
    return () => cancelAnimationFrame(frame);
  }, [list]);
}
