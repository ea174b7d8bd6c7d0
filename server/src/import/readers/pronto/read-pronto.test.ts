import { expect, it } from 'vitest';
import { inspect, standings } from '../../../../test/inspect';
import { PRONTO_HEADER, prontoPage } from '../../../../test/timing-pages';

const classPage = (rows: string, title = {}, heading = 'AS [2 Cars]') =>
  prontoPage(`Class standings for ${heading} (04:27:15 PM)\n${PRONTO_HEADER}${rows}`, title);

const TWO_DAYS = `
  T|1|5|Ann Ames<2>|Coupe<2>|Hoosier
  |||51.000|52.000(1)|50.000||110.000
  |||61.000|60.000|DNF||
  |2|6|Bo Best<2>|Coupe<2>|
  |||RRN|53.000|52.000||113.000
  |||51.000||||(3.000)
  |||62.000|63.000|64.000||`;
const WEEKEND = { date: '4/4/2026 - 4/5/2026' };

it('reads a live page as one class of its event', async () => {
  expect((await inspect(classPage(TWO_DAYS))).event).toMatchObject({
    name: 'Lakeside Points 2',
    date: '2026-04-05',
    status: 'live',
    partial: true,
    writtenAt: '2026-04-05T16:27:15',
  });
});

it('reads an official page as final', async () => {
  const { event } = await inspect(classPage(TWO_DAYS, { banner: 'OFFICIAL RESULTS' }));
  expect(event).toMatchObject({ status: 'final', name: 'Lakeside Points 2' });
});

it('finds the second day where a re-run took a row more', async () => {
  const { event, results, warnings } = await inspect(classPage(TWO_DAYS, WEEKEND));
  expect(event).toMatchObject({ endDate: '2026-04-05', writtenAt: '2026-04-05T16:27:15' });
  expect(results.map(({ runs }) => runs.map(run => run.course).join(''))).toEqual([
    '111222',
    '1111222',
  ]);
  expect(results[0]?.runs[1]).toMatchObject({ raw: 50, cones: 1 });
  expect(warnings).toEqual([]);
});

it('places on the runs until somebody has a total', async () => {
  const rows = `
    T|1|5|Ann Ames<2>|Coupe<2>|
    |SS||50.000||||No Time
    |2|6|Bo Best<2>|Coupe<2>|
    |HS||51.000||||No Time`;
  const page = classPage(rows, WEEKEND, 'X [2 Cars]');
  expect((await standings(page)).map(row => row.slice(1, 4))).toEqual([
    [1, 'Bo Best', 51],
    [2, 'Ann Ames', 50],
  ]);
  expect((await inspect(page)).event.writtenAt).toBeUndefined();
});

it('keeps ties, and gives no place for No Time or DSQ', async () => {
  const rows = `
    T|1|5|Ann Ames<2>|Coupe<2>|
    |||50.000|<s>40.000</s>|||50.000
    T|1|6|Bo Best<2>|Coupe<2>|
    ||Lakeside|Best Bakery<4>|
    |||50.000||||50.000
    |3|7|Cy Cole<2>|Coupe<2>|
    |||49.000||||DSQ
    |4|8|Dee Dunn<2>|Coupe<2>|
    |||DNF||||No Time
    |5|9|Eli Eng<2>|Coupe<2>|
    |||||||No Time`;
  const { results, warnings } = await inspect(classPage(rows));
  expect(Object.fromEntries(results.map(row => [row.number, [row.position, row.status]]))).toEqual({
    5: [1, 'finished'],
    6: [1, 'finished'],
    7: [null, 'dsq'],
    8: [null, 'dnf'],
    9: [null, 'dns'],
  });
  expect(warnings).toEqual([]);
});

it.each([
  [classPage(TWO_DAYS, {}, 'AS [3 Cars]'), 'should have 3 cars'],
  [
    prontoPage('^PAX INDEX<4>\n^Position|Class|Name|PAX Time\n1|AS|Ann Ames|40.000'),
    /PAX ranking.*Class standings/,
  ],
  [
    prontoPage('^Raw Index<4>\n^Position|Class|Name|Raw Corrected Time\n1|AS|Ann Ames|50.000'),
    'raw time ranking',
  ],
])('refuses a page that is cut short, or a ranking (%#)', async (page, message) => {
  await expect(inspect(page)).rejects.toThrow(message);
});
