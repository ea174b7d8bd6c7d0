import { describe, expect, it } from 'vitest';
import { inspect, questionsOf, standings } from '../../../../test/inspect';

const places = async (file: string, answers = {}) =>
  (await standings(file, answers)).map(([code, place, name]) => `${code} ${place} ${name}`);

describe('an unknown column', () => {
  const pylons = 'Class,Driver,Time,Pylons\nV,Ann Lee,50.1,2\nV,Bo Diaz,51,0';

  it('is a question with samples and a guess', async () => {
    expect(await questionsOf(pylons)).toMatchObject([
      { id: 'column-4', samples: ['2', '0'], guess: 'cones' },
    ]);
  });

  it.each([
    ['cones', 54.1],
    ['cones-included', 50.1],
    ['seconds', 52.1],
    ['seconds-included', 50.1],
    ['nothing', 50.1],
  ])('is read as %s', async (answer, time) => {
    const { results } = await inspect(pylons, { 'column-4': answer });
    expect(results.find(({ name }) => name === 'Ann Lee')?.time).toBe(time);
  });

  it("has the same header key in next month's file, and another under another header", async () => {
    const files = [pylons, pylons.replace('50.1', '48.3'), pylons.replace('Time', 'Raw')];
    const [a, b, c] = await Promise.all(files.map(async file => (await questionsOf(file))[0]!));
    expect([b!.headerKey === a!.headerKey, c!.headerKey === a!.headerKey]).toEqual([true, false]);
  });

  it.each([
    ['run', 'Class,Driver,Try 1,Try 2\nV,Ann Lee,50.123,49.123'],
    ['indexed-total', 'Class,Driver,Total,Adjusted\nV,Ann Lee,50.123,41.123'],
    ['driver', 'Class,Pilot,Total\nV,Ann Lee,50.123'],
    ['group', 'Class,Series,Driver,Total\nAS,Pro,Ann Lee,50.123\nBS,Pro,Bo Diaz,51.5'],
    ['cones', 'Class,Driver,Run 1,Run 2,Cones\nV,Ann Lee,50.123,49.123,1'],
    ['status', 'Class,Driver,Note,Total\nV,Ann Lee,DSQ,50.123'],
    ['seconds', 'Class,Driver,Time,Penalty\nV,A,50.1,2\nV,B,50.2,4\nV,C,50.3,2'],
  ])('is guessed to be: %s', async (guess, file) => {
    expect(await questionsOf(file)).toMatchObject([{ guess }]);
  });

  it('is not asked about if it is points, a gap or a payment', async () => {
    const file =
      'Class,Driver,Total,Diff,Series,Paid\nV,Ann Lee,50.1,,100,35.25\nV,Bo Diaz,62.4,12.3,80.288,35.25';
    expect(await questionsOf(file)).toEqual([]);
  });

  it('must still pass the checks with its answer', async () => {
    const file = 'Class,Driver,Run 1,Hits,Total\nV,A,50.1,1,52.1\nV,B,51.1,2,55.1\nV,C,56.1,1,58.1';
    expect(await questionsOf(file, { 'column-4': 'nothing' })).toMatchObject([
      { code: 'total-against-runs' },
    ]);
  });
});

