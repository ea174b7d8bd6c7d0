import { expect, it } from 'vitest';
import { tableRows } from '../../../../test/axware-page';
import { inspect, standings } from '../../../../test/inspect';
import { makeField, mjtimingText } from '../../../../test/timing-pages';

const TEXT = mjtimingText(makeField());

const page = (drivers: string) =>
  `<html><table>${tableRows(`^Overall ranking by Group<99>
    STREET (Street classes)<99>
    Rank|Car#|Class|Driver|Car|Raw Time|PAX #|PAX time|Score
    ${drivers}
    ^Rookie ranking by Group<99>
    STREET (Street classes)<99>
    Rank|Car#|Class|Driver|Car|Raw Time|PAX #|PAX time|Score
    ${drivers}`)}</table></html>`;

it('takes the name and date from the title, in a file or pasted into a page', async () => {
  const read = await inspect(TEXT);
  expect(read.event).toMatchObject({
    name: 'Lakeside Points #2',
    date: '2026-04-05',
    status: 'final',
  });
  expect(await inspect(`<html><pre>${TEXT}</pre></html>`)).toEqual(read);
});

it("reads the page's groups on PAX time, once", async () => {
  const file = page(`T1|5|HS|Ann A|Hatch|51.000|.786|40.086|100.000
    2|6|SS|Bo B|Coupe|50.000|.840|42.000|95.443
    3|7|SS|Cy C|Coupe|DNS|.840|DNS|0.000`);
  expect(await standings(file)).toEqual([
    ['STREET', 1, 'Ann A', 51, 40.086],
    ['STREET', 2, 'Bo B', 50, 42],
    ['STREET', null, 'Cy C', null, null],
  ]);
});

it('reads data saved halfway as live, and keeps unregistered cars out of the classes', async () => {
  const file = `Car#,Group,Class,PAX,Driver,First Name,Last Name,RAW time,PAX time,Day1Set1 Runs,Day1Set2 Runs
    1,AM,AM,1.000,Unknown D,Unknown,Driver,9999.000,19998.000,49.000;,
    5,STREET,HS,.786,Ann A,Ann,Ames,9999.000,10039.086,52.000+1;51.000;,`;
  expect((await inspect(file)).event.status).toBe('live');
  expect(await standings(file)).toEqual([
    ['UNCLASSED', null, 'Unknown Driver', 49, 49],
    ['STREET', 1, 'Ann Ames', 51, 40.086],
  ]);
});

it.each([
  [page('T1|5|HS|Ann A|Hatch|DNS|.786|DNS|100.000'), 'no times yet'],
  [TEXT.replace(/^Rank.*/m, ''), 'no header row above it'],
  [
    TEXT.replace('Overall ranking by group and class', 'Overall ranking by PAX'),
    'no "Overall ranking by group"',
  ],
  [TEXT.replace(/^T {2}1 +/m, 'T 1 '), 'does not fit the columns'],
  [TEXT.replace(/^(T .*?)ton/m, '$1ton-Smythe-Lee'), 'does not fit the columns'],
])('refuses a report that does not settle the groups (%#)', async (file, message) => {
  await expect(inspect(file)).rejects.toThrow(message);
});
