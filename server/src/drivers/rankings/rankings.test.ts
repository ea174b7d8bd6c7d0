import { expect, it } from 'vitest';
import { archiveOf, idOf } from '../../../test/archive';
import { leaderboardsOn } from './leaderboards';
import { rankingPage } from './ranking-page';
import { rankingsOn } from './rankings';
import { daysAfter } from '../../sport/days-after';

const classes = {
  AS: [
    ['Ann', 50],
    ['Bo', 51],
  ],
  BS: [
    ['Cy', 50],
    ['Di', 51],
  ],
};
const eventsOn = (...dates) => dates.map(date => ({ date, classes }));

it('shares a rank between equal ratings, in each list', async () => {
  const archive = await archiveOf(eventsOn('2026-04-01', '2026-05-01', '2026-06-01'), {
    Bo: { region: 'Texas' },
    Cy: { region: 'Texas' },
  });
  const rankings = rankingsOn(archive, '2026-07-01');
  expect(rankings.national.map(({ driver }) => rankings.rankOf(driver.id))).toEqual([1, 1, 3, 3]);
  expect(rankings.standingOf(idOf(archive, 'Bo'))).toEqual({
    national: { rank: 3, of: 4 },
    regional: { rank: 2, of: 2, region: 'Texas' },
    class: { rank: 2, of: 2, classCode: 'AS' },
    eventsNeeded: 0,
    lapsesOn: '2028-04-02',
  });
  expect(rankings.standingOf(idOf(archive, 'Ann')).regional).toBeNull();
  expect(
    leaderboardsOn(archive, '2026-07-01').board({ region: 'Texas', classCode: 'BS' }).drivers,
  ).toMatchObject([{ driver: { name: 'Cy' } }]);
});

it.each(['2024-02-28', '2024-02-29', '2026-02-28', '2026-03-01', '2025-12-31'])(
  'lapses on the very day it names, after a first event on %s',
  async first => {
    const later = [10, 20].map(days => daysAfter(first, days));
    const archive = await archiveOf(eventsOn(first, ...later));
    const lapsesOn = rankingsOn(archive, later[1]).standingOf(1).lapsesOn;
    const eve = daysAfter(lapsesOn, -1);
    expect(rankingsOn(archive, eve).rankOf(1)).toBe(1);
    expect(rankingsOn(archive, lapsesOn).standingOf(1)).toMatchObject({
      national: null,
      eventsNeeded: 1,
      lapsesOn: null,
    });
  },
);

it('counts towards a rank only separate, rated, recent events', async () => {
  const archive = await archiveOf([
    ...eventsOn('2020-05-01'),
    { date: '2026-04-01', classes: { AS: [['Ann', 50]], BS: [['Ann', 50]] } },
    { date: '2026-05-01', rated: false, classes },
  ]);
  const rankings = rankingsOn(archive, '2026-07-01');
  expect(rankings.national).toEqual([]);
  expect(rankings.standingOf(idOf(archive, 'Ann')).eventsNeeded).toBe(2);
  expect(rankings.standingOf(idOf(archive, 'Bo')).eventsNeeded).toBe(3);
  expect(rankings.standingOf(9999).eventsNeeded).toBe(3);
});

it("finds a driver's page after a request from before midnight was answered late", async () => {
  const archive = await archiveOf(eventsOn('2026-04-01', '2026-05-01', '2026-06-01'));
  const request = { offset: 0, limit: 2, driverId: idOf(archive, 'Di') };
  expect(rankingPage(archive, request, '2026-07-02').offset).toBe(2);
  rankingsOn(archive, '2026-07-01');
  expect(rankingPage(archive, request, '2026-07-02').offset).toBe(2);
});
