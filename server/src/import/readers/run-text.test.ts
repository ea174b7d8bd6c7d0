import { expect, it } from 'vitest';
import { readRun } from './run-text';

it.each([
  ['50.188', 50_188, 0, 'timed'],
  ['52.500+', 52_500, 0, 'timed'],
  ['50.188+1', 50_188, 1, 'timed'],
  ['50,188 (2)', 50_188, 2, 'timed'],
  ['[73.829+1]', 73_829, 1, 'timed'],
  ['50.18²', 50_180, 2, 'timed'],
  ['50.188+1=52.188', 50_188, 1, 'timed'],
  ['54.188 (50.188)', 50_188, 2, 'timed'],
  ['DNF 50.188', 50_188, 0, 'dnf'],
  ['0:01:02.345', 62_345, 0, 'timed'],
  ['50.1 s', 50_100, 0, 'timed'],
  ['50.1 2 cones', 50_100, 2, 'timed'],
  ['50.188+off', 50_188, 0, 'dnf'],
  ['50.188+0/1', 50_188, 0, 'dnf'],
  ['999.999+DNF', null, 0, 'dnf'],
  ['57.190 +1 RRN', 57_190, 1, 'rerun'],
  ['RERUN 1', null, 1, 'rerun'],
  ['No Time', null, 0, 'dns'],
])('reads the run %j', (text, rawMs, cones, status) => {
  expect(readRun(text, 1)).toEqual({ course: 1, rawMs, cones, status });
});

it.each(['', '-', '+', '0.000', '999.999', '#N/A'])('finds no run in %j', text => {
  expect(readRun(text, 1)).toBeNull();
});

it.each([
  ['50.188+F', 50_188, 'F'],
  ['DNW', null, 'DNW'],
  ['5O.188', null, '5O.188'],
  ['50.1B8', null, '50.1B8'],
])('keeps what it does not know in %j', (text, rawMs, oddMark) => {
  expect(readRun(text, 1)).toMatchObject({ rawMs, oddMark });
});
