import { expect, it } from 'vitest';
import { inspect, questionsOf, standings } from '../../../../test/inspect';
import { workbook } from '../../../../test/workbook';

const NAMES = ['Ann Lee', 'Bo Diaz', 'Cy Young', 'Di Ames', 'Ed Ross', 'Flo Kent'];

/** Each driver is a second slower than the last. `cells` is given the driver's best time. */
const sheet = (labels: string, cells: (best: number) => unknown[]) =>
  [`Class,Driver,${labels}`, ...NAMES.map((name, at) => ['AS', name, ...cells(50.25 + at)])].join(
    '\n',
  );

async function winner(file: string, answers = {}) {
  const [{ time, runs }] = (await inspect(file, answers)).results;
  return [
    time,
    ...runs.map(run => `${run.course}:${run.dnf ? 'void' : `${run.raw}+${run.cones}`}`),
  ];
}

const CONED = [50.25, '1:49.25+1', '1:50.25+0'];

it.each([
  ['Run 1,Run 2,Best', best => [`${best - 1}+2`, best, best]],
  ['Run 1,Run 2,Best', best => [`${best - 1} +2s`, best, best]],
  ['Run 1,Run 2,Best', best => [`${best - 1} [1]`, best, best]],
  ['1,2,Best', best => [`${best - 1}+1`, best, best]],
  ['Run 1,Run 2,Score', best => [`${best - 1}+1`, best, best]],
  ['T1,C1,T2,C2,Best', best => [best - 1, 1, best, '', best]],
])('reads a cone under %s (%#)', async (labels, cells) => {
  const file = sheet(labels, cells);
  expect(await winner(file, { 'cones-in-brackets': 'added', 'even-penalties': 'seconds' })).toEqual(
    CONED,
  );
});

it('asks whether cones are in the time where runs with cones are all that much slower', async () => {
  const file = sheet('Run 1,Run 2,Run 3,Best', best => [
    `${best + 2.5}+1`,
    best,
    `${best + 3}+1`,
    best,
  ]);
  expect(await questionsOf(file)).toMatchObject([{ id: 'cones-in-brackets' }]);
  expect(await winner(file, { 'cones-in-brackets': 'included' })).toContain('1:50.75+1');
});

it.each([
  ['Y', 'N'],
  ['TRUE', 'FALSE'],
  ['1', '0'],
])('voids a run whose DNF column says %s', async (yes, no) => {
  const file = sheet('Run 1,Cones,DNF,Run 2,Cones,DNF', best => [best - 5, 0, yes, best, 0, no]);
  expect(await winner(file)).toEqual([50.25, '1:void', '1:50.25+0']);
});

it('asks about an unknown column between runs', async () => {
  const file = sheet('Run 1,Cones,Gates,Run 2,Cones', best => [best - 5, 1, 1, best, 0]);
  expect(await questionsOf(file)).toMatchObject([{ id: 'column-5' }]);
});

it('finds two courses where the total adds the best of each half', async () => {
  const file = sheet('Sat 1,Sat 2,Sun 1,Sun 2,Total', best => [
    best,
    best + 1,
    61.5,
    60.5,
    best + 60.5,
  ]);
  expect(await winner(file)).toEqual([110.75, '1:50.25+0', '1:51.25+0', '2:61.5+0', '2:60.5+0']);
});

it("reads a page's struck runs, raised cones and a trophy after the name", async () => {
  const page =
    '<table><tr><th>Class<th>Driver<th>Run 1<th>Run 2' +
    '<tr><td>AS<td>Ann Lee (T)<td><s>45.100</s><td>50.100<sup>1</sup></table>';
  expect(await winner(page)).toEqual([52.1, '1:void', '1:50.1+1']);
  expect((await inspect(page)).results).toMatchObject([{ name: 'Ann Lee', trophy: true }]);
});

it.each(['P/%', 'P %', 'P (%)', '%-P'])('places a group written %s as one class', async form => {
  const rows = ['HS', 'SS'].map(
    (car, at) => `${at + 1},${form.replace('%', car)},${NAMES[at]},${52 - at}.5,4${at}.5`,
  );
  const places = await standings(['Pos,Class,Driver,Raw,PAX time', ...rows].join('\n'));
  expect(places.map(([code, place]) => `${code} ${place}`)).toEqual(['P 1', 'P 2']);
});

it('takes an event that is named like a column for the name of the event', async () => {
  const { event } = await inspect(`Event,R1\nDate,2026-06-01\n${sheet('Run 1', best => [best])}`);
  expect(event).toMatchObject({ name: 'R1', date: '2026-06-01' });
});

it.each([
  ['Car', '12 AS'],
  ['Entry', '12AS'],
  ['Class', 'AS 12'],
])('parts a class from its number under %s', async (label, cell) => {
  const { results } = await inspect(`${label},Driver,Total\n${cell},Ann Lee,50.123`);
  expect(results).toMatchObject([{ classCode: 'AS', number: '12' }]);
});

