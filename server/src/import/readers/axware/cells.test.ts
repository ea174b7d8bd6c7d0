import { describe, expect, it } from 'vitest';
import { readRunCell, readTotalCell } from './cells';

describe('a run cell', () => {
  it.each([
    ['50.188', 50188, 0, 'timed'],
    ['50.188+1', 50188, 1, 'timed'],
    ['50,188 +2', 50188, 2, 'timed'],
    ['52.500+', 52500, 0, 'timed'],
    ['52.500+1/0', 52500, 1, 'timed'],
    ['1:02.345', 62345, 0, 'timed'],
    ['48.000+DNF', 48000, 0, 'dnf'],
    ['48.000+off', 48000, 0, 'dnf'],
    ['48.000+2+dnf', 48000, 2, 'dnf'],
    ['48.000+DSQ', 48000, 0, 'dsq'],
    ['48.000+RR', 48000, 0, 'rerun'],
    ['+DNS', null, 0, 'dns'],
    ['999.999+off', null, 0, 'dnf'],
    ['0.000+dnf', null, 0, 'dnf'],
  ])('reads %s', (text, rawMs, cones, status) => {
    expect(readRunCell(text)).toEqual({ run: { rawMs, cones, status } });
  });

  it.each(['', '-', '999.999', '0.000'])('finds no run in "%s"', text => {
    expect(readRunCell(text)).toEqual({ run: null });
  });

  it.each([
    ['50.000+0/1', 'dnf', /missed a gate/],
    ['50.000+xyz', 'timed', /stray text/],
    ['see timing', undefined, /not a run/],
  ])('has doubts about %s', (text, status, doubt) => {
    const cell = readRunCell(text);
    expect(cell.run?.status).toBe(status);
    expect(cell.doubt).toMatch(doubt);
  });
});

describe('a total cell', () => {
  it.each([
    ['101.500', 101500, null, null],
    ['50.000 0.727', 50000, null, null],
    ['50.000 40.500', 50000, 40500, null],
    ['40.500 (50.000)', 50000, 40500, null],
    ['dns 49.944', null, null, 'dns'],
    ['DSQ', null, null, 'dsq'],
    ['999.999', null, null, null],
  ])('reads %s', (text, totalMs, paxMs, mark) => {
    expect(readTotalCell(text)).toEqual({ totalMs, paxMs, mark });
  });
});
