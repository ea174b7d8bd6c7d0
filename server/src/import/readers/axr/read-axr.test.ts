import { describe, expect, it } from 'vitest';
import { inspect, sample, standings } from '../../../../test/inspect';
import { readEvent } from '../../read-event';

const axr = (classes: object[], event = {}, specVersion = '0.2.0') =>
  JSON.stringify({ specVersion, event: { name: 'Test', ...event }, classes });

const inClass = (name: string, ...drivers: object[]) => ({
  name,
  drivers: drivers.map((driver, at) => ({ position: at + 1, name: `D${at + 1}`, ...driver })),
});

it('reads an event', async () => {
  const { classes, ...event } = await readEvent(Buffer.from(sample('axr.json')));
  expect(event).toMatchObject({
    date: '2026-06-27',
    endDate: '2026-06-28',
    level: 'national-tour',
    region: 'Example Club',
    warnings: [],
  });
  expect(classes[0]).toMatchObject({ code: 'AS', name: 'A Street', indexed: false });
  expect(classes[0]?.entries).toMatchObject([
    { number: '05', region: 'Example Region (#41)', trophy: true, timeMs: 101_000, paxMs: 83_830 },
    { trophy: false, status: 'dnf', timeMs: null },
  ]);
  expect(classes[0]?.entries[0]?.runs.map(run => `${run.course} ${run.status}`)).toEqual([
    ...['1 timed', '1 timed', '1 rerun', '2 dnf', '2 timed'],
  ]);
});

describe('the totals decide', () => {
  it.each([
    [52, 50],
    [50, 48],
  ])('that a total of %d makes 50.000(1) a raw %d', async (totalTime, raw) => {
    const file = axr([inClass('A Street', { course1Runs: ['50.000(1)'], totalTime })], {}, '0.1.0');
    const { results, warnings } = await inspect(file);
    expect(results[0]?.runs).toEqual([{ course: 1, raw, cones: 1, dnf: false }]);
    expect(warnings).toEqual([]);
  });

  it('that the best run of two days counts', async () => {
    const both = { course1Runs: ['51.000'], course2Runs: ['50.000'], totalTime: 50 };
    const file = axr([inClass('A Street', both, { course1Runs: ['52.000'] })]);
    expect((await inspect(file)).results.map(({ time }) => time)).toEqual([50, 52]);
  });

  it("whether a bump class's totals hold the index", async () => {
    const file = axr([
      inClass('A Street', { totalTime: 100, paxTime: 83 }),
      inClass('Index Class 1', { totalTime: 85 }),
      inClass('Ladies Bump', { totalTime: 108 }),
      inClass('Masters', { course1Runs: ['100.000'], totalTime: 84 }),
    ]);
    expect((await standings(file)).slice(1)).toEqual([
      ['IC1', 1, 'D1', null, 85],
      ['LB', 1, 'D1', 108, null],
      ['MASTERS', 1, 'D1', 100, 84],
    ]);
  });

  it('that a class placed by PAX time is a group', async () => {
    const drivers = [
      { totalTime: 48, paxTime: 40.8 },
      { totalTime: 46, paxTime: 41.4 },
    ];
    const { classes } = await readEvent(Buffer.from(axr([inClass('Masters', ...drivers)])));
    expect(classes[0]?.indexed).toBe(true);
  });
});

describe('in 0.3.0', () => {
  it('a null position is unplaced, and DQ is disqualified', async () => {
    const drivers = [
      { totalTime: 51 },
      { position: null, totalTime: 50 },
      {
        position: null,
        totalTime: 'DQ',
        bestTime: 'DQ',
        course1Runs: ['49.000'],
        sourcePrintedTotal: 49,
      },
    ];
    const { results } = await inspect(axr([inClass('A Street', ...drivers)], {}, '0.3.0'));
    expect(results).toMatchObject([
      { position: 1 },
      { position: null, time: 50, trophy: false },
      { position: null, time: null, status: 'dsq' },
    ]);
  });

  it.each([
    [{ isPaxed: true }, [60, 48]],
    [{ paxClasses: ['Pro'] }, [60, 48]],
    [{ isPaxed: false, paxClasses: [] }, [48, null]],
  ])('%j says whether a total is indexed', async (event, times) => {
    const file = axr(
      [inClass('Pro', { totalTime: 48, bestTime: 60, paxNote: 'Provisional' })],
      event,
      '0.3.0',
    );
    expect((await standings(file))[0]?.slice(3)).toEqual(times);
  });

  it('a test and tune counts for nothing, and a ProSolo has its level', async () => {
    const read = type =>
      readEvent(Buffer.from(axr([inClass('A Street', { totalTime: 50 })], { type }, '0.3.0')));
    expect((await read('TestAndTune')).classes[0]?.counted).toBe(false);
    expect((await read('ProSoloFinale')).level).toBe('prosolo');
  });
});

it.each([
  ['a stock ladies', 'ASL'],
  ['Formula-125', 'F125'],
  ['Street Touring Sport 2', 'STS2'],
  ['Open Street Prepared', 'OSP'],
  ['Spec Miata', 'SPEC MIATA'],
])('codes the class "%s" as %s', async (name, code) => {
  expect((await standings(axr([inClass(name, { totalTime: 50 })])))[0]?.[0]).toBe(code);
});

it('keeps two classes with one code apart', async () => {
  const twin = { ...inClass('Vintage', { totalTime: 50 }), shortName: 'V' };
  expect((await standings(axr([twin, twin]))).map(([code]) => code)).toEqual(['V', 'V-2']);
});

it('takes a placeholder as no time, and asks about a run that is not one', async () => {
  const withRun = run => axr([inClass('A Street', { course1Runs: [run], totalTime: 999.999 })]);
  expect((await inspect(withRun('999.999'))).results).toMatchObject([{ time: null, runs: [] }]);
  await expect(inspect(withRun('wet'))).rejects.toThrow('"wet" is not a time');
});

it.each([
  [axr([], {}, '0.4.0'), 'At specVersion: only AXR 0.1.0 to 0.3.0 can be read.'],
  [axr([inClass('A Street', { paxTime: 'soon' })]), 'At classes[0].drivers[0].paxTime'],
  [axr([], { startDate: '2026-02-30' }), 'At event.startDate'],
  [axr([], { startDate: '2026-05-02', endDate: '2026-05-01' }), 'before it starts'],
  [axr([], { paxClasses: ['PRO'] }, '0.3.0'), 'At event.paxClasses: "PRO" must name'],
  [axr([]), 'no entries'],
  ['{"name": "a package"}', 'not in the AXR format'],
  [sample('axr.json').slice(0, 200), 'not valid JSON'],
])('refuses a bad file with the place and the cause (%#)', async (file, message) => {
  await expect(inspect(file)).rejects.toThrow(message);
});
