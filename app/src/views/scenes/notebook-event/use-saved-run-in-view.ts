import type { RunEntry } from '@autocross/rules/notebook';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { afterPaint } from '~/lib/after-paint';
import type { Entry } from '~/lib/notebook/entries';
import { useLastSavedRun } from '~/store/notebook';

type Runs = FlashListRef<Entry<RunEntry>>;

/** The list's ref. On returning from the editor, the list scrolls to the run that was saved. */
export function useSavedRunInView(runs: readonly Entry<RunEntry>[]): RefObject<Runs | null> {
  const list = useRef<Runs>(null);
  const savedId = useLastSavedRun(saved => saved.id);
  const index = runs.findIndex(run => run.record.id === savedId);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || index < 0) return;
    return afterPaint(() => {
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      useLastSavedRun.setState({ id: null });
    });
  }, [focused, index]);
  return list;
}