it('asks whether a bracketed cone is in the time where there are no totals to show it', async () => {
  const file = 'Class,Driver,Run 1\nAS,Ann Lee,52.1 (1)\nAS,Bo Diaz,52.5';
  expect(await questionsOf(file)).toMatchObject([{ id: 'cones-in-brackets' }]);
});

it('asks about cones beside a best time that nothing else checks', async () => {
  const file = 'Class,Driver,Best time,Cones\nAS,Ann Lee,50.123,1\nAS,Bo Diaz,51.5,0';
  expect(await questionsOf(file)).toMatchObject([{ id: 'column-4', guess: 'cones' }]);
});

const asked = async file => (await questionsOf(file)).map(({ id }) => id);

it.each([
  ['*', '**', 'mark-*'],
  ['+', '++', 'mark-+'],
  [' x1', ' x2', 'mark-xn'],
])('takes %j for a cone where the totals prove it, and otherwise asks', async (one, two, id) => {
  const runs = best => [`${best - 2}${one}`, `${best - 3}${two}`, best + 1];
  const cones = [50.25, '1:48.25+1', '1:47.25+2', '1:51.25+0'];
  expect(await winner(sheet('R1,R2,R3,Best', best => [...runs(best), best]))).toEqual(cones);
  const bare = sheet('R1,R2,R3', runs);
  expect(await asked(bare)).toEqual([id]);
  expect(await winner(bare, { [id]: 'cone' })).toEqual(cones);
  expect(await winner(bare, { [id]: 'cone-included' })).toContain('1:43.25+2');
});

it.each(['%*', '*%', '(%)'])("takes %s on everyone's best run for no penalty", async form => {
  const file = sheet('R1,R2', best => [`${best + 1}`, form.replace('%', best)]);
  expect(await winner(file)).toEqual([50.25, '1:51.25+0', '1:50.25+0']);
});

it('lets the totals say whether even penalties are seconds, and otherwise asks', async () => {
  const totalled = ms => sheet('Run 1,Best', best => [`${best}+2`, best + ms]);
  expect(await winner(totalled(2))).toEqual([52.25, '1:50.25+1']);
  expect(await winner(totalled(4))).toEqual([54.25, '1:50.25+2']);
  const bare = sheet('Run 1', best => [`${best}+2`]);
  expect(await asked(bare)).toEqual(['even-penalties']);
  expect(await winner(bare, { 'even-penalties': 'cones' })).toEqual([54.25, '1:50.25+2']);
});

const days = (best, more) => [best + 1, best, best + more + 1, best + more];
const day = (from, more) => sheet('R1,R2', best => days(best, more).slice(from, from + 2));

it.each([
  ['a leap in the times', sheet('R1,R2,R3,R4', best => days(best, 9)), 9],
  ['a title over each', `,,Saturday,,Sunday\n${sheet('R1,R2,R3,R4', best => days(best, 0))}`, 0],
  ['a second row', sheet('R1,R2', best => [best + 1, `${best}\n`, '', best + 1, best]), 0],
  ['a second table', `${day(0, 0.5)}\nSunday\n${day(2, 0.5)}`, 0.5],
])('asks whether two courses are added, on %s', async (_, file, more) => {
  expect(await asked(file)).toEqual(['courses']);
  expect((await winner(file, { courses: 'added' }))[0]).toBe(100.5 + more);
  expect((await winner(file, { courses: 'one' }))[0]).toBe(50.25);
});

it.each([
  '<td style="text-decoration: line-through">45.100<td>50.100<b>1</b>',
  '<td class="x out">45.100<td>50.100<br>+1',
  '<td>45.100<br>DNF<td><i style="display:none">52100</i>50.100<img src="cone.png">',
])('reads a void run and a cone in %s', async runs => {
  const page = `<style>td.out { text-decoration: line-through }</style><table>
    <tr><th>Class<th>Driver<th>Run 1<th>Run 2<th>Best<tr><td>AS<td>Ann Lee${runs}<td>52.100</table>`;
  expect(await winner(page)).toEqual([52.1, '1:void', '1:50.1+1']);
});

it.each([
  ['a row of cones', sheet('R1,R2', best => [best - 5, `${best - 2}\n`, '', 'DNF', 1])],
  ['a time that stands for a DNF', sheet('R1,R2,Best', best => [99.999, `${best - 2}+1`, best])],
  ...['DNF', 'Status'].map(label => [
    `a log of runs, with a ${label} column`,
    `${sheet(`Run,Time,Cones,${label}`, best => [1, best - 5, 0, 'DNF'])}\n${sheet(`Run,Time,Cones,${label}`, best => [2, best - 2, 1])}`,
  ]),
])('reads a void run and a cone from %s', async (_, file) => {
  expect(await winner(file)).toEqual([50.25, '1:void', '1:48.25+1']);
});

