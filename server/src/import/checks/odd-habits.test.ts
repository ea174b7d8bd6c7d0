import { expect, it } from 'vitest';
import { axwarePage } from '../../../test/axware-page';
import { inspect, questionsOf, standings } from '../../../test/inspect';

const NAMES = ['Ann Lee', 'Bo Diaz', 'Cy Young', 'Di Ames', 'Ed Ross', 'Flo Kent'];
const RUNS = 'Class,Driver,Run 1,Run 2,Best';
const rows = (row: (name: string, at: number) => string) => NAMES.map(row).join('\n');
const clean = (name, at) => `AS,${name},5${at}.125,5${at}.5,5${at}.125`;

/** Only the winner's best run has a cone. */
const page = (run: string) =>
  axwarePage(
    `^Pos.|Class|#|Driver|Run 1|Run 2|Total
    ${rows((name, at) => `${at + 1}|AS|${at + 1}|${name}|${at ? `5${at}.125` : run}|58.000|5${at}.125`)}`,
  );

it.each([
  ['cone-cost', 'adds 1 s', `${RUNS}\n${rows(clean).replace('50.125', '49.125+1')}`],
  ['cone-cost', 'adds 1 s', page('48.125+2')],
  ['cone-cost', 'adds 0 s', page('50.125+1')],
  ['cone-cost', 'adds 0 s', page('50.125(1)')],
  [
    'minutes-without-colon',
    '1:00.062',
    `Class,Driver,Run 1,Run 2\n${rows((name, at) => `AS,${name},${at > 3 ? `10${at - 4}.062` : 59.75},5${at + 3}.5`)}`,
  ],
  [
    'numbered-classes',
    'AS-1',
    `Class,Driver,Best\n${rows((name, at) => `AS-${at + 1},${name},5${at}.125`)}`,
  ],
  ['not-entries', 'Yan Moss', `${RUNS}\n${rows(clean)}\n\nEvent chair,Zed Young\nTiming,Yan Moss`],
  ['odd-name', 'Lakeside Tire', `${RUNS}\n${rows((_, at) => clean('Lakeside Tire', at))}`],
])('asks about %s, naming %s (%#)', async (id, cause, file) => {
  expect(await questionsOf(file)).toMatchObject([{ id, message: expect.stringContaining(cause) }]);
  expect(await questionsOf(file, { [id]: 'as-printed' })).toEqual([]);
});

it.each([
  ['a two-second cone', page('48.125+1')],
  ['a driver who did not start', `${RUNS}\n${rows(clean)}\nBS,Zed Young`],
  ['one very slow run', `${RUNS}\n${rows(clean)}\nBS,Zed Young,59.5,101.5,59.5`],
])('asks nothing of %s', async (_, file) => {
  expect((await standings(file))[0]!.slice(0, 4)).toEqual(['AS', 1, 'Ann Lee', 50.125]);
});

it('only warns of minutes without a colon where the club placed its drivers on them', async () => {
  const { results, warnings } = await inspect(
    'Pos,Class,Driver,Best\n1,AS,Ann Lee,59.5\n2,AS,Bo Diaz,100.062\n3,AS,Cy Young,101.5',
  );
  expect(results[1]!.time).toBe(100.062);
  expect(warnings).toEqual([expect.stringContaining('1:00.062')]);
});
