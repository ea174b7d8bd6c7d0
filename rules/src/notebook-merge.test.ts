import { expect, test } from 'vitest';
import { clamped, followEvent, stampAfter, supersedes } from './notebook-merge';

const iso = ms => new Date(ms).toISOString();
const at = (ms, more = {}) => ({ id: 'a', updatedAt: iso(ms), deleted: false, ...more });

test('an edit is stamped later than what it changes, even by a slow clock', () => {
  expect(stampAfter([at(500), undefined], 900)).toBe(iso(900));
  expect(stampAfter([at(500), at(700)], 100)).toBe(iso(701));
});

test('a future stamp becomes now, and still follows the version held', () => {
  expect(clamped(at(400), at(100), 500)).toEqual(at(400));
  expect(clamped(at(9000), at(100), 500)).toEqual(at(500));
  expect(clamped(at(9000), at(500), 500)).toEqual(at(501));
});

test.each([
  ['the later', at(2), at(1, { deleted: true })],
  ['the later, in any time zone', at(1), at(0, { updatedAt: '1970-01-01T02:00:00+02:00' })],
  ['a deletion in a tie', at(1, { deleted: true, title: 'A' }), at(1, { title: 'B' })],
  ['the same one of two tied edits', at(1, { title: 'B' }), { title: 'A', ...at(1) }],
])('%s wins, whichever arrives first', (_name, winner, loser) => {
  expect(supersedes(winner, loser)).toBe(true);
  expect(supersedes(loser, winner)).toBe(false);
  expect(supersedes(winner, { ...winner })).toBe(false);
});

test('a deleted event takes its runs with it, and brings back only those', () => {
  const event = at(50, { id: 'event', deleted: true });
  const [taken, deletedBefore] = [at(50, { deleted: true }), at(20, { id: 'b', deleted: true })];
  expect(followEvent(undefined, event, [at(10), deletedBefore])).toEqual([taken]);
  expect(followEvent(event, at(60, { id: 'event' }), [taken, deletedBefore])).toEqual([at(51)]);
  expect(followEvent(event, event, [taken, deletedBefore, at(60, { id: 'c' })])).toEqual([
    at(51),
    at(51, { id: 'event' }),
  ]);
});

test('a second deletion of an event takes over the runs of the first', () => {
  const [first, second] = [50, 70].map(ms => at(ms, { id: 'event', deleted: true }));
  expect(followEvent(first, second, [at(50, { deleted: true })])).toEqual([
    at(70, { deleted: true }),
  ]);
});
