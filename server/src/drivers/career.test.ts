import { expect, it } from 'vitest';
import { archiveOf, idOf } from '../../test/archive';
import { careerOf } from './career';

async function careerIn(events) {
  const archive = await archiveOf(events);
  return careerOf(archive, idOf(archive, 'Ann'));
}

const win = [
  ['Ann', 50],
  ['Bo', 51],
];
const loss = [
  ['Bo', 49],
  ['Ann', 50],
];

it('counts an event once, with one win at most, however often it was entered', async () => {
  const career = await careerIn([
    { date: '2025-05-01', classes: { AS: win, BS: [['Ann', 50]] } },
    { date: '2026-05-01', classes: { AS: loss } },
  ]);
  expect(career).toMatchObject({ events: 2, classWins: 1, winRate: 0.5 });
  expect(career).toMatchObject({ trophies: 2, firstSeason: 2025, lastSeason: 2026 });
});

it('counts a win when nobody else started', async () => {
  const classes = {
    AS: [
      ['Ann', 50],
      ['Bo', null, { status: 'dns' }],
    ],
  };
  expect(await careerIn([{ date: '2026-05-01', classes }])).toMatchObject({
    classWins: 1,
    ratingChange: expect.toBeOneOf([0, null]),
  });
});

it('gives a driver with no time an event and no win', async () => {
  expect(await careerIn([{ date: '2026-05-01', classes: { AS: [['Ann', null]] } }])).toMatchObject({
    events: 1,
    classWins: 0,
    trophies: 0,
    ratingChange: null,
  });
});

it('counts nothing for time-only runs, unrated or live events, or not starting', async () => {
  const career = await careerIn([
    { date: '2026-05-01', classes: { TO: win } },
    { date: '2026-05-02', rated: false, classes: { AS: win } },
    { date: '2026-05-03', classes: { AS: [['Ann', null, { status: 'dns' }]] } },
    { date: '2026-05-04', status: 'live', classes: { CS: win } },
  ]);
  expect(career).toMatchObject({ events: 0, classWins: 0, trophies: 0, winRate: 0 });
  expect(career).toMatchObject({ usualClass: 'CS', latestCar: 'Mazda Miata', lastSeason: 2026 });
});

it('takes the last change from the latest rated event, and the car from the latest named', async () => {
  const career = await careerIn([
    {
      date: '2026-05-01',
      classes: {
        AS: [
          ['Ann', 50, { car: 'Civic' }],
          ['Bo', 51],
        ],
      },
    },
    {
      date: '2026-06-01',
      classes: {
        AS: [
          ['Bo', 51],
          ['Ann', null, { car: '' }],
        ],
      },
    },
  ]);
  expect(career).toMatchObject({ ratingChange: 12, latestCar: 'Civic' });
});

it.each([
  [['AS', 'AS', 'BS'], 'AS'],
  [['AS', 'BS'], 'BS'],
  [[...Array(20).fill('AS'), ...Array(6).fill('BS')], 'BS'],
])('finds the usual class of %j', async (codes, usualClass) => {
  const events = codes.map((code, at) => ({
    date: `${2000 + at}-05-01`,
    classes: { [code]: win },
  }));
  expect(await careerIn(events)).toMatchObject({ usualClass });
});
