import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Contest } from '~/lib/api/contests';
import { theWin } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { calls, refusal, serve } from '../../../../test/stand-in';

const user = aUser();
const ann = { driverId: '1', name: 'Ann Lee' };
const bo = { driverId: '2', name: 'Bo Diaz' };
const field = { code: 'AS', name: 'A Street', entrants: [], leaders: [] };

const open: Contest = {
  id: '3',
  eventId: '9',
  event: {
    ...theWin.event,
    name: 'Fall Open',
    date: '2026-10-03',
    endDate: '2026-10-03',
    region: 'Lakeside',
  },
  status: 'open',
  lockAt: '2026-10-03T13:00:00.000Z',
  classes: ['AS'],
  fields: [{ ...field, entrants: [ann, bo].map(one => ({ ...one, car: 'Elise', rating: 1612 })) }],
  picks: [{ ...ann, classCode: 'AS', state: 'entered' }],
  score: null,
  playerCount: null,
  standings: [],
};

async function pickBo() {
  fireEvent.press(await screen.findByTestId('class-AS'));
  fireEvent.press(await screen.findByText('Bo Diaz'));
}

test('the list leads to a contest, where a pick is saved at once', async () => {
  serve({ 'GET /contests': { items: [open] }, 'GET /contests/3': open });
  serve({
    'PUT /contests/3/picks/AS': {
      contestId: '3',
      classCode: 'AS',
      driverId: '2',
      updatedAt: open.lockAt,
    },
  });
  await renderApp('/contests', { user });
  fireEvent.press(await screen.findByText('Fall Open'));
  await pickBo();
  await waitFor(() => {
    expect(screen.getByTestId('class-AS')).toHaveTextContent(/Bo Diaz/);
    expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
  });
  expect(calls.find(({ route }) => route.startsWith('PUT'))?.body).toEqual({ driverId: '2' });
});

test('a late pick is told of the lock, and the old one stays', async () => {
  serve({ 'GET /contests/3': open, 'PUT /contests/3/picks/AS': refusal(423, 'Picks locked') });
  await renderApp('/contests/3', { user });
  await screen.findByText('1 of 1 picked');
  serve({ 'GET /contests/3': { ...open, status: 'locked' } });
  await pickBo();
  expect(await screen.findByText('Bo Diaz was not saved. Picks locked')).toBeOnTheScreen();
  expect(await screen.findByText('Picks locked')).toBeOnTheScreen();
  expect(screen.getByText('Ann Lee')).toBeOnTheScreen();
});

test.each([
  ['/contests/3', '1 of 1 picked', 'Picks locked'],
  ['/contests', 'Open', 'Locked'],
])('%s, left on screen, locks when the server does', async (path, before, after) => {
  // By the phone's clock the time has come already, and the server says otherwise.
  const contest = { ...open, lockAt: new Date().toISOString() };
  serve({ 'GET /contests': () => ({ items: [contest] }), 'GET /contests/3': () => contest });
  await renderApp(path, { user });
  await screen.findByText(before);
  contest.status = 'locked';
  expect(await screen.findByText(after)).toBeOnTheScreen();
});

test('a locked contest stays on Home', async () => {
  const rainedOut: Contest = {
    ...open,
    id: '2',
    status: 'locked',
    event: { ...open.event, name: 'Old' },
  };
  serve({ 'GET /contests': { items: [rainedOut, { ...open, status: 'locked' }] } });
  await renderApp('/');
  expect(await screen.findByText('Fall Open')).toBeOnTheScreen();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('a winner with no name is still a winner', async () => {
  const leaders = [{ driverId: '0', name: '', time: 49.5 }];
  serve({ 'GET /contests/3': { ...open, status: 'final', fields: [{ ...field, leaders }] } });
  await renderApp('/contests/3', { user });
  const row = await screen.findByTestId('class-AS');
  expect(row).toHaveTextContent(/name.*49\.500/i);
  expect(row).not.toHaveTextContent(/No winner/);
});

test('a live contest has leaders, the score and the standings', async () => {
  serve({
    'GET /contests/3': {
      ...open,
      status: 'live',
      fields: [{ ...field, leaders: [ann, bo].map(one => ({ ...one, time: 49.5 })) }],
      picks: [
        { ...ann, classCode: 'AS', state: 'first' },
        { driverId: '5', name: 'Cy Park', classCode: 'BS', state: 'moved' },
      ],
      score: { points: 1, correct: 1, rank: 2 },
      playerCount: 1200,
      standings: [
        { rank: 1, name: null, points: 2, you: false },
        { rank: 2, name: 'Di Moss', points: 1, you: true },
      ],
    },
  });
  await renderApp('/contests/3', { user });
  expect(await screen.findByTestId('class-AS')).toHaveTextContent(
    'AS · A StreetAnn Lee, Bo DiazYour pick: Ann Lee49.500+1 point',
  );
  expect(screen.getByTestId('class-BS')).toHaveTextContent(/Cy ParkChanged class/);
  expect(screen.getByTestId('contest-score')).toHaveTextContent('Your score2nd of 1,2001 point');
  fireEvent.press(screen.getByRole('radio', { name: 'Standings' }));
  const [first, second] = await screen.findAllByTestId('standing-row');
  expect(first).toHaveTextContent('1Unnamed player2 points');
  expect(second).toHaveTextContent('2Di MossYou1 point');
});
