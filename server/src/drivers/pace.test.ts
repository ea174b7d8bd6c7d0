import { beforeAll, describe, expect, it } from 'vitest';
import { archiveOf, idOf } from '../../test/archive';
import { dayOf, driven } from '../../test/clubs';
import { entryList, overallTable } from '../events/entrants';
import { explainDrive, whyNoDrive } from '../events/explain-pace';
import { oppositionIn } from './opposition';
import { compare } from './profile/comparison';
import { profileOf } from './profile/profile';
import { rankingChoices, rankingPage } from './rankings/ranking-page';
import { searchDrivers } from './search/search-drivers';

const today = dayOf(200);
const nationals = ['Ace', 'Bea', 'Cal', 'Dee', 'Eli', 'Fay'].map((name, at) => [name, at]);
const novices = ['Nia', 'Oz', 'Pam', 'Quin'].map((name, at) => [name, 10 + at, 'GS']);
const lakeside = { region: 'Lakeside Region' };
const scheduled = ['Nia', 'New', 'Ace', 'Solo'].map(name => [name, null, { status: 'dns' }]);

let archive;
const driver = name => archive.driver(idOf(archive, name));
const ranking = filter => rankingPage(archive, { offset: 0, limit: 50, ...filter }, today);
const namesIn = filter => ranking(filter).items.map(({ name }) => name);

beforeAll(async () => {
  archive = await archiveOf(
    [
      ...[0, 30, 60, 90].flatMap((day, round) => [
        driven({ date: dayOf(day), level: 'national-championship', region: 'SCCA' }, nationals),
        driven({ date: dayOf(day + 7), ...lakeside }, [
          ...nationals.slice(0, 2),
          ['Solo', 8 - round, 'BS'],
          ...novices,
          // Three starts, but only two with a time.
          ...(round > 1 ? [['Late', 9, 'CS']] : []),
        ]),
      ]),
      { date: dayOf(120), ...lakeside, classes: { CS: [['Late', null]] } },
      { date: dayOf(210), ...lakeside, status: 'scheduled', classes: { AS: scheduled } },
      ...[0, 1, 2].map(day =>
        driven(
          { date: dayOf(130 + day), region: 'Island' },
          [0, 1, 2, 3, 4].map(at => [`Isle ${at}`, at]),
        ),
      ),
    ],
    { Ace: { region: 'Texas' } },
  );
});

describe('rankings', () => {
  it('go by pace without provisional drivers or those of unlinked clubs', () => {
    expect(namesIn({ by: 'pace' }).slice(0, 3)).toEqual(['Ace', 'Bea', 'Cal']);
    expect(ranking({ by: 'pace' })).toMatchObject({ total: 11, leftOut: 6 });
    expect(namesIn({ national: true }).sort()).toEqual(nationals.map(([name]) => name));
  });

  it("hold a club's regulars wherever they live, and open by pace", () => {
    const club = 'lakeside region';
    expect(namesIn({ club })).toEqual(['Ace', 'Bea', 'Solo', 'Nia', 'Oz', 'Pam', 'Quin']);
    expect(namesIn({ club, by: 'rating' })).toContain('Late');
    expect(ranking({ club: 'Island' })).toMatchObject({
      total: 5,
      scale: { zero: 'club', club: 'Island' },
    });
    expect(ranking({ club: 'SCCA' }).total).toBe(0);
  });

  it('are offered for a club that is searched for', () => {
    const offered = [{ value: 'Lakeside Region', count: 8 }];
    expect(searchDrivers(archive, 'lakes', 50, today).clubs).toEqual(offered);
    expect(rankingChoices(archive, {}, today).clubs).toEqual([
      { value: 'Island', count: 5 },
      ...offered,
    ]);
  });
});

it('doubts a rating that rests on few or isolated opponents', () => {
  const doubts = ['Ace', 'Nia', 'Solo'].map(name =>
    oppositionIn(archive).doubtAbout(driver(name).id),
  );
  expect(doubts).toEqual([null, 'isolated', 'few-opponents']);
});

