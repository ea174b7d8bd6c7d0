import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { queryClient } from './query-client';
import { checkRevision } from './revision';

const SHORTEST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 30_000;

let checkIn: ((delayMs: number) => void) | undefined;
let checkedAt = 0;

/** Checks the revision at once, unless it has only just been checked. */
export function checkSoon(): void {
  checkIn?.(Math.min(checkedAt + SHORTEST_WAIT_MS - Date.now(), SHORTEST_WAIT_MS));
}

/**
 * Checks the server's revision while the app is in view: every 30 s, and sooner at first while
 * offline. So the same request finds new results, a server that has died and one that is back.
 */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let offlineWaitMs = SHORTEST_WAIT_MS;

  checkIn = delayMs => {
    clearTimeout(timer);
    if (focusManager.isFocused()) timer = setTimeout(check, Math.max(0, delayMs));
  };

  function check(): void {
    checkedAt = Date.now();
    offlineWaitMs = Math.min(2 * offlineWaitMs, LONGEST_WAIT_MS);
    checkIn?.(onlineManager.isOnline() ? LONGEST_WAIT_MS : offlineWaitMs);
    // The transport has noted a failure, and the next check tries again.
    checkRevision().catch(() => {});
  }

  const network = addNetworkStateListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    checkSoon();
  });
  const stops = [
    onlineManager.subscribe(() => {
      offlineWaitMs = SHORTEST_WAIT_MS;
      checkSoon();
    }),
    // A list's new page may be of a later revision than the pages that it joins.
    queryClient.getQueryCache().subscribe(event => {
      const replied = event.type === 'updated' && event.action.type === 'success';
      if (replied && event.query.state.fetchMeta?.fetchMore) checkIn?.(0);
    }),
  ];
  checkIn(0);

  return () => {
    network.remove();
    appState.remove();
    stops.forEach(stop => stop());
    clearTimeout(timer);
    checkIn = undefined;
  };
}
