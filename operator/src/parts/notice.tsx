import type { ReactNode } from 'react';
import { create } from 'zustand';

const SHOWN_MS = 8000;

const useNotice = create(() => ({ text: '', count: 0 }));

/** Says what was done, for a few seconds. */
export function announce(text: string): void {
  const count = useNotice.getState().count + 1;
  useNotice.setState({ text, count });
  setTimeout(() => useNotice.setState(now => (now.count === count ? { text: '' } : now)), SHOWN_MS);
}

export function Notice(): ReactNode {
  const { text, count } = useNotice();
  return (
    <div className="notice" role="status">
      {text && <p key={count}>{text}</p>}
    </div>
  );
}

export function Failure({ children }: { children: ReactNode }): ReactNode {
  return (
    children && (
      <p className="failure" role="alert">
        {children}
      </p>
    )
  );
}
