import { describe, expect, it } from 'vitest';
import { archiveOf, idOf } from '../../../test/archive';
import { profileOf, profileSchema } from './profile';

/** Ann's profile on 1 January 2027. Undated events follow each other through May 2026. */
async function annIn(events, drivers) {
  const dated = events.map((event, day) => ({ date: `2026-05-1${day}`, ...event }));
  const archive = await archiveOf(dated, drivers);
  const ann = archive.driver(idOf(archive, 'Ann'));
  return profileSchema.parse(profileOf(archive, ann, '2027-01-01'));
}

const run = (seconds, cones = 0, status = 'timed') => ({
  course: 1,
  rawMs: seconds * 1000,
  cones,
  status,
});
const annBeatsBo = {
  AS: [
    ['Ann', 50],
    ['Bo', 51],
  ],
};
const boBeatsAnn = {
  AS: [
    ['Bo', 50],
    ['Ann', 51],
  ],
};

describe('results history', () => {
  it('is newest first, with each season summed', async () => {
    const { results, seasons } = await annIn([
      { date: '2025-06-01', classes: annBeatsBo },
      { date: '2026-04-01', classes: boBeatsAnn },
      { date: '2026-06-01', classes: { AS: [['Ann', 50]] } },
    ]);
    expect(results.map(row => [row.date, row.position, row.fieldSize, row.ratingDelta])).toEqual([
      ['2026-06-01', 1, 1, expect.toBeOneOf([0, null])],
      ['2026-04-01', 2, 2, -12.83],
      ['2025-06-01', 1, 2, 12],
    ]);
    expect(seasons).toMatchObject([
      { season: 2026, events: 2, classWins: 1, trophies: 1, ratingChange: -12.83 },
      { season: 2025, events: 1, classWins: 1, trophies: 1, ratingChange: 12 },
    ]);
  });

  it('shows time-only, unrated and live results, and counts none of them', async () => {
    const profile = await annIn([
      { classes: { TO: annBeatsBo.AS } },
      { rated: false, classes: annBeatsBo },
      { status: 'live', classes: annBeatsBo },
      {
        classes: {
          AS: [
            ['Bo', 50],
            ['Ann', null, { status: 'dns' }],
          ],
        },
      },
    ]);
    expect(profile.results.map(row => row.uncounted)).toEqual(['live', 'unrated', 'time-only']);
    expect(profile.results.some(row => row.win || row.trophy)).toBe(false);
    expect(profile).toMatchObject({ events: 0, trophyCase: [], opponents: [], classes: [] });
  });

  it('opens for a driver whose every run is a DNF', async () => {
    const runs = [run(50, 0, 'dnf'), run(49, 1, 'dnf')];
    const profile = await annIn([
      {
        classes: {
          AS: [
            ['Bo', 50],
            ['Ann', null, { runs }],
          ],
        },
      },
    ]);
    expect(profile).toMatchObject({
      events: 1,
      winRate: 0,
      rating: 1500,
      ratingHistory: [],
      peak: null,
      results: [{ status: 'dnf', position: null, time: null, ratingDelta: null }],
      seasons: [{ ratingChange: null, paxPercentile: null, offTopPax: null }],
      coneRecord: { runs: 2, cleanRuns: 0 },
    });
  });
});

describe('rating history', () => {
  it('has one point an event, ends at the rating and marks the peak', async () => {
    const { ratingHistory, peak, rating } = await annIn([
      {
        classes: {
          ...annBeatsBo,
          BS: [
            ['Ann', 50],
            ['Cy', 51],
          ],
        },
      },
      { classes: boBeatsAnn },
    ]);
    expect(ratingHistory).toMatchObject([{ rating: 1524, change: 24 }, { rating }]);
    expect(peak).toMatchObject({ rating: 1524, eventName: 'Event 1', date: '2026-05-10' });
  });
});

