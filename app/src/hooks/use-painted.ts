import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { afterPaint } from '~/lib/after-paint';
import { isUnderDrawnPage } from '~/lib/drawn-page';

/**
 * False until the first render has reached the screen, so that slow parts can wait for it. They
 * are then rendered in slices, unless the reader is waiting for them.
 */
export function usePainted(isAwaited = false): boolean {
  // Under the server's page nobody sees the steps, and it must not be taken away between two.
  const [isPainted, setPainted] = useState(isUnderDrawnPage);
  useEffect(() => {
    const show = (): void => setPainted(true);
    return afterPaint(isAwaited ? show : () => startTransition(show));
  }, [isAwaited]);
  return isPainted;
}

/** Its children wait until what is rendered beside them is on screen. */
export function Later(props: { isAwaited?: boolean; children: ReactNode }): ReactNode {
  return usePainted(props.isAwaited) && props.children;
}
