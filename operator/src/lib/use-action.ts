import { useRef, useState } from 'react';
import { refresh } from '../api/client';
import { announce } from '../parts/notice';

/** Does something on the server. A text that it returns is announced. */
export type Work<Input> = (input: Input) => unknown;

export interface Action<Input> {
  /** Whether it was done. A call while another is under way does nothing. */
  run: (input: Input) => Promise<boolean>;
  busy: boolean;
  failure: string | null;
}

export function useAction<Input = void>(work: Work<Input>): Action<Input> {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(input: Input): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    setBusy(true);
    setFailure(null);
    try {
      const outcome = await work(input);
      await refresh();
      if (typeof outcome === 'string') announce(outcome);
      return true;
    } catch (error) {
      setFailure((error as Error).message);
      return false;
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }
  return { run, busy, failure };
}
