import { ownerOf } from '@autocross/rules/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, focusManager, hydrate } from '@tanstack/react-query';
import { statusOf } from '~/lib/api/error';
import { type User, useSessionStore } from '~/store/session';
import { isFromBefore, LAUNCHED_AT, queryClient } from './query-client';
import { chooseSavedCopies } from './saved-copies';

export const CACHE_KEY = 'autocross.cache';
/** Raising this drops every stored reply. Leave it for a new field that screens can do without. */
const CACHE_VERSION = 1;
const SAVE_DELAY_MS = 500;

const readerOf = (user: User | null): string => (user ? ownerOf(user) : 'guest');

/** A cache opens only for the version and the user that wrote it. */
const owner = (): string => `${CACHE_VERSION}:${readerOf(useSessionStore.getState().user)}`;

// All of the cache can be fetched again, so failing to read or write it is never an error.
export async function restoreCache(): Promise<void> {
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(CACHE_KEY)) ?? '{}');
    if (stored.owner === owner()) hydrate(queryClient, { queries: stored.queries });
  } catch {
    queryClient.clear();
  }
}

function saveCache(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && statusOf(state.error) !== 404,
  });
  const { user } = useSessionStore.getState();
  const stored = { owner: owner(), queries: chooseSavedCopies(queries, user?.driverId) };
  AsyncStorage.setItem(CACHE_KEY, JSON.stringify(stored)).catch(() => {});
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
      if (replied || event.type === 'removed') timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
    }),
    focusManager.subscribe(focused => {
      if (!focused && timer) saveNow();
    }),
    useSessionStore.subscribe(({ user }, before) => {
      if (readerOf(user) === readerOf(before.user)) return;
      if (before.user) forgetReplies();
      else void queryClient.invalidateQueries();
      saveNow();
    }),
  ];
  return () => stops.forEach(stop => stop());
}

export function forgetReplies(): void {
  queryClient.getMutationCache().clear();
  // Resetting also empties the screens that are showing a reply, which removing alone would not.
  void queryClient.resetQueries();
  queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 });
}

/** Forgets the replies that an earlier launch stored. */
export function forgetSavedCopies(): void {
  const copies = queryClient
    .getQueryCache()
    .findAll({ predicate: query => isFromBefore(query, LAUNCHED_AT) });
  void queryClient.resetQueries({ predicate: query => copies.includes(query) });
}