describe('wins', () => {
  it('keeps unopposed wins out of the contested rate', async () => {
    const profile = await annIn([
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', null, { status: 'dns' }],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', 51],
            ['Cy', null],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Bo', 49],
            ['Ann', 50],
            ['Cy', 50],
            ['Di', 52],
          ],
        },
      },
      {
        classes: {
          AS: [
            ['Bo', 49],
            ['Ann', null],
          ],
        },
      },
    ]);
    expect(profile).toMatchObject({ events: 4, classWins: 2, winRate: 0.5 });
    expect(profile.winRecord).toEqual({
      unopposedWins: 1,
      contestedEvents: 3,
      contestedWins: 1,
      opponentsFaced: 6,
      opponentsBeaten: 3,
    });
  });

  it('never counts a second entry as an opponent', async () => {
    const { winRecord, opponents } = await annIn([
      {
        classes: {
          AS: [
            ['Ann', 50],
            ['Bo', 51],
            ['Ann', 52],
            ['Bo', 53],
          ],
        },
      },
    ]);
    expect(winRecord).toMatchObject({ opponentsFaced: 1, opponentsBeaten: 1 });
    expect(opponents).toMatchObject([{ driver: { name: 'Bo' }, classMeetings: 1 }]);
  });
});

describe('the trophy case', () => {
  it('has national championships first, and the best place first on a shelf', async () => {
    const second = {
      AS: [
        ['Bo', 49],
        ['Ann', 50],
        ['Cy', 51],
        ['Di', 52],
      ],
    };
    const { trophyCase } = await annIn([
      { classes: annBeatsBo },
      { level: 'national-championship', classes: annBeatsBo },
      { level: 'national-championship', classes: second },
      { level: 'regional', classes: boBeatsAnn },
    ]);
    expect(trophyCase).toEqual([
      { level: 'national-championship', wins: 1, resultIds: ['2-0', '3-1'] },
      { level: 'local', wins: 1, resultIds: ['1-0'] },
    ]);
  });
});

describe('form', () => {
  it('gives a season the median percentile and gap to the top PAX time', async () => {
    const field = seconds => ({
      AS: [['Ann', seconds]],
      BS: [
        ['Bo', 50],
        ['Cy', 52],
      ],
    });
    const { seasons } = await annIn([49, 51, 100].map(seconds => ({ classes: field(seconds) })));
    expect(seasons).toMatchObject([{ paxPercentile: 0.5, offTopPax: 0.02 }]);
  });

  it('takes two spellings of a car as one', async () => {
    const inCar = car => ({ classes: { AS: [['Ann', 50, { car }]] } });
    const { cars, results } = await annIn(['MAZDA MX5', 'Mazda MX-5', 'Civic', '', '?'].map(inCar));
    expect(cars).toMatchObject([
      { name: 'Mazda MX-5', events: 2 },
      { name: 'Civic', events: 1 },
    ]);
    expect(results.filter(row => row.car === 'Mazda MX-5')).toHaveLength(2);
  });

  it('has no cone record where the files have totals only', async () => {
    expect((await annIn([{ classes: annBeatsBo }])).coneRecord).toBeNull();
  });

  it('counts the wins and trophies that cones cost', async () => {
    const others = [
      ['Bo', 50],
      ['Cy', 51],
      ['Di', 52],
      ['Ed', 60],
    ];
    const withRuns = (seconds, ...runs) => ({
      classes: { AS: [...others, ['Ann', seconds, { runs }]] },
    });
    const { coneRecord, results } = await annIn([
      withRuns(50.5, run(49.5, 1), run(50.5)),
      withRuns(52.5, run(50.5, 1), run(40, 0, 'dnf')),
      withRuns(53.5, run(51.5, 1)),
      withRuns(49, run(47, 1)),
    ]);
    expect(results.map(row => [row.conesCostWin, row.conesCostTrophy]).reverse()).toEqual([
      [true, false],
      [false, true],
      [false, false],
      [false, false],
    ]);
    expect(coneRecord).toEqual({
      events: 4,
      runs: 6,
      cleanRuns: 1,
      cones: 4,
      winsLost: 1,
      trophiesLost: 1,
    });
  });
});

describe('opponents', () => {
  it('are those met most in class, with the record against each, and never a hidden driver', async () => {
    const { opponents } = await annIn(
      [
        {
          classes: {
            AS: [
              ['Ann', 50],
              ['Bo', 51],
              ['Di', 52],
            ],
            BS: [['Cy', 49]],
          },
        },
        { classes: { ...boBeatsAnn, BS: [['Cy', 49]] } },
        {
          classes: {
            AS: [
              ['Ann', 50],
              ['Cy', 51],
            ],
            BS: [['Bo', 52]],
          },
        },
      ],
      { Di: { hidden: true } },
    );
    expect(opponents).toMatchObject([
      { driver: { name: 'Bo' }, classMeetings: 2, overall: { ahead: 2, behind: 1 } },
      { driver: { name: 'Cy' }, classMeetings: 1, overall: { ahead: 1, behind: 2 } },
    ]);
  });
});
