import fc from 'fast-check';
import { expect, it } from 'vitest';
import { entryOf } from '../../test/archive';
import { numberResults, withdrawnFrom } from './number-results';

const sheetsOf = classes =>
  Object.entries(classes).map(([code, entries]) => ({
    code,
    name: null,
    counted: true,
    indexed: false,
    entries: entries.map(entryOf),
  }));

/** Each edition's entries, numbered after the editions before it. */
function numbered(...editions) {
  let before = { printed: [], shown: [], withdrawn: [] };
  return editions.map(classes => {
    const printed = numberResults(sheetsOf(classes), before);
    before = { printed, shown: printed, withdrawn: withdrawnFrom(printed, before) };
    return printed.flatMap(({ entries }) => entries);
  });
}
const lastNumbers = (...editions) =>
  numbered(...editions)
    .at(-1)
    .map(entry => entry.resultNumber);

const first = {
  AS: [
    ['Ann Lee', 50],
    ['Michael Ray', 51, { number: '2' }],
  ],
};

it.each([
  [
    'a change of places',
    {
      AS: [
        ['Michael Ray', 49],
        ['Ann Lee', 50],
      ],
    },
    [1, 0],
  ],
  [
    'times given to the wrong drivers',
    {
      AS: [
        ['Michael Ray', 50],
        ['Ann Lee', 51],
      ],
    },
    [1, 0],
  ],
  ['a change of class', { BS: [['RAY, MICHAEL', 52]], AS: [['Ann Lee', 50]] }, [1, 0]],
  [
    'a mended name',
    {
      AS: [
        ['Anne Lee', 50],
        ['Mike Ray', 48, { number: '2' }],
      ],
    },
    [0, 1],
  ],
  [
    'a stranger with the same car and time',
    {
      AS: [
        ['Cy Dunn', 50],
        ['Michael Ray', 51],
      ],
    },
    [2, 1],
  ],
  ['a second entry', { TO: [['Ann Lee', 47]], ...first }, [2, 0, 1]],
])('follows the driver through %s', (_, next, numbers) => {
  expect(lastNumbers(first, next)).toEqual(numbers);
});

it('tells namesakes apart by their towns', () => {
  const ann = (time, town) => ['Ann Lee', time, { town, number: '' }];
  const before = { AS: [ann(50, 'Avon, OH'), ann(51, 'Kent, WA')] };
  expect(lastNumbers(before, { AS: [ann(48, 'Kent, WA'), ann(49, 'Avon, OH')] })).toEqual([1, 0]);
  expect(lastNumbers(before, { AS: [ann(49, 'Troy, NY')] })).toEqual([2]);
});

it('gives each driver one number for good, whoever comes and goes', () => {
  const names = ['Ann Lee', 'Bo Ray', 'Cy Dunn', 'Di Fox', 'Ed Gale'];
  const entry = fc.tuple(fc.constantFrom(...names), fc.integer({ min: 50, max: 53 }));
  const edition = fc
    .tuple(fc.uniqueArray(entry, { selector: ([name]) => name }), fc.nat(5))
    .map(([entries, cut]) => ({ AS: entries.slice(0, cut), BS: entries.slice(cut) }));
  fc.assert(
    fc.property(fc.array(edition, { maxLength: 6 }), editions => {
      const all = numbered(...editions).flat();
      const count = of => new Set(all.map(of)).size;
      const pairs = count(({ name, resultNumber }) => `${name} ${resultNumber}`);
      expect([count(each => each.name), count(each => each.resultNumber)]).toEqual([pairs, pairs]);
    }),
    { seed: 1 },
  );
});
