import { describe, expect, it } from 'vitest';
import { axwarePage, readAxwareHtml } from '../../../../test/axware-page';

function readClass(header: string, rows: string) {
  return readAxwareHtml(axwarePage(`^Pos.|Class|#|Driver|${header}${rows}`)).classes.at(-1)!;
}
const TWO_DAY = 'Day|Run 1|Run 2|Total';
const FOUR_RUNS = 'Run 1|Run 2|Run 3|Run 4|Total';

describe('two sessions', () => {
  it('are two courses when they are added, and one alone gives no total', () => {
    const { entries } = readClass(
      TWO_DAY,
      `
      1T|AS|1|Ann Ames|D1|50.000|49.000+1|101.000
      ||||D2|51.000||-
      2T|AS|2|Bo Birch|D1|49.000||dns
      ||||D2|||
      3|AS|3|Cy Cole|D1|||dns
      ||||D2|||`,
    );
    expect(entries[0]?.runs.map(run => run.course)).toEqual([1, 1, 2]);
    expect(entries.map(e => [e.status, e.position, e.trophy, e.timeMs])).toEqual([
      ['finished', 1, true, 101000],
      ['dnf', null, false, null],
      ['dns', null, false, null],
    ]);
  });

  it.each([
    ['the best of either counts', '50.000', '49.000', '52.000', '53.000'],
    ['only the second was run', '', '49.000', '', '52.000'],
  ])('are one course when %s', (_, a1, a2, b1, b2) => {
    const { entries } = readClass(
      TWO_DAY,
      `
      1|AS|1|Ann Ames|D1|${a1}||49.000
      ||||D2|${a2}||-
      2|AS|2|Bo Birch|D1|${b1}||52.000
      ||||D2|${b2}||3.000`,
    );
    expect(new Set(entries.flatMap(e => e.runs.map(run => run.course)))).toEqual(new Set([1]));
  });

  it('leave the result to the runs while the page has no totals', () => {
    const { entries } = readClass(
      TWO_DAY,
      `
      1|AS|1|Ann Ames|D1|50.000||dns
      ||||D2|||`,
    );
    expect(entries[0]).toMatchObject({ status: null, position: null, timeMs: null });
  });
});

describe('an indexed group', () => {
  const times = ({ indexed, entries }: ReturnType<typeof readClass>) => [
    indexed,
    ...entries.map(entry => [entry.timeMs, entry.paxMs, entry.index]),
  ];

  it('keeps the printed, truncated PAX time and takes the time from the runs', () => {
    const group = readClass(
      FOUR_RUNS,
      `
      1|nes|1|Ann Ames|48.500+1|51.000|||40.652
      2|nam|2|Bo Birch|46.000||||46.000`,
    );
    expect(times(group)).toEqual([true, [50500, 40652, 0.805], [46000, 46000, 1]]);
  });

  it('may count only the first three runs', () => {
    const group = readClass(
      FOUR_RUNS,
      `
      1|xes|1|Ann Ames|52.000|50.000|51.000|48.131|40.000
      2|xas|2|Bo Birch|52.000|53.000|51.000|49.377|41.820`,
    );
    expect(times(group)).toEqual([true, [50000, 40000, 0.8], [51000, 41820, 0.82]]);
  });

  it("may use a club's own factor", () => {
    const group = readClass(FOUR_RUNS, '\n1|tes|1|Ann Ames|50.000||||40.719');
    expect(times(group)).toEqual([true, [50000, 40719, null]]);
  });

  it('may print raw totals, and be placed by the PAX column', () => {
    const group = readClass(
      'Run 1|Total|Pax Time',
      `
      1|nes|1|Ann Ames|48.000|48.000|40.800
      2|nas|2|Bo Birch|46.000|46.000|41.400`,
    );
    expect(times(group)).toEqual([true, [48000, 40800, null], [46000, 41400, null]]);
  });

  it.each([
    ['adds every run', '1|ES|1|Ann Ames|50.000|51.000|52.000|50.000+1|205.000', 205000],
    ['has a total from a run that is not shown', '1|JA|1|Ann Ames|50.000||||47.321', 47321],
    [
      'has a car bumped into it',
      '1|CS|1|Ann Ames|50.000||||50.000\n2|ES|2|Bo Birch|51.000||||51.000',
      50000,
    ],
  ])('is not a class that %s', (_, rows, timeMs) => {
    const parsed = readClass(FOUR_RUNS, `\n${rows}`);
    expect(parsed.indexed).toBe(false);
    expect(parsed.entries[0]).toMatchObject({ timeMs, paxMs: null });
  });
});

it('gives a disqualified entrant no place or trophy', () => {
  const { entries } = readClass(
    FOUR_RUNS,
    `
    1T|ES|1|Ann Ames|50.000||||50.000
    2T|ES|2|Bo Birch|49.000||||DSQ`,
  );
  expect(entries[1]).toMatchObject({ status: 'dsq', position: null, trophy: false });
});
