import { expect, test } from 'vitest';
import { foldedWords } from './fold';

test.each([
  ["Jérôme O'Dell-Roy", 'jerome odell roy'],
  ['Kit DELL 3rd', 'kit dell 3rd'],
  ['Kit  Dell\n', 'kit dell'],
  ['KIT O’DELL', 'kit odell'],
  ['Kit O´Dell', 'kit odell'],
  ['Je\u0301ro\u0302me', 'jerome'],
  ['Søren Łukasz STRAUẞ', 'soren lukasz strauss'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['  Lee,\u00a0Jr.,  Pat ', 'lee jr pat'],
  ['Ｍｉａｔａ MX-5', 'miata mx 5'],
  ['山田 太郎', '山田 太郎'],
])('%s is "%s"', (text, words) => {
  expect(foldedWords(text)).toEqual(words.split(' '));
});

test('punctuation alone has no words', () => {
  expect(foldedWords(" -- '. ")).toEqual([]);
});
