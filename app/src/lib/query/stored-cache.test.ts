import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { endSession, startSession } from '~/store/session';
import { aUser } from '../../../test/render';
import { queryClient } from './query-client';
import { CACHE_KEY, keepCacheStored, restoreCache } from './stored-cache';

const queryKey = ['get', '/me/rivals'];
let stop: () => void;

beforeEach(() => {
  startSession('token', aUser());
  stop = keepCacheStored();
  queryClient.setQueryData(queryKey, 'Avery Stone');
});
afterEach(() => stop());

function closeApp() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  stop();
  queryClient.clear();
}

test('a reply whose refresh failed still opens at the next launch', async () => {
  const queryFn = () => Promise.reject(new Error('no signal'));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
  closeApp();
  await restoreCache();
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'Avery Stone', error: null });
});

test('one user’s cache never opens for another', async () => {
  closeApp();
  startSession('other', aUser({ id: '2' }));
  await restoreCache();
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('signing out empties it, and leaves what else is stored', async () => {
  await AsyncStorage.setItem('autocross.other', 'kept');
  endSession();
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(await AsyncStorage.getItem(CACHE_KEY)).not.toContain('Avery');
  expect(await AsyncStorage.getItem('autocross.other')).toBe('kept');
});

test('a damaged cache is ignored', async () => {
  closeApp();
  await AsyncStorage.setItem(CACHE_KEY, '{"owner":');
  await restoreCache();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
