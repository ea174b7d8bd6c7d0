import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { BUILT_IN_SEASONS, builtInIndex, calculatorSeason } from './class-index';
import { isIndex } from './pax';

const published = new URL('../../../shared/pax-index.csv', import.meta.url);
const classIn = (season, code) => builtInIndex(season).find(row => row.classCode === code);

test('every season has each class once, named and within the limits', () => {
  expect(BUILT_IN_SEASONS).toEqual(Array.from({ length: 26 }, (_, offset) => 2002 + offset));
  for (const rows of BUILT_IN_SEASONS.map(builtInIndex)) {
    expect(new Set(rows.map(row => row.classCode)).size).toBe(rows.length);
    expect(rows.filter(row => !row.name || !isIndex(row.index))).toEqual([]);
  }
});

test('a class has the name and index of its season', () => {
  expect(classIn(2002, 'AS')).toMatchObject({ name: 'A Stock', index: 0.828 });
  expect(classIn(2027, 'AS')).toMatchObject({ name: 'A Street', index: 0.833 });
  expect(classIn(2027, 'STX')).toBeUndefined();
});

test('a season with no table has no classes, and the calculator takes the newest before it', () => {
  expect(builtInIndex(2001)).toEqual([]);
  expect(builtInIndex(2040)).toEqual([]);
  expect([2001, 2020, 2040].map(season => calculatorSeason(season))).toEqual([null, 2020, 2027]);
  expect(calculatorSeason(2030, [2031, 2027, 2029])).toBe(2029);
});

test.skipIf(!existsSync(published))('the tables are the published ones', () => {
  const expected = readFileSync(published, 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map(line => line.split(','))
    .map(([season, code, name, index]) => [season, code, name || code, Number(index)].join());
  const held = BUILT_IN_SEASONS.flatMap(builtInIndex).map(row => Object.values(row).join());
  expect(held.sort()).toEqual(expected.sort());
});
