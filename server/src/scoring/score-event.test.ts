import type { Run } from '@autocross/rules/run';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ParsedClass, ParsedEntry } from '../sport/parsed-event';
import { readRun } from '../import/readers/run-text';
import { scoreEvent } from './score-event';

const INDEXES: Record<string, number> = { AS: 0.85, SS: 0.9, ES: 0.805 };
const indexOf = (code: string) => INDEXES[code] ?? null;

/** Courses are parted by a slash: "50 51(1) / DNF". */
function entry(name: string, runs: string, printed: Partial<ParsedEntry> = {}): ParsedEntry {
  return {
    ...{ name, town: null, memberNumber: null, region: null, car: '', number: '', carClass: null },
    ...{ position: null, trophy: null, status: null, timeMs: null, paxMs: null, index: null },
    runs: runs
      .split('/')
      .flatMap((course, at) => course.split(' ').flatMap(run => readRun(run, at + 1) ?? [])),
    ...printed,
  };
}

function aClass(code: string, entries: ParsedEntry[], kind = {}): ParsedClass {
  return { code, name: null, counted: true, indexed: false, entries, ...kind };
}

const score = (...classes: ParsedClass[]) =>
  scoreEvent(classes, indexOf).classes.flatMap(({ results }) =>
    results.map(({ printed, ...result }) => ({ name: printed.name, ...result })),
  );

describe('times', () => {
  it('takes the best run with its cones, and rounds the PAX time half up', () => {
    expect(score(aClass('ES', [entry('A', '49(1) 50.5 48DNF 47RRN')]))).toMatchObject([
      { timeMs: 50_500, paxMs: 40_653, status: 'finished' },
    ]);
  });

  it('takes an indexed total for the time only where the index is 1', () => {
    const entries = [1, 0.85].map(index => entry('A', '', { paxMs: 60_000, index }));
    const results = score(aClass('N', entries, { indexed: true }));
    expect(results.map(({ timeMs }) => timeMs)).toEqual([60_000, null]);
  });

  it('gives no total without a time on every course', () => {
    expect(score(aClass('AS', [entry('B', '49 / DNF'), entry('A', '50 / 51')]))).toMatchObject([
      { name: 'A', position: 1, timeMs: 101_000 },
      { name: 'B', position: null, timeMs: null, paxMs: null, status: 'dnf', trophy: false },
    ]);
  });

  it('does not let a class of one skip a course', () => {
    const others = aClass('AS', [entry('A', '50 / 51'), entry('B', '52 / 53')]);
    expect(score(aClass('SS', [entry('C', '49')]), others)[0]).toMatchObject({ status: 'dnf' });
  });

  it('tells one who never started from one who never finished', () => {
    const results = score(aClass('AS', [entry('A', 'DNS'), entry('B', ''), entry('C', 'DNF DNF')]));
    expect(results.map(({ name, status }) => name + status)).toEqual(['Cdnf', 'Adns', 'Bdns']);
  });

  it('keeps a printed total that the runs do not give', () => {
    const scored = scoreEvent([aClass('AS', [entry('A', '50', { timeMs: 49_000 })])], indexOf);
    expect(scored.classes[0]?.results[0]?.timeMs).toBe(49_000);
  });
});

describe('indexes', () => {
  it("decides a group on each car's index", () => {
    const entries = [entry('B', '46', { carClass: 'SS' }), entry('A', '48', { carClass: 'AS' })];
    expect(score(aClass('P', entries, { indexed: true }))).toMatchObject([
      { name: 'A', position: 1, timeMs: 48_000, paxMs: 40_800 },
      { name: 'B', position: 2, timeMs: 46_000, paxMs: 41_400 },
    ]);
  });

  it('never applies an index twice, even to a group coded like a class', () => {
    const entries = [entry('A', '48', { paxMs: 40_799, carClass: 'AS' }), entry('B', '47')];
    expect(score(aClass('SS', entries, { indexed: true }))).toMatchObject([
      { timeMs: 48_000, paxMs: 40_799, position: 1 },
      { timeMs: 47_000, paxMs: null, position: null },
    ]);
  });

  it('gives a class with no index a place and no PAX time', () => {
    expect(score(aClass('VIN', [entry('A', '50')]))).toMatchObject([
      { position: 1, paxMs: null, overallPosition: null },
    ]);
  });

  it("prefers the index that the file used to the table's, for its ladies' class too", () => {
    const open = aClass('AS', [entry('A', '', { timeMs: 50_000, paxMs: 41_000 })]);
    expect(score(open, aClass('ASL', [entry('B', '100')]))[1]?.paxMs).toBe(82_000);
  });
});

