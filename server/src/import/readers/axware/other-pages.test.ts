import { describe, expect, it } from 'vitest';
import { axwarePage, tableRows } from '../../../../test/axware-page';
import { inspect, standings } from '../../../../test/inspect';
import { readPage } from '../page';
import { readAxwareRows } from './read-axware';
import { isAxwarePage } from './signs';

const report = (title: string, rows: string) => axwarePage(rows).replace('Final Results', title);

describe('a live page with no header', () => {
  const LIVE = 'Live Results - Generated: Tue 04-16-2024 21:19:26';
  const live = (rows: string) => report(LIVE, rows);

  it("is live days later, with the event's date, and leaves the latest runs out", async () => {
    const page = live(`^* Live - Last 10 Runs *<5>
      ^Run #|Entry|Driver|Car Model|Time
      2|as 5|Ann Ames|Coupe|50.000
      ^as - 'A Street' Total Entries: 1<9>
      1T|as|5|Ann Ames|49.000+1|50.000||50.000|-`);
    const { event, results } = await inspect(page);
    expect(event).toMatchObject({
      status: 'live',
      date: '2024-04-14',
      writtenAt: '2024-04-16T21:19:26',
    });
    expect(results).toMatchObject([
      { name: 'Ann Ames', time: 50, runs: [{ cones: 1 }, { raw: 50 }] },
    ]);
  });

  it.each([
    ['the total first', '50.000|+1.000|51.000|50.000', '52.000|+2.000|52.000|53.000'],
    [
      'a factor and PAX time',
      '51.000|50.000|50.000|*0.830|41.500',
      '52.000|53.000|52.000|*0.830|43.160',
    ],
    ['a PAX time first', '41.500|1|51.000|50.000|50.000', '43.160|2|52.000|53.000|52.000'],
    ['a gap with no sign', '51.000|50.000|50.000|2.000', '52.000|53.000|52.000|2.000'],
  ])('may have %s, and no headings', async (_, ann, bo) => {
    const { results } = await inspect(live(`1|as|5|Ann Ames|${ann}\n2|as|6|Bo Best|${bo}`));
    expect(results.map(({ time, runs }) => [time, ...runs.map(run => run.raw)])).toEqual([
      [50, 51, 50],
      [52, 52, 53],
    ]);
  });

  it('finds the total on the first day of two, though two runs are equal', async () => {
    const { results } = await inspect(live('1|as|5|Ann Ames|D1|50.000|50.000|dns\n||||D2|||'));
    expect(results[0]?.runs).toHaveLength(2);
  });

  it('is part of its event where it says that it is one heat', async () => {
    const page = report('Results - Active heat (2)', '1|as|5|Ann Ames|50.000|50.000');
    expect((await inspect(page)).event.partial).toBe(true);
  });
});

it("reads a summary, where a group's totals are indexed and a bumped car's is not", async () => {
  const page = report(
    'Summary Results',
    `^Pos.|Class|#|Rookie|Driver|Total|Diff.|From 1st
    ^AS - 'A Street' Total Entries: 3<8>
    1|AS|5||Ann Ames|50.000|-|-
    2|BS|6||Bo Best|51.000|+1.000|+1.000
    3|AS|7||Cy Cole|DNS||
    ^X - 'Pro Class' Total Entries: 2<8>
    1|XHS|8||Dee Dunn|40.000|-|-
    2|XSS|9||Eli Eng|41.000|+1.000|+1.000`,
  );
  expect(await standings(page)).toMatchObject([
    ['AS', 1, 'Ann Ames', 50, expect.any(Number)],
    ['AS', 2, 'Bo Best', 51, expect.any(Number)],
    ['AS', null, 'Cy Cole', null, null],
    ['X', 1, 'Dee Dunn', null, 40],
    ['X', 2, 'Eli Eng', null, 41],
  ]);
});

describe('a ranking in which every class numbers from 1', () => {
  const ROWS = `^Pax Pos.|Pos.|Class|#|Driver|Total|Factor|Pax Time|From 1st
    1|1|hs|5|Ann Ames|50.000|*0.786|39.300|0.000
    2|1|am|6|Bo Best|40.000|*1.000|40.000|0.700
    3|2|hs|7|Cy Cole|52.000|*0.786|40.872|1.572`;

  it('gives class results', async () => {
    expect(await standings(report('Pax Time Results', ROWS))).toEqual([
      ['HS', 1, 'Ann Ames', 50, 39.3],
      ['HS', 2, 'Cy Cole', 52, 40.872],
      ['AM', 1, 'Bo Best', 40, 40],
    ]);
  });

  it('is refused where it shows only the top of the field', async () => {
    await expect(
      inspect(report('Pax Time Results', `^Timed Entries: 30\n${ROWS}`)),
    ).rejects.toThrow('PAX ranking');
  });
});

it('reads rows of plain text', () => {
  const { classes } = readAxwareRows([
    ['Pos.', 'Class', '#', 'Driver', 'Run 1', 'Total'],
    ["as - 'A Street'"],
    ['1T', 'as', '5', 'Ann Ames', '48.000+1', '50'],
  ]);
  expect(classes).toMatchObject([{ code: 'AS', entries: [{ timeMs: 50_000, trophy: true }] }]);
});

it("does not claim a club's own table that mentions AXWare", () => {
  const rows =
    'Final Results, timed with AXWare\n^Pos.|Class|Driver|Run 1|Total\n1|AS|Ann Ames|50.000|50.000';
  expect(isAxwarePage(readPage(`<table>${tableRows(rows)}</table>`))).toBe(false);
});
