import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { afterPaint } from '~/lib/after-paint';

/** False until the first render has reached the screen, so that slow parts can wait for it. */
export function usePainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return isPainted;
}

/** Its children wait until what is rendered beside them is on screen. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return usePainted() && children;
}
