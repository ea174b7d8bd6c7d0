import { fireEvent, screen } from '@testing-library/react-native';
import { aProfile } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { serve } from '../../../../test/stand-in';

const user = aUser({ driverId: '7' });

const novice = aProfile({
  id: '7',
  name: 'Robin Vale',
  region: '',
  usualClass: 'HS',
  rank: null,
  rankedCount: 1018,
  rating: 1488.4,
  ratingChange: -11.6,
  shownChange: -12,
  events: 2,
  classWins: 0,
  trophies: 1,
  winRate: 0,
  ranks: { ...aProfile().ranks, national: null, eventsNeeded: 1 },
  ratingHistory: [],
  results: [],
});

test('an unranked driver is told what it takes', async () => {
  serve({ 'GET /drivers/7': novice });
  await renderApp('/', { user });
  expect(await screen.findByTestId('home-rank')).toHaveTextContent('Unranked');
  expect(screen.getByText('2 of 3 events in the last 24 months')).toBeOnTheScreen();
  expect(screen.getByText('−12 at last event')).toBeOnTheScreen();
});

test('a linked driver who is gone leads back to claiming', async () => {
  await renderApp('/', { user });
  expect(await screen.findByText('Your linked driver is no longer listed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find my profile' })).toBeOnTheScreen();
});

test('a reply that breaks the screen is dropped, and the screen recovers', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  serve({ 'GET /drivers/7': { id: '7' } as never });
  await renderApp('/', { user });
  await screen.findByText('Something broke');
  serve({ 'GET /drivers/7': novice });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Robin Vale')).toBeOnTheScreen();
  log.mockRestore();
});
