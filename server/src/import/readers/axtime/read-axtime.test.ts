import { expect, it } from 'vitest';
import { tableRows } from '../../../../test/axware-page';
import { inspect, standings } from '../../../../test/inspect';
import { axtimePage, makeField } from '../../../../test/timing-pages';

const HEADER = 'Driver|Car|Best|Diff.|Diff. Prev.|Raw Times';
const page = (rows: string) => `<html><table>${tableRows(rows)}</table></html>`;

it('reads the club, the event and a date that is month first', async () => {
  const { event } = await inspect(axtimePage(makeField()));
  expect(event).toMatchObject({ region: 'Lakeside', name: 'Points 2', date: '2026-04-05' });
});

it('reads the Class table alone, and tells an indexed group by its runs', async () => {
  const file = page(`^Class<7>
    ^Position|${HEADER}
    AS<7>
    1|Ann Ames #5|Coupe|52|-|-|<div>50.000 <span>+1</span></div><div>45.000 <span>+1</span> <span>RRN</span></div>
    2|Bo Best #6|Coupe|-|-|-|<div>DNF</div>
    P<7>
    1|Cy Cole #7|Coupe|40.5|-|-|<div>50.000</div>`);
  expect(await standings(file)).toEqual([
    ['AS', 1, 'Ann Ames', 52, 43.16],
    ['AS', null, 'Bo Best', null, null],
    ['P', 1, 'Cy Cole', 50, 40.5],
  ]);
});

it('refuses a ranking alone', async () => {
  const file = page(
    `^PAX<8>\n^Rank|Class|${HEADER}\n1|AS|Ann Ames #5|Coupe|41.5|-|-|<div>50.000</div>`,
  );
  await expect(inspect(file)).rejects.toThrow('no Class table');
});
