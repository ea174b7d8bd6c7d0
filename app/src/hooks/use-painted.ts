import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { afterPaint } from '~/lib/after-paint';

/**
 * False until the first render has reached the screen, so that slow parts can wait for it. They
 * are then rendered in slices, unless the reader is waiting for them.
 */
export function usePainted(isAwaited = false): boolean {
  const [isPainted, setPainted] = useState(false);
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
