import { fireEvent, screen } from '@testing-library/react-native';
import { summary } from '../../../../test/profiles';
import { aUser, renderApp } from '../../../../test/render';
import { calls, NO_ANSWER, refusal, serve } from '../../../../test/stand-in';

const hale = {
  ...summary,
  id: '7',
  name: 'William Hale',
  region: 'Lakeside Region',
  rank: 12,
  rankedCount: 1018,
  rating: 1712.4,
  ratingChange: -8.2,
  shownChange: -8,
  events: 31,
  classWins: 9,
  trophies: 15,
  winRate: 9 / 31,
  usualClass: 'DS',
  latestCar: 'Honda Civic',
  firstSeason: 2019,
  lastSeason: 2026,
};
const page = {
  total: 1018,
  offset: 0,
  previousOffset: null,
  nextOffset: null,
  by: 'rating',
  scale: null,
  leftOut: 0,
  revision: '1',
} as const;

const type = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Search drivers'), text);

beforeEach(() => {
  serve({
    'GET /rankings': { ...page, items: [{ ...hale, place: 12 }] },
    'GET /rankings/filters': { clubs: [], regions: [], classes: [{ value: 'DS', count: 40 }] },
  });
});

it('shows the national ranking before anything is typed', async () => {
  await renderApp('/drivers');
  expect(await screen.findByText('William Hale')).toBeTruthy();
  expect(screen.getByText('1,018 drivers')).toBeTruthy();
  expect(screen.getByText('−8')).toBeTruthy();
});

it('says why each row matched', async () => {
  const match = { spelling: 'Billy Hale', details: ['Mazda Miata'], marks: ['bil', 'miata'] };
  serve({
    'GET /drivers': {
      items: [{ ...hale, rank: null, match, lastEvent: 'Round 2' }],
      clubs: [],
      more: false,
    },
  });
  await renderApp('/drivers');
  await type('Bil MIATA');
  expect(await screen.findByText('Also raced as Billy Hale')).toBeTruthy();
  expect(screen.getByText('Has driven Mazda Miata')).toBeTruthy();
  expect(screen.getByText('Last at Round 2')).toBeTruthy();
  expect(screen.getByText('31 events · 2019–2026')).toBeTruthy();
  expect(screen.getByText('Unranked')).toBeTruthy();
  expect(screen.getByText('Bil')).toBeTruthy();
});

it('asks nothing for one letter, and offers to retry when the server fails', async () => {
  serve({ 'GET /drivers': refusal(503, 'Down') });
  await renderApp('/drivers');
  await type('h');
  expect(screen.getByText('Keep typing')).toBeTruthy();
  expect(calls.filter(({ route }) => route === 'GET /drivers')).toEqual([]);

  await type('ha');
  const retry = await screen.findByRole('button', { name: 'Try again' }, { timeout: 10_000 });
  serve({ 'GET /drivers': { items: [], clubs: [], more: false } });
  fireEvent.press(retry);
  expect(await screen.findByText('No driver matches “ha”')).toBeTruthy();
}, 30_000);

it('searches the drivers it has seen when there is no signal', async () => {
  serve({ 'GET /drivers': NO_ANSWER });
  await renderApp('/drivers');
  await screen.findByText('William Hale');
  await type('hael wil');
  expect(await screen.findByText(/Searching the one driver/)).toBeTruthy();
  expect(await screen.findByText('Honda Civic')).toBeTruthy();
});

it('tells namesakes apart when there is no signal', async () => {
  const items = ['7', '8'].map(id => ({ ...hale, id, place: 12 }));
  serve({ 'GET /drivers': NO_ANSWER, 'GET /rankings': { ...page, items } });
  await renderApp('/drivers');
  await screen.findAllByText('William Hale');
  await type('hale');
  expect(await screen.findByText('31 events · 2019–2026 · #7')).toBeTruthy();
  expect(screen.getByText('31 events · 2019–2026 · #8')).toBeTruthy();
});

it('opens the ranking at the signed-in driver', async () => {
  await renderApp('/drivers', { user: aUser({ driverId: '7' }) });
  fireEvent.press(await screen.findByRole('button', { name: 'Find me' }));
  expect(await screen.findByText('William Hale')).toBeTruthy();
  expect(calls).toContainEqual(
    expect.objectContaining({ route: 'GET /rankings', query: { driver: '7' } }),
  );
});