describe('groups', () => {
  const GROUPED = ['AS 1 Ann Lee', 'BS 1 Bo Diaz', 'NOVICE 1 Cy Orr', 'NOVICE 2 Dee Nunn'];

  it.each([
    [
      'in a column',
      'Pos,Class,Category,Driver,Best,PAX time\n1,AS,open,Ann Lee,50,41\n1,BS,open,Bo Diaz,51,41.5\n' +
        '1,BS,Novice,Cy Orr,55,44\n2,AS,Novice,Dee Nunn,54,45',
    ],
    [
      'under swapped labels',
      'Pos,Category,Class,Driver,Best,PAX time\n1,AS,open,Ann Lee,50,41\n1,BS,open,Bo Diaz,51,41.5\n' +
        '1,BS,Novice,Cy Orr,55,44\n2,AS,Novice,Dee Nunn,54,45',
    ],
    [
      'as headings',
      'Pos,Class,Driver,Best,PAX time\nStreet\n1,AS,Ann Lee,50,41\n1,BS,Bo Diaz,51,41.5\n' +
        'Novice Class\n1,BS,Cy Orr,55,44\n2,AS,Dee Nunn,54,45',
    ],
    [
      'in a repeated header',
      'Open,,Driver,Best,PAX time\n1,AS,Ann Lee,50,41\n1,BS,Bo Diaz,51,41.5\n' +
        'Novice Class,,Driver,Best,PAX time\n1,BS,Cy Orr,55,44\n2,AS,Dee Nunn,54,45',
    ],
  ])('are found %s', async (_, file) => {
    expect(await places(file)).toEqual(GROUPED);
  });

  it('leave time-only runs out of every class', async () => {
    const file =
      'Pos,Class,Driver,Run 1\nOpen\n1,AS,Ann Lee,50.1\nTime only runs\n1,AS,Ann Lee,49.1';
    expect(await places(file)).toEqual(['AS 1 Ann Lee', 'TO null Ann Lee']);
  });

  it.each([
    ['Class,Name\nAS,Ann Lee\nNSTH,Bo Diaz\nNGS,Cy Orr\nPSTU,Dee Nunn\nXP,Eli Fox'],
    ['Class,PAX,Name\nAS,AS,Ann Lee\nN,STH,Bo Diaz\nN,GS,Cy Orr\nP,STU,Dee Nunn\nXP,XP,Eli Fox'],
  ])('are the same in the entry list %j', async file => {
    const { results } = await inspect(file);
    expect(results.map(row => `${row.classCode} ${row.carClass}`)).toEqual([
      ...['AS null', 'N STH', 'N GS', 'P STU', 'XP null'],
    ]);
  });

  it('are a question where joined codes have only raw times', async () => {
    const file = 'Class,Driver,Total\nAS,Ann Lee,50\nNGS,Bo Diaz,55\nNAS,Cy Orr,54';
    expect(await questionsOf(file)).toMatchObject([{ id: 'group-N' }]);
    expect(await places(file, { 'group-N': 'together' })).toContain('N 2 Cy Orr');
    expect(await places(file, { 'group-N': 'apart' })).toContain('NAS 1 Cy Orr');
  });
});

describe("AXWare's export", () => {
  const tabbed = (...rows: string[]) =>
    [
      'Class,First Name,Last Name,Raw Time,Raw Pos.,Total,From 1st,Pax Time,Best Run,Run 1,Pen 1,Run 2,Pen 2',
      ...rows,
    ]
      .join('\n')
      .replaceAll(',', '\t');

  it('makes one group of joined codes whose totals are indexed', async () => {
    const file = tabbed(
      'NOVAS,Ann,Lee,50,1,41,+1.000,41,1,48,1,,',
      'NOVHS,Bo,Diaz,51,2,40,-,40,2,49,dnf,51,',
    );
    expect((await inspect(file)).event.format).toBe('AXWare export');
    expect(await standings(file)).toEqual([
      ['NOV', 1, 'Bo Diaz', 51, 40],
      ['NOV', 2, 'Ann Lee', 50, 41],
    ]);
  });

  it("keeps a club's own classes apart, and drops a PAX time that has no index", async () => {
    const file = tabbed(
      'NAS,Ann,Lee,50,1,50,-,48,1,48,1,,',
      'NAM,Bo,Diaz,51,2,51,-,51,1,51,,,,extra',
    );
    expect(await standings(file)).toEqual([
      ['NAS', 1, 'Ann Lee', 50, null],
      ['NAM', 1, 'Bo Diaz', 51, null],
    ]);
  });
});

it('asks whether a time has its bracketed cones in it, unless the totals show', async () => {
  const file = 'Class,Driver,Run 1,Run 2,Total\nV,Ann Lee,52.1 (1),51,51';
  const firstRun = async (text: string, answer = '') =>
    (await inspect(text, { 'cones-in-brackets': answer })).results[0]?.runs[0]?.raw;
  expect(await questionsOf(file)).toMatchObject([{ id: 'cones-in-brackets' }]);
  expect([await firstRun(file, 'included'), await firstRun(file, 'added')]).toEqual([50.1, 52.1]);
  expect(await firstRun(file.replace('51,51', '53,52.1'))).toBe(50.1);
});

it('asks whether a lone name is a class or a driver', async () => {
  const file = 'Driver,Best\nA Street\nAnn Lee,50.1\nBo Diaz\nCy Orr,51.1';
  expect(await questionsOf(file)).toMatchObject([{ id: 'line-4' }]);
  expect(await places(file, { 'line-4': 'driver' })).toEqual([
    'AS 1 Ann Lee',
    'AS 2 Cy Orr',
    'AS null Bo Diaz',
  ]);
});
