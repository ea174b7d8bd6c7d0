import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useDraftStore } from '~/store/drafts';
import { syncBeforeLeaving } from '~/store/notebook';
import { endSession } from '~/store/session';
import { theWin } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { calls, refusal, serve } from '../../../../test/stand-in';
import { press, type } from '../../../../test/steps';

const NOTHING_NEW = {
  events: [],
  runs: [],
  cursor: '0.0.0',
  more: false,
  full: false,
  restored: false,
};

const sentRuns = () => calls.flatMap(call => call.body?.runs ?? []);
const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => /notebook/.test(key));

async function startRun(user = aUser()) {
  serve({
    'GET /me/notebook': NOTHING_NEW,
    'POST /me/notebook/sync': call => call.body,
  });
  await renderApp('/notebook', { user });
  await press('Add event');
  await type('Title', 'Points 1');
  await press('Save event');
  await press('Add run');
}

async function signOut() {
  await act(syncBeforeLeaving);
  await act(async () => endSession());
}

async function saveAndSync() {
  await press('Save run');
  await waitFor(() => expect(sentRuns()).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('pending sync')).toBeNull());
}

test('a run typed in bar and °C is sent in psi and °F', async () => {
  await startRun(aUser({ pressureUnit: 'bar', tempUnit: 'C' }));
  await type('Raw time (s)', '1:02.345');
  await type('Hot pressures (bar), Rear left', '2,2');
  await type('Track (°C)', '-5');
  await saveAndSync();
  expect(sentRuns()).toMatchObject([
    { rawTime: 62.345, pressuresHot: { rl: 31.9083 }, trackTemp: 23 },
  ]);
  expect(await screen.findByText('Hot – / – / 2.2 / – bar')).toBeOnTheScreen();
});

test('every faulty field says what it takes, and nothing is saved', async () => {
  await startRun(aUser({ pressureUnit: 'bar' }));
  await type('Cold pressures (bar), Front left', '32');
  await type('Shock clicks, Rear right', 'two');
  await type('Notes', 'x'.repeat(2001));
  await press('Save run');
  expect(await screen.findByText('Enter 0 to 6.89 bar.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 0 to 99.')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 2000 characters.')).toBeOnTheScreen();
  expect(sentRuns()).toEqual([]);
});

test('a save that the phone cannot store says so, and keeps what was typed', async () => {
  await startRun();
  await type('Notes', 'Loose on exit');
  const store = jest.mocked(AsyncStorage.multiSet);
  const working = store.getMockImplementation();
  store.mockRejectedValue(new Error('database or disk is full'));
  await press('Save run');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  store.mockImplementation(working);
  await saveAndSync();
  expect(sentRuns()).toMatchObject([{ notes: 'Loose on exit' }]);
});

/** Ends the app as the system would, leaving only what it stored, and starts it at the notebook. */
async function relaunch(user = aUser()) {
  const stored = (await AsyncStorage.getItem('autocross.drafts')) ?? '';
  screen.unmount();
  useDraftStore.setState({ byOwner: {} });
  await AsyncStorage.setItem('autocross.drafts', stored);
  await useDraftStore.persist.rehydrate();
  await renderApp('/notebook', { user });
}

async function reopenRun(user = aUser()) {
  await relaunch(user);
  await press(/Points 1/);
  await press('Add run');
}

test('a half-typed run outlasts the app, in the units that it was typed in', async () => {
  await startRun();
  await type('Hot pressures (psi), Rear left', '34');
  await type('Notes', 'Half written');
  await reopenRun(aUser({ pressureUnit: 'bar' }));
  expect(await screen.findByText(/where you left off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hot pressures (psi), Rear left')).toHaveDisplayValue('34');
  await saveAndSync();
  expect(sentRuns()).toMatchObject([{ pressuresHot: { rl: 34 }, notes: 'Half written' }]);

  await press('Add run');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  expect(useDraftStore.getState().byOwner).toEqual({});
});

test('a half-typed event is kept for its owner alone', async () => {
  await renderApp('/notebook/event', { user: aUser() });
  await type('Title', 'Points 2');
  await relaunch(aUser({ id: '2' }));
  await press('Add event');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  await relaunch();
  await press('Add event');
  expect(await screen.findByDisplayValue('Points 2')).toBeOnTheScreen();
});

test('a refusal shows on its run, which is kept after signing out', async () => {
  await startRun();
  serve({ 'POST /me/notebook/sync': refusal(409, 'The notebook is full.') });
  await press('Save run');
  expect(await screen.findByText('Not synced: The notebook is full.')).toBeOnTheScreen();
  await signOut();
  expect(await storedKeys()).not.toEqual([]);
});

test('signing out takes a synced notebook off the phone', async () => {
  await startRun();
  await saveAndSync();
  await signOut();
  await waitFor(async () => expect(await storedKeys()).toEqual([]));
});

test('signing out just after a restore sends what the server lost', async () => {
  await startRun();
  await saveAndSync();
  const empty = { events: [], runs: [], cursor: '0.0.1', more: false };
  serve({
    'GET /me/notebook': () => {
      const restored = sentRuns().length === 1;
      return { ...empty, full: restored, restored };
    },
  });
  await signOut();
  expect(sentRuns()).toHaveLength(2);
});

test('a first sync that fails does not call the notebook empty', async () => {
  serve({ 'GET /me/notebook': refusal(403, 'Blocked by the proxy.') });
  await renderApp('/notebook', { user: aUser() });
  expect(await screen.findByText('Your notebook hasn’t loaded yet')).toBeOnTheScreen();
  expect(screen.getByText(/Blocked by the proxy/)).toBeOnTheScreen();
  expect(screen.queryByText('Your notebook is empty')).toBeNull();
});

test('a run number cannot be used twice', async () => {
  await startRun();
  await saveAndSync();
  await press('Add run');
  await type('Run number', '1');
  await press('Save run');
  expect(await screen.findByText('This event already has a run 1.')).toBeOnTheScreen();
  expect(sentRuns()).toHaveLength(1);
});

test('another results link brings its own title and date, but spares a typed title', async () => {
  const items = ['01', '02', '03'].map(id => ({
    id,
    name: `Round ${id}`,
    date: `2026-05-${id}`,
    endDate: `2026-05-${id}`,
  }));
  serve({
    'GET /me/notebook': NOTHING_NEW,
    'POST /me/notebook/sync': call => call.body,
    'GET /events': {
      items: items.map(item => ({ ...theWin.event, ...item })),
      total: items.length,
      nextOffset: null,
    },
  });
  async function link(name: string) {
    await press(/^Results \(optional\)/);
    await press(new RegExp(`^${name}`));
  }
  await renderApp('/notebook/event', { user: aUser() });
  await link('Round 01');
  await link('Round 02');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Round 02');
  await type('Title', 'Wet day');
  await link('Round 03');
  await press('Save event');
  await waitFor(() =>
    expect(calls.flatMap(call => call.body?.events ?? [])).toMatchObject([
      { title: 'Wet day', date: '2026-05-03', eventId: '03' },
    ]),
  );
});
