import { act, fireEvent, screen } from '@testing-library/react-native';
import type { EventWithClasses, Result } from '~/lib/api/events';
import { aUser, renderApp } from '../../../../test/render';
import { NO_ANSWER, serve } from '../../../../test/stand-in';

const event: EventWithClasses = {
  id: '3',
  name: 'Harvest Cup',
  date: '2026-10-31',
  endDate: '2026-11-01',
  locationName: 'Lakeside Airfield',
  region: 'Lakeside',
  level: 'local',
  rated: true,
  status: 'final',
  entrantCount: 2,
  classes: [{ code: 'ES', name: 'E Street', entrantCount: 2, counted: true, indexed: false }],
};

const winner: Result = {
  id: '3-0',
  eventId: '3',
  driverId: '7',
  driverName: 'Ann Ames',
  classCode: 'ES',
  carClass: 'ES',
  position: 1,
  status: 'finished',
  car: 'Mazda Miata',
  number: '42',
  runs: [
    { course: 1, raw: 45.111, cones: 0, dnf: true, status: 'dnf', counts: false },
    { course: 1, raw: 48.25, cones: 1, dnf: false, status: 'timed', counts: true },
  ],
  bestRaw: 48.25,
  cones: 1,
  time: 50.25,
  paxTime: 39.798,
  gap: 0,
  trophy: true,
  overallPosition: 1,
  ratingDelta: null,
};

const noTime: Result = {
  ...winner,
  ...{ id: '3-1', driverId: '8', driverName: 'Bo Birch', status: 'dnf', trophy: false, runs: [] },
  ...{ position: null, bestRaw: null, cones: null, time: null, paxTime: null, gap: null },
};

beforeEach(() => {
  serve({
    'GET /events': { items: [event], total: 1, nextOffset: null },
    'GET /events/filters': { years: [2026], regions: ['Lakeside'] },
    'GET /events/3': event,
    'GET /events/3/results': { items: [winner, noTime] },
    'GET /results/3-0': NO_ANSWER,
  });
});

test('an event opens from the list, and a row shows its runs even with no signal', async () => {
  await renderApp('/events');
  expect(await screen.findByText('Oct 31 – Nov 1, 2026 · Lakeside Airfield')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Harvest Cup'));

  const row = await screen.findByRole('button', { name: /Ann Ames/ });
  expect(row).toHaveTextContent(/Mazda Miata.*Raw 48\.250.*1 cone.*PAX 39\.798.*50\.250/);
  expect(screen.getByText('DNF')).toBeOnTheScreen();

  await act(async () => fireEvent.press(row));
  expect(await screen.findByText('45.111')).toBeOnTheScreen();
});

test('a live event marks the user, and does not yet call anyone a DNF', async () => {
  serve({ 'GET /events/3': { ...event, status: 'live' }, 'GET /me/rivals': { items: [] } });
  await renderApp('/events/3', { user: aUser({ driverId: '8' }) });
  expect(await screen.findByRole('button', { name: /Bo Birch/ })).toHaveTextContent(/You/);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.queryByText('DNF')).toBeNull();
});

test('finds a driver in any class, with or without a time', async () => {
  const unplaced = { ...noTime, overallPosition: null, rawPosition: null };
  serve({ 'GET /events/3/overall': { items: [{ ...winner, rawPosition: 1 }, unplaced] } });
  await renderApp('/events/3');
  fireEvent.changeText(await screen.findByLabelText('Find a driver'), 'bir');
  expect(await screen.findByTestId('overall-row')).toHaveTextContent(/Bo Birch/);
});

test('an entry list shows rank and pace, and where the user should finish', async () => {
  const pace = { percent: 4.25, plusMinus: 1, provisional: false };
  serve({
    'GET /events/3': { ...event, status: 'scheduled' },
    'GET /me/rivals': { items: [] },
    'GET /events/3/entry-list': {
      items: [{ ...winner, rank: 12, pace }],
      scale: { zero: 'club', club: 'Lakeside' },
      expected: { overall: { place: 3, of: 40 }, inClass: { place: 1, of: 1 } },
    },
  });
  await renderApp('/events/3', { user: aUser({ driverId: '7' }) });
  expect(await screen.findByTestId('entrant-row')).toHaveTextContent(/Ann Ames.*\+4\.3%.*Rank 12/);
  expect(screen.getByText(/expected to finish 3rd of 40 on PAX, among/)).toBeOnTheScreen();
  expect(screen.getByText('Against top PAX at Lakeside')).toBeOnTheScreen();
});