describe('places and trophies', () => {
  const field = (...runs: string[]) => runs.map((run, at) => entry(`D${at}`, run));

  it('shares a place on equal times, and gives a third of the starters a trophy', () => {
    const results = score(aClass('AS', field('52', '50', '50', 'DNF', 'DNS', 'DNS', 'DNS')));
    expect(results.slice(0, 3)).toMatchObject([
      { position: 1, trophy: true, overallPosition: 1 },
      { position: 1, trophy: true, overallPosition: 1 },
      { position: 3, trophy: false, overallPosition: 3 },
    ]);
  });

  it("lets the file's places and marks stand", () => {
    const entries = [
      entry('A', '50', { position: 2, trophy: true }),
      entry('B', '51', { position: 1, trophy: false }),
    ];
    expect(score(aClass('AS', entries))).toMatchObject([
      { name: 'B', trophy: false },
      { name: 'A', trophy: true },
    ]);
  });

  it('gives a disqualified entrant no place, time or trophy', () => {
    const entries = [entry('A', '50', { position: 1, trophy: true, status: 'dsq' })];
    expect(score(aClass('AS', entries))).toMatchObject([
      { position: null, trophy: false, timeMs: null, overallPosition: null },
    ]);
  });

  it('places nobody in a time-only class', () => {
    const entries = [entry('A', '50', { carClass: 'AS' })];
    expect(score(aClass('TO', entries, { counted: false }))).toMatchObject([
      { timeMs: 50_000, position: null, trophy: false, overallPosition: null },
    ]);
  });

  it('does not let a misprinted total win overall', () => {
    const entries = [...field(...'50 51 52 53 54 55 56 57 58'.split(' ')), entry('Slip', '11')];
    const results = score(aClass('AS', entries));
    expect(results.find(({ name }) => name === 'Slip')?.overallPosition).toBeNull();
    expect(results.find(({ name }) => name === 'D0')?.overallPosition).toBe(1);
  });

  const leftOut = (...classes: ParsedClass[]) =>
    score(...classes).flatMap(({ name, overallPosition }) => (overallPosition ? [] : name));
  const twoDays = field(...'100 101 102 103 104 105 106 107 108 109'.split(' '));

  it('leaves out a whole class that ran one course of two, even its slowest', () => {
    const oneDay = [entry('A', '50'), entry('B', '58'), entry('C', '72')];
    expect(leftOut(aClass('AS', twoDays), aClass('SS', oneDay))).toEqual(['A', 'B', 'C']);
  });

  it('leaves out a total far quicker than the place printed beside it', () => {
    const placed = ['100', '101', '90', '103'].map((time, at) =>
      entry(`P${at + 1}`, time, { position: at + 1 }),
    );
    expect(leftOut(aClass('AS', placed))).toEqual(['P3']);
  });

  it('keeps a winner who is far ahead of a field of novices', () => {
    expect(leftOut(aClass('AS', [...twoDays, entry('Ace', '84')]))).toEqual([]);
  });
});

it('scores its own order the same way again', () => {
  const run = fc.record<Run>({
    course: fc.constantFrom(1, 2),
    rawMs: fc.constantFrom(50_000, 52_000, 54_000),
    cones: fc.nat(1),
    status: fc.constantFrom('timed', 'timed', 'dnf', 'dns'),
  });
  const printed = fc.record({
    runs: fc.array(run, { maxLength: 3 }),
    position: fc.option(fc.integer({ min: 1, max: 4 })),
    timeMs: fc.constantFrom(null, 50_000),
    paxMs: fc.constantFrom(null, 41_000, 42_000),
    carClass: fc.constantFrom(null, 'SS', 'VIN'),
    status: fc.constantFrom(null, null, 'dsq' as const),
  });
  const property = fc.property(fc.array(printed), fc.boolean(), (rows, indexed) => {
    const entries = rows.map((row, at) => entry(`D${at}`, '', row));
    const first = scoreEvent([aClass('AS', entries, { indexed })], indexOf);
    const kept = first.classes[0]!.results.map(result => result.printed);
    expect(scoreEvent([aClass('AS', kept, { indexed })], indexOf)).toEqual(first);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
