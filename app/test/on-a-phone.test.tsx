// What a browser cannot show. These run under both native presets, against mocks of the system.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nextRun } from '@autocross/rules/notebook';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform, RefreshControl, Share } from 'react-native';
import { SERVER_URL } from '~/lib/api/address';
import { deviceStore } from '~/store/storage';
import { aProfile } from './profiles';
import { aUser, renderApp } from './render';
import { calls, NO_ANSWER, serve } from './stand-in';
import { press, type } from './steps';

const version = { updatedAt: '2026-05-01T12:00:00.000Z', deleted: false };
const event = { ...version, id: 'e1', title: 'Points 1', date: '2026-05-01', eventId: null };
const run = { ...version, ...nextRun(undefined), id: 'r1', notebookEventId: 'e1', notes: 'Loose' };

function serveNotebook(events: (typeof event)[] = [], runs: (typeof run)[] = []) {
  serve({
    'GET /me/notebook': {
      events,
      runs,
      cursor: `${events.length}.0.0`,
      more: false,
      full: false,
      restored: false,
    },
    'POST /me/notebook/sync': call => call.body,
  });
}

async function openEmptyNotebook() {
  serveNotebook();
  await renderApp('/notebook', { user: aUser() });
  await screen.findByText('Your notebook is empty');
}

/** Collects the app's listeners for a system event, and returns what fires it. */
function systemEvent(source: typeof AppState | typeof Linking, name: string) {
  const listeners = new Set<(value: unknown) => void>();
  jest.spyOn(source, 'addEventListener').mockImplementation(((kind: string, listener: never) => {
    if (kind === name) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }) as never);
  return (value: unknown) => act(async () => listeners.forEach(listener => listener(value)));
}

test('pulling the notebook down fetches what is new', async () => {
  await openEmptyNotebook();
  serveNotebook([event]);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.getByText('Points 1')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('returning from the background syncs', async () => {
  const become = systemEvent(AppState, 'change');
  await openEmptyNotebook();
  await become('background');
  serveNotebook([event]);
  await become('active');
  expect(await screen.findByText('Points 1')).toBeOnTheScreen();
});

test.each(['autocross://notebook/e1', `${SERVER_URL}/notebook/e1`])(
  '%s opens its screen in the running app',
  async url => {
    const open = systemEvent(Linking, 'url');
    serveNotebook([event], [run]);
    await renderApp('/tools', { user: aUser() });
    await open({ url });
    expect(await screen.findByText('Loose')).toBeOnTheScreen();
  },
);

test('a profile goes to the share sheet, with its link where each system reads it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  serve({ 'GET /drivers/7': aProfile() });
  await renderApp('/drivers/7');
  await press(/^Share/);
  const link = { [Platform.OS === 'android' ? 'message' : 'url']: `${SERVER_URL}/drivers/7` };
  expect(share).toHaveBeenCalledWith(expect.objectContaining(link));
});

test('a full phone says that it cannot store a sync, and takes it once there is room', async () => {
  await openEmptyNotebook();
  const store = jest.mocked(AsyncStorage.multiSet);
  const working = store.getMockImplementation();
  store.mockRejectedValue(new Error('database or disk is full'));
  serveNotebook([event]);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  store.mockImplementation(working);
  await press('Try again');
  expect(await screen.findByText('Points 1')).toBeOnTheScreen();
});

test('an event saved with no signal is sent after a restart', async () => {
  await openEmptyNotebook();
  serve({ 'POST /me/notebook/sync': NO_ANSWER });
  await press('Add event');
  await type('Title', 'Points 2');
  await press('Save event');
  await screen.findByText('No runs yet');
  screen.unmount();

  calls.length = 0;
  serveNotebook();
  await renderApp('/notebook');
  expect(await screen.findByText('Points 2')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('pending sync')).toBeNull());
  expect(calls.flatMap(call => call.body?.events ?? [])).toMatchObject([{ title: 'Points 2' }]);
});

test('the root takes the second half of a double tap, and no other touch', async () => {
  await renderApp('/tools');
  const root = screen.getByTestId('app');
  function isTaken(pageY: number, timestamp: number) {
    const touch = { nativeEvent: { pageX: 50, pageY, timestamp } };
    const taken = root.props.onStartShouldSetResponderCapture(touch);
    fireEvent(root, 'touchEnd', touch);
    return taken;
  }
  const taps = [isTaken(100, 0), isTaken(105, 150), isTaken(200, 200), isTaken(200, 700)];
  expect(taps).toEqual([false, true, false, false]);
});

test('a store opens through every migration since the version that wrote it', async () => {
  await AsyncStorage.setItem('autocross.sample', JSON.stringify({ state: { n: 5 }, version: 2 }));
  const times = (by: number) => (state: { n: number }) => ({ n: state.n * by });
  const store = deviceStore('sample', { n: 0 }, times(100), times(2), times(3));
  await waitFor(() => expect(store.getState()).toEqual({ n: 30 }));
});