it.each([
  ['column-4', sheet('R1,Cones', best => [best, 2])],
  ['column-4', sheet('R1,Valid,R2', best => [best, 'N', best + 1])],
  ['column-3', sheet('Runs', best => [`1: ${best}`])],
  ['column-3', sheet(',Best', best => ['', best]).replaceAll(/ (\w+),/g, ',$1')],
  ['courses', sheet('Session 1,Session 2', best => [best, best + 0.5])],
  ['odd-name', sheet('Best', best => [best]).replace(/(Lee|Diaz|Ames),/g, '$1 AS,')],
  ['odd-name', sheet('Best', best => [best]).replaceAll(/ \w+,/g, ',')],
  ['mark--n', sheet('R1,Cones,R2,Cones', best => [best - 5, -1, best, 1])],
  ['column-4', sheet('Best lap,Total time', best => [best, best * 4 + 0.5])],
])('asks about %s where the usual meaning does not fit', async (id, file) => {
  expect(await asked(file)).toEqual([id]);
});

it('refuses a sheet whose runs are not in seconds', async () => {
  const file = sheet('Run 1', best => [best * 1000]);
  await expect(inspect(file)).rejects.toThrow('6 of 6 runs are not possible');
});

it('takes no note, footer or car for a class or a driver', async () => {
  const lines = [
    'Pos,Driver,Best',
    '---,---,---',
    'AS 0.823',
    '1,Ann Lee - 2004 Honda S2000,50.1',
    'Page 2',
    '2,Bo Diaz (Mazda Miata),51.1',
    ',Class average,50.6',
    'BS B Street',
    '1,Cy Young Audi TT,52.1',
    'trophy line',
    '2,Di Ames,53.1',
    ',"Lake City, OH"',
    'FTD,Ann Lee,50.1',
  ];
  const { results } = await inspect(lines.join('\n'));
  expect(results.map(({ classCode, name, car }) => [classCode, name, car].join())).toEqual([
    'AS,Ann Lee,2004 Honda S2000',
    'AS,Bo Diaz,Mazda Miata',
    'BS,Cy Young,Audi TT',
    'BS,Di Ames,',
  ]);
});

it('asks which sheets of a workbook are the event, unless one alone has times', async () => {
  const tab = (name, time) => [
    ['Driver', 'Run 1'],
    [name, time],
  ];
  const file = workbook({
    Entries: [['Class', 'Driver']],
    AS: tab('Ann Lee', 50.1),
    BS: tab('Bo Diaz', 51.1),
  });
  expect(await asked(file)).toEqual(['sheet']);
  expect(await standings(file, { sheet: 'all' })).toMatchObject([
    ['AS', 1, 'Ann Lee', 50.1, expect.any(Number)],
    ['BS', 1, 'Bo Diaz', 51.1, expect.any(Number)],
  ]);
});

it('refuses classes that are printed beside the middle of their rows', async () => {
  const file = sheet('Best', best => [best]).replace(/AS(?!,Cy)/g, '');
  await expect(inspect(file)).rejects.toThrow('Line 2: the row has no class');
});

it.each([
  ['A/S,Ann Lee,50.1 (+1)', 'Best', 50.1],
  ['A.S.,Ann Lee,40.1', 'Best PAX', null],
  ['7/AS,Ann Lee,40.1,2,50.1,0', 'R1,Off,R2,Off', 50.1],
])('reads the winner of AS in %s', async (row, labels, time) => {
  const [first] = await standings(`Class,Driver,${labels}\n${row}`);
  expect(first!.slice(0, 4)).toEqual(['AS', 1, 'Ann Lee', time]);
});

it('asks whether a best time ignores cones where runs with cones are no slower', async () => {
  const file = sheet('Run 1,Run 2,Best raw', best => [`${best - 1}+1`, best, best - 1]);
  expect(await questionsOf(file)).toMatchObject([{ id: 'cones-in-brackets', guess: 'added' }]);
  expect(await winner(file, { 'cones-in-brackets': 'added' })).toEqual(CONED);
  expect((await winner(file, { 'cones-in-brackets': 'included' }))[0]).toBe(49.25);
});

it.each([
  ['47.75 DNF 50.25 51.25', [50.25, '1:void', '1:50.25+0', '1:51.25+0']],
  ['47.75 DNF 50.25', [47.75, '1:47.75+0', '1:void', '1:50.25+0']],
])("lets the others' count of runs say what the DNF is in %s", async (runs, read) => {
  const file = sheet('Runs', best => [best < 51 ? runs : `${best} ${best + 1} ${best + 2}`]);
  expect(await winner(file)).toEqual(read);
});

it('takes a bare T after names for a trophy, unless other names have initials', async () => {
  const file = sheet('Best', best => [best]).replace(/Lee|Diaz/g, '$& T');
  expect((await inspect(file)).results.slice(1, 3)).toMatchObject([
    { name: 'Bo Diaz', trophy: true },
    { name: 'Cy Young', trophy: false },
  ]);
  expect((await inspect(file.replace('Young', 'Y'))).results[1]!.name).toBe('Bo Diaz T');
});
