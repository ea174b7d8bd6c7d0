import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { summary } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { calls, refusal, serve } from '../../../../test/stand-in';

const user = aUser({ driverId: '7' });

const rival = (
  id: string,
  name: string,
  rank: number | null,
  ratingGap: number,
  record: object,
) => ({
  ...summary,
  id,
  name,
  region: 'Lakeside',
  rank,
  rating: 1600 - ratingGap,
  ratingGap,
  shownGap: Math.round(ratingGap),
  sharedEvents: 0,
  classRecord: null,
  record: { ahead: 0, behind: 0, tied: 0, ...record },
});

const items = [
  rival('1', 'Ann Lee', 4, -52.4, { ahead: 1, behind: 3 }),
  rival('2', 'Bo Diaz', 9, 0.2, { ahead: 2, behind: 2, tied: 1 }),
  rival('3', 'Cy Park', 31, 18, { ahead: 5 }),
  rival('4', 'Di Moss', null, 140, {}),
];

test('each rival has a rank, a record and a gap', async () => {
  serve({ 'GET /me/rivals': { items } });
  await renderApp('/rivals', { user });
  await screen.findByText('4 rivals');
  const [ann, bo, , di] = screen.getAllByTestId('rival-row');
  expect(ann).toHaveTextContent('4Ann LeeRecord 1–3−52you trail');
  expect(bo).toHaveTextContent('9Bo DiazRecord 2–2–10level');
  expect(di).toHaveTextContent('–Di MossUnranked · No shared events+140you lead');
});

test('a rival met only where there was no PAX time has still been met', async () => {
  const classRecord = { ahead: 2, behind: 0, tied: 0 };
  const met = [
    { ...items[3]!, classRecord, sharedEvents: 2 },
    { ...items[3]!, id: '5', sharedEvents: 1 },
  ];
  serve({ 'GET /me/rivals': { items: met } });
  await renderApp('/rivals', { user });
  expect(await screen.findByText(/In class 2–0/)).toBeTruthy();
  expect(screen.getByText(/1 shared event/)).toBeTruthy();
});

test('an unfollow that fails says why, and the rival comes back', async () => {
  serve({ 'GET /me/rivals': { items }, 'DELETE /me/rivals': refusal(429, 'Too many requests.') });
  await renderApp('/rivals', { user });
  fireEvent.press(await screen.findByRole('button', { name: 'Unfollow Bo Diaz' }));
  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
  expect(await screen.findByText('Bo Diaz')).toBeOnTheScreen();
  expect(calls.find(({ route }) => route === 'DELETE /me/rivals')?.query).toEqual({
    driverId: '2',
  });
});

test('Home shows the first three', async () => {
  serve({ 'GET /me/rivals': { items } });
  await renderApp('/', { user: aUser() });
  await screen.findByText('Cy Park');
  expect(within(screen.getByTestId('home-rivals')).getAllByTestId('rival-row')).toHaveLength(3);
});

test('an unfollow can be undone', async () => {
  serve({ 'GET /me/rivals': { items }, 'DELETE /me/rivals': {}, 'POST /me/rivals': {} });
  await renderApp('/rivals', { user });
  fireEvent.press(await screen.findByRole('button', { name: 'Unfollow Bo Diaz' }));
  expect(await screen.findByText('You unfollowed Bo Diaz.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await waitFor(() =>
    expect(calls).toContainEqual(
      expect.objectContaining({ route: 'POST /me/rivals', body: { driverId: '2' } }),
    ),
  );
});
