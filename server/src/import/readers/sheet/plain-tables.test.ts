import { expect, it } from 'vitest';
import { inspect, questionsOf, sample, standings } from '../../../../test/inspect';

const TEXT = sample('plain-table.txt');
const table = (rows: string) =>
  `<table>${rows
    .replace(/^/gm, '<tr><td>')
    .replaceAll('|', '<td>')
    .replace(/<td>(\d)\*/g, '<td colspan=$1>')}</table>`;
const page = (...tables: string[]) =>
  `<html><h1>Lakeside Event 3 Results</h1><p>Sunday, May 17, 2026</p>${tables.map(table).join('')}`;

const HEADINGS = `Pos|Car #|Driver Name|Car Model|Run 1|Run 2|Best Time
7*AS - A Street (2 entries)
1T|11|Ann Lee|Chevrolet Corvette|48.188 +1|50.500|50.188
2|7|Bo Diaz|BMW M2|DNF|51.250|51.250
7*Class: ES
1T|142|Maximilian van der Berghe-Smith|Mazda Miata|54.012|55.100 +2|54.012`;
const RANKING = `Pos|Class|Driver|Raw Time
1|AS|Ann Lee|50.188
2|AS|Bo Diaz|51.250
3|ES|Maximilian van der Berghe-Smith|54.012`;
const UNLABELLED = `5*AS - Open - 2 Drivers|2*Raw Times|Time|From First
T|1|11|Ann Lee|Chevrolet Corvette|50.188 (1)|50.500|50.188|-
|2|7|Bo Diaz|BMW M2|DNF|51.250|51.250|1.062
5*ES - Open - 1 Driver|2*Raw Times|Time|From First
T|1|142|Maximilian van der Berghe-Smith|Mazda Miata|54.012|59.100 (2)|54.012|-`;
const STACKED = HEADINGS.replace('Run 1|Run 2', 'Runs').replace(/(\+1|DNF|a\|54.012)\|/g, '$1<br>');
const WRAPPED = HEADINGS.replace('|Run 2', '').replace(/\|([^|\n]+)\|([\d.]+)$/gm, '|$2\n||||$1|');

it.each([
  ['fixed-width text', TEXT],
  ['text in a page', `<html><pre>${TEXT}</pre>`],
  ['a table with class headings', page(HEADINGS)],
  ['a table among menus', page(HEADINGS, 'Home|Contact us')],
  ['a table with a ranking after it', page(HEADINGS, RANKING)],
  ['a table with a ranking before it', page(RANKING, HEADINGS)],
  ['a table whose first columns have no labels', page(UNLABELLED)],
  ['a table with its runs in one cell', page(STACKED)],
  ['a table whose entries wrap', page(WRAPPED)],
])('reads %s', async (_, file) => {
  const { event, results, warnings } = await inspect(file);
  expect(event).toMatchObject({ name: 'Lakeside Event 3', date: '2026-05-17', status: 'final' });
  expect(warnings).toEqual([]);
  expect(results).toMatchObject([
    {
      classCode: 'AS',
      name: 'Ann Lee',
      number: '11',
      car: 'Chevrolet Corvette',
      trophy: true,
      time: 50.188,
    },
    {
      classCode: 'AS',
      name: 'Bo Diaz',
      position: 2,
      trophy: false,
      runs: [{ dnf: true }, { raw: 51.25 }],
    },
    { classCode: 'ES', name: 'Maximilian van der Berghe-Smith', car: 'Mazda Miata', position: 1 },
  ]);
  expect(
    results.map(({ runs }) => runs.map(run => `${run.course} ${run.raw}+${run.cones}`)),
  ).toEqual([
    ['1 48.188+1', '1 50.5+0'],
    ['1 null+0', '1 51.25+0'],
    ['1 54.012+0', '1 55.1+2'],
  ]);
});

it('takes a total beside indexed runs for a PAX time', async () => {
  const file = page(`3*P - Pro|2*PAX Times|Time
1|P-AS|Ann Lee|41.500|40.755|40.755
2|P-ES|Bo Diaz|41.118|DNF|41.118`);
  expect(await standings(file)).toEqual([
    ['P', 1, 'Ann Lee', null, 40.755],
    ['P', 2, 'Bo Diaz', null, 41.118],
  ]);
});

it("adds a driver's rows for two days", async () => {
  const file =
    'Class,Driver,Day,Run 1,Run 2\nV,A,Sat,25,27\nV,A,Sun,28,26\nV,B,Sat,30,\nV,B,Sun,,20';
  expect((await standings(file)).map(row => row[3])).toEqual([50, 51]);
});

it('refuses a ranking of the whole event', async () => {
  await expect(inspect(`<h1>PAX standings</h1>${table(RANKING)}`)).rejects.toThrow(
    'results by class',
  );
});

it('does not take a table of fastest times for results that have no header', async () => {
  const file = page(
    HEADINGS.replace(/^.*\n/, ''),
    'Top times|Time|Class|Driver\nRaw|50.188|AS|Ann Lee',
  );
  await expect(inspect(file)).rejects.toThrow('these results have no header');
});

it('asks about classes that share their places in a group that is not named', async () => {
  const rows = ['1,AS', '1,BS', '2,CS', '3,DS', '4,ES'].map(
    (row, at) => `${row},Pat ${'ABCDE'[at]},5${at}`,
  );
  expect(await questionsOf(`Pos,Class,Driver,Total\n${rows.join('\n')}`)).toMatchObject([
    { code: 'no-winner' },
  ]);
});
