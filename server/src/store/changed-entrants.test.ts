import { expect, test } from 'vitest';
import { carriedOver, changedEntrants } from './changed-entrants';
import { emptyLineup } from './lineup';
import type { LoadedEvent } from './loaded-event';

const details = {
  name: 'Points 1',
  date: '2026-05-03',
  endDate: '2026-05-03',
  locationName: '',
  region: 'Lakeside',
  level: 'regional',
  rated: true,
  status: 'live',
} as LoadedEvent;

/** Each class is a list of entries, and each of those a signature and a car. */
function lineupOf(...classes: [number, number][][]) {
  const entries = classes.flat();
  const lineup = emptyLineup(classes.length, entries.length);
  lineup.classCode.set(classes.map((_, at) => 50 + at));
  lineup.classEnd.set(classes.map((_, at) => classes.slice(0, at + 1).flat().length));
  lineup.signature.set(entries.map(([signature]) => signature));
  lineup.car.set(entries.map(([, car]) => car));
  return lineup;
}

const [ann, bo, cy, di] = [1, 2, 3, 4].map((id): [number, number] => [id, 20]);

function changed(lineup, told = {}, was = lineupOf([ann, bo], [cy]), drivers = [11, 12, 13]) {
  const previous = { ...details, lineup: was, driverIds: Int32Array.from(drivers) };
  const next = { lineup, driverIds: carriedOver(lineup, previous) };
  return [...new Set(changedEntrants({ ...details, ...told }, next, previous))].sort();
}

test('new times and places leave everyone who they were', () => {
  expect(changed(lineupOf([bo, ann], [cy]))).toEqual([]);
});

test.each([
  ['arrives', lineupOf([ann, bo], [cy, di]), [4]],
  ['leaves', lineupOf([ann], [cy]), [2]],
  ['changes class', lineupOf([ann], [bo, cy]), [2]],
  ['changes car', lineupOf([ann, [2, 21]], [cy]), [2]],
  ['enters twice', lineupOf([ann, bo], [cy, ann]), [1]],
])('an entrant who %s is identified afresh', (_, lineup, signatures) => {
  expect(changed(lineup)).toEqual(signatures);
});

test('so are namesakes whom the file does not tell apart', () => {
  const lineup = lineupOf([ann, ann], [cy]);
  expect(changed(lineup, {}, lineup, [11, 14, 13])).toEqual([1]);
});

test('so is everyone when the event is final, or moves to another club or day', () => {
  for (const told of [{ status: 'final' }, { region: 'Hilltop' }, { date: '2026-05-02' }])
    expect(changed(lineupOf([ann, bo], [cy]), told)).toEqual([1, 2, 3]);
});
