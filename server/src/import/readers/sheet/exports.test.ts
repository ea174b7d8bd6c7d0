import { describe, expect, it } from 'vitest';
import { inspect, sample, standings } from '../../../../test/inspect';
import { readEvent } from '../../read-event';

const read = (text: string) => readEvent(Buffer.from(text));

describe('AXti.me', () => {
  it('reads groups, drops the index of 1 that it gives a bare class, and lists a driver once', async () => {
    expect(await standings(sample('axtime.csv'))).toEqual([
      ['P', 1, 'Ann Lee', 48, 40.8],
      ['P', 2, 'Bo Marsh', 46, 41.4],
      ['CAMC', 1, 'Zoë Park', 50.12, 41.449],
      ['CAMC', null, 'Gus Hale', null, null],
      ['N', 1, 'Dee Nunn', 55.5, null],
      ['N', null, 'Eli Fox', null, null],
    ]);
  });

  it('reads penalties', async () => {
    const { format, classes } = await read(sample('axtime.csv'));
    expect(format).toBe('AXti.me');
    expect(classes[0]?.entries[1]).toMatchObject({
      carClass: 'STS',
      memberNumber: '1001',
      trophy: null,
      runs: [
        { rawMs: 44_200, cones: 1, status: 'rerun' },
        { rawMs: 48_000, cones: 0, status: 'timed' },
        { rawMs: 47_100, cones: 0, status: 'dnf' },
      ],
    });
  });
});

describe('Pronto', () => {
  it.each(['\n', '\r\n', '\r', '\r\r\n'])(
    'reads triples of runs, with lines ending %j',
    async end => {
      const { format, classes } = await read(sample('pronto.csv').replaceAll('\n', end));
      expect(format).toBe('Pronto');
      expect(classes[0]?.entries).toMatchObject([
        {
          car: '2008 Example GT',
          memberNumber: '123456_1',
          region: 'EXR',
          paxMs: 40_653,
          runs: [{ rawMs: 48_500, cones: 1 }, { rawMs: null, status: 'dnf' }, { rawMs: 51_250 }],
        },
        { status: 'dsq', memberNumber: null, region: null },
        { status: 'dnf', paxMs: null, runs: [{ status: 'dnf' }, { status: 'rerun' }] },
      ]);
      expect(classes[1]).toMatchObject({ counted: false, entries: [{ paxMs: null, index: null }] });
    },
  );

  it('reads the same after a tool has written its whole numbers as 1.0', async () => {
    const rewritten = sample('pronto.csv').replace(/"(\d+)"/g, '"$1.0"');
    expect(await read(rewritten)).toEqual(await read(sample('pronto.csv')));
  });

  it('adds two days', async () => {
    const file =
      'Class,First Name,Last Name,Best Run,Runs Day1,Runs Day2,Runs (Time/Cones/Penalty)\n' +
      'V,Ann,Lee,112,2,1,50,0,,51,0,,60,1,';
    const { results, warnings } = await inspect(file);
    expect(results[0]?.runs.map(({ course }) => course)).toEqual([1, 1, 2]);
    expect(warnings).toEqual([]);
  });
});

describe('an entry list', () => {
  it.each([',', '\t'])('is a scheduled event without its payments (%j)', async separator => {
    const event = await read(sample('entry-list.csv').replaceAll(',', separator));
    expect(event).toMatchObject({
      status: 'scheduled',
      classes: [
        { code: 'AS', entries: [{ name: 'Ann Lee', number: '11', runs: [] }] },
        { code: 'S', indexed: true, entries: [{ name: 'Bo Marsh', carClass: 'SM' }] },
      ],
    });
    expect(JSON.stringify(event)).not.toMatch(/47\.25|PrePaid|Cheque/);
  });

  it('leaves out those who are not coming', async () => {
    const file = 'Class,Name,Status\nAS,Ann Lee,Confirmed\nAS,Bo Marsh,Cancelled';
    expect(await standings(file)).toEqual([['AS', null, 'Ann Lee', null, null]]);
  });
});
