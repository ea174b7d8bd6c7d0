import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { client } from '~/lib/api/client';

const FIRST_PROBE_MS = 2_000;
const LONGEST_PROBE_MS = 30_000;

/**
 * Tells the query cache when the app comes into view and when the network comes and goes, so that
 * it refreshes. While offline it asks the server now and then: any answer means online again.
 */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function probeIn(delayMs: number): void {
    clearTimeout(timer);
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    timer = setTimeout(() => {
      const nextMs = Math.min(Math.max(FIRST_PROBE_MS, 2 * delayMs), LONGEST_PROBE_MS);
      client.GET('/health').catch(() => probeIn(nextMs));
    }, delayMs);
  }

  const network = addNetworkStateListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    probeIn(0);
  });
  const stopProbing = onlineManager.subscribe(() => probeIn(FIRST_PROBE_MS));

  return () => {
    network.remove();
    appState.remove();
    stopProbing();
    clearTimeout(timer);
  };
}