it('gives a profile its trend, best drive, club places and upcoming entries', () => {
  const { pace, paceRecord, ranks, results, upcoming } = profileOf(archive, driver('Solo'), today);
  expect(paceRecord).toMatchObject({
    drives: 4,
    trend: { since: dayOf(7), from: results.at(-1).paceAfter },
    best: { resultId: results[0].id },
  });
  expect(paceRecord.trend.from - pace.percent).toBeGreaterThan(2);
  expect(results[0]).toMatchObject({
    overallPosition: 3,
    overallFieldSize: 8,
    paceAfter: pace.percent,
  });
  expect(ranks.clubs).toEqual([{ club: 'Lakeside Region', by: 'pace', rank: 3, of: 7 }]);
  expect(upcoming).toMatchObject([{ expected: { overall: { place: 2, of: 3 } } }]);
  expect(profileOf(archive, driver('Solo'), dayOf(211)).upcoming).toEqual([]);
  expect(profileOf(archive, driver('Late'), today).ranks.clubs).toMatchObject([
    { by: 'rating', of: 8 },
  ]);
});

it('gives chances that add up, and none across scales', () => {
  const chance = (first, second) => compare(archive, driver(first), driver(second), today).chance;
  expect(chance('Ace', 'Bea')).toBeGreaterThan(0.6);
  expect(chance('Ace', 'Fay')).toBeGreaterThan(chance('Ace', 'Bea'));
  expect(chance('Ace', 'Bea') + chance('Bea', 'Ace')).toBeCloseTo(1);
  expect([chance('Ace', 'Isle 0'), chance('Ace', 'New')]).toEqual([null, null]);
});

it('lists entrants quickest first, and newcomers last', () => {
  const { items, expected } = entryList(archive, archive.events.at(-1), driver('Nia').id, today);
  expect(items.map(row => row.driverName)).toEqual(['Ace', 'Solo', 'Nia', 'New']);
  expect(expected.overall).toEqual({ place: 3, of: 3 });
});

it('expects the quickest of a close field to win', async () => {
  const field = Array.from({ length: 8 }, (_, n) => [`Close ${n}`, n / 20]);
  const entered = field.map(([name]) => [name, null, { status: 'dns' }]);
  const past = [0, 7, 14].map(day => driven({ date: dayOf(day) }, field));
  const close = await archiveOf([
    ...past,
    { date: dayOf(210), status: 'scheduled', classes: { AS: entered } },
  ]);
  const event = close.events.at(-1);
  const places = entryList(close, event, undefined, today).items.map(
    ({ driverId }) => entryList(close, event, Number(driverId), today).expected.overall.place,
  );
  expect(places).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

it('places a car with no index on raw time, and says why it has no pace', async () => {
  const event = driven({ date: dayOf(0) }, nationals);
  const fastCar = ['Kart', 45, { index: 1 }];
  const day = await archiveOf(
    [
      {
        ...event,
        classes: { ...event.classes, KM: [fastCar], N: [['Nia', 50.2]], TO: [['Ty', 40]] },
      },
    ],
    {},
    code => (code === 'N' ? null : 0.8),
  );
  const places = overallTable(day, day.events[0]).map(row => [
    row.driverName,
    row.overallPosition,
    row.rawPosition,
  ]);
  expect(places.slice(0, 2)).toEqual([
    ['Ace', 1, 2],
    ['Bea', 2, 4],
  ]);
  expect(places.slice(-3)).toEqual([
    ['Kart', 7, 1],
    ['Nia', null, 3],
    ['Ty', null, null],
  ]);
  const entryOf = name => day.entriesOf(idOf(day, name))[0];
  expect(['Nia', 'Ty'].map(name => whyNoDrive(day, entryOf(name)))).toEqual([
    'no-index',
    'time-only',
  ]);
  expect(explainDrive(day, entryOf('Ace'))).toMatchObject({ driven: 0, expected: null });
});
