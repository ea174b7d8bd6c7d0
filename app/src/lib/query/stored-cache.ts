import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryKey } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { statusOf } from '~/lib/api/error';
import { useSessionStore } from '~/store/session';
import { queryClient } from './query-client';
import { chooseSavedCopies } from './saved-copies';

export const CACHE_KEY = 'autocross.cache';
/** Raise this when a screen comes to need something that stored replies lack: they are dropped. */
const CACHE_VERSION = 1;
const SAVE_DELAY_MS = 500;

/** A cache opens only for the version and the user that wrote it. */
const owner = (): string => `${CACHE_VERSION}:${useSessionStore.getState().user?.id ?? 'guest'}`;

/** What Home shows is never pushed out by browsing. */
function isPinned({ queryKey }: { queryKey: QueryKey }): boolean {
  const [, path, init] = queryKey as [string, string?, { params?: { path?: { id?: string } } }?];
  if (path === '/drivers/{id}') {
    return init?.params?.path?.id === useSessionStore.getState().user?.driverId;
  }
  return /^\/(me|server)(\/|$)/.test(String(path));
}

const persister: Persister = {
  persistClient({ clientState, ...rest }) {
    const queries = chooseSavedCopies(clientState.queries, isPinned);
    const stored: PersistedClient = { ...rest, clientState: { mutations: [], queries } };
    return AsyncStorage.setItem(CACHE_KEY, JSON.stringify(stored));
  },
  async restoreClient() {
    const stored = await AsyncStorage.getItem(CACHE_KEY);
    return stored ? (JSON.parse(stored) as PersistedClient) : undefined;
  },
  removeClient: () => AsyncStorage.removeItem(CACHE_KEY),
};

// All of the cache can be fetched again, so failing to read or write it is never an error.
const ignore = (): void => {};

export function restoreCache(): Promise<void> {
  const options = { queryClient, persister, buster: owner(), maxAge: Infinity };
  return persistQueryClientRestore(options).catch(ignore);
}

function saveCache(): void {
  persistQueryClientSave({
    queryClient,
    persister,
    buster: owner(),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && statusOf(state.error) !== 404,
    },
  }).catch(ignore);
}

/** Stores replies as they come, and forgets them all when their user leaves. Returns the stop. */
export function keepCacheStored(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const saveNow = (): void => {
    clearTimeout(timer);
    timer = undefined;
    saveCache();
  };

  const stops = [
    () => clearTimeout(timer),
    queryClient.getQueryCache().subscribe(event => {
      const replied = event.type === 'updated' && event.action.type === 'success';
      if (replied) timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
    }),
    focusManager.subscribe(focused => {
      if (!focused && timer) saveNow();
    }),
    useSessionStore.subscribe(({ user }, before) => {
      if (user?.id === before.user?.id) return;
      if (before.user) forgetReplies();
      else void queryClient.invalidateQueries();
      saveNow();
    }),
  ];
  return () => stops.forEach(stop => stop());
}

function forgetReplies(): void {
  queryClient.getMutationCache().clear();
  // Resetting also empties the screens that are showing a reply, which removing alone would not.
  void queryClient.resetQueries();
  queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 });
}
