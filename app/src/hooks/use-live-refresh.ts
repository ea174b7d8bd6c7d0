import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

export const LIVE_REFRESH_MS = 30_000;

const isInForeground = (): boolean => focusManager.isFocused();

/**
 * Calls a query's `refetch` every 30 s while `live`, and only while the screen is in view.
 * Returns when the current wait began, for `RefreshBar`, or null when nothing is awaited.
 */
export function useLiveRefresh(refetch: () => unknown, live: boolean): number | null {
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground, isInForeground);
  const [waitingSince, setWaitingSince] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!live || !inForeground) return;
      setWaitingSince(Date.now());
      const timer = setInterval(() => {
        setWaitingSince(Date.now());
        refetch();
      }, LIVE_REFRESH_MS);
      return () => clearInterval(timer);
    }, [refetch, live, inForeground]),
  );

  return live ? waitingSince : null;
}
