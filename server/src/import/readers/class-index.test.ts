import { expect, it } from 'vitest';
import { sample } from '../../../test/inspect';
import { readClassIndex } from './class-index';

const read = (text: string) => readClassIndex(Buffer.from(text));

it('reads a table with seasons and names', () => {
  expect(read(sample('class-index.csv'))).toEqual([
    { season: 2026, classCode: 'AS', name: 'A Street', index: 0.83 },
    { season: 2026, classCode: 'VIN', name: 'Vintage, street tyres', index: 0.795 },
    { season: 2025, classCode: 'AS', name: 'A Street', index: 0.826 },
  ]);
});

it.each([
  'CAMC,0.825',
  'cam-c;0,825',
  'CAMC\t.825\r\n\r\n',
  '\ufeffOur index, second edition\nPAX;CLASS\n0,825;CAMC',
])('reads %j', text => {
  expect(read(text)).toEqual([{ season: null, classCode: 'CAMC', name: 'CAMC', index: 0.825 }]);
});

it.each([
  ['Class,Index\nAS,0.830\nPro,Nationals', 'Line 3: "Nationals" is not an index from 0.7 to 1.0.'],
  ['Pro,Nationals\nAS,0.830', 'Line 1: "Nationals" is not an index'],
  ['Class,Index\nAS,0.830\nBS,', 'Line 3: "BS" is not an index'],
  ['AS,0.830\nFUN,4', 'Line 2: "4" is not an index'],
  ['AS,0.830\nas,0.831', 'Line 2: class AS already has another index.'],
  ['Season,Class,Index\nlast,AS,0.830', 'Line 2: "last" is not a season'],
  ['Class,Index', 'no rows of a class and its index'],
])('refuses %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
