import { expect, it } from 'vitest';
import { inspect, questionsOf, standings } from '../../../../test/inspect';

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
  expect(await winner(file, { 'cones-in-brackets': 'added' })).toEqual(CONED);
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
