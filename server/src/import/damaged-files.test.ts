import { builtInIndex } from '@autocross/rules/class-index';
import { paxMs } from '@autocross/rules/pax';
import { formatTime } from '@autocross/rules/time';
import { randomInt, randomLcg } from 'd3-random';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inspect } from '../../test/inspect';
import { FileRefusal } from '../sport/refusal';

// A file damaged as clubs damage theirs gives the same results or a question, and never others.

interface Column {
  label: string;
  cells: string[];
}

const INDEXES = new Map(builtInIndex(2026).map(({ classCode, index }) => [classCode, index]));
const FIRST = 'Ann Bo Cy Dee Eli Flo Gus Hal'.split(' ');
const LAST = 'Lee Diaz Orr Nunn'.split(' ');
const CARS = ['2019 Mazda MX-5', 'Honda Civic', '08 Corvette', 'Subaru BRZ'];
const CLASSES = 'AS AS AS AS ES ES ES GS GS GS HS HS N-AS N-ES N-GS N-HS N-ES'.split(' ');
const SCORED = /^(Run \d|Cones \d|Total|PAX time)$/;

/** A fictional event, with or without the columns that a sheet can do without. */
function goodSheet(seed: number, [places, totals, pax, conesApart]: boolean[]): Column[] {
  const roll = randomInt.source(randomLcg(seed));
  const entries = CLASSES.map((code, at) => {
    const runs = [1, 2, 3].map(() => ({
      ms: roll(45_000, 55_000)(),
      cones: [0, 0, 0, 1, 1, 2][roll(6)()]!,
    }));
    const ms = Math.min(...runs.map(run => run.ms + run.cones * 2000));
    const indexed = paxMs(ms, INDEXES.get(code.slice(-2))!);
    const [group, score] = code.includes('-') ? ['N', indexed] : [code, ms];
    return { code, at, runs, ms, indexed, group, score };
  }).sort((a, b) => a.group.localeCompare(b.group) || a.score - b.score);
  const column = (label: string, cell: (entry: (typeof entries)[number]) => unknown) => ({
    label,
    cells: entries.map(entry => String(cell(entry))),
  });
  return [
    places &&
      column(
        'Pos',
        own =>
          entries.filter(other => other.group === own.group && other.score < own.score).length + 1,
      ),
    column('Class', ({ code }) => code),
    column('Number', ({ at }) => 7 + at * 11),
    column('Driver', ({ at }) => `${FIRST[at % 8]} ${LAST[at >> 3]}`),
    column('Car', ({ at }) => CARS[at % 4]),
    ...[0, 1, 2].flatMap(at => [
      column(`Run ${at + 1}`, ({ runs }) => {
        const { ms, cones } = runs[at]!;
        return formatTime(ms) + (cones && !conesApart ? `+${cones}` : '');
      }),
      conesApart && column(`Cones ${at + 1}`, ({ runs }) => runs[at]!.cones || ''),
    ]),
    totals && column('Total', ({ ms }) => formatTime(ms)),
    pax && column('PAX time', ({ indexed }) => formatTime(indexed)),
  ].filter(made => !!made);
}

const named = (columns: Column[], label: string) => columns.find(column => column.label === label);

/** Each changes the columns in place. `a` and `b` choose which. */
const DAMAGES: Record<string, (columns: Column[], a: number, b: number) => void> = {
  relabelled(columns, a, b) {
    columns[a % columns.length]!.label = ['', 'Pylons', 'Attempt', 'Xyz', 'Col 4'][b % 5]!;
  },
  moved(columns, a, b) {
    const [moved] = columns.splice(a % columns.length, 1);
    columns.splice(b % columns.length, 0, moved!);
  },
  swappedLabels(columns, a, b) {
    const [one, other] = [a, b].map(at => columns[at % columns.length]!) as [Column, Column];
    // With no total to hold them to, one run's cones or time is as good as another's.
    if (one.label.slice(0, 3) === other.label.slice(0, 3)) return;
    [one.label, other.label] = [other.label, one.label];
  },
  shiftedLabels(columns, a) {
    const labels = columns.map(({ label }) => label).toSpliced(a % columns.length, 1);
    columns.forEach((column, at) => (column.label = labels[at] ?? ''));
  },
  added(columns, a, b) {
    const [label, cell] = [
      ['Club points', (at: number) => String(20 - at)],
      ['Sponsor', () => 'Acme Tire'],
      ['Behind', (at: number) => formatTime(at * 913)],
      ['Shirt', (at: number) => 'SML'[at % 3]!],
      ['Practice', (at: number) => formatTime(47_001 + at * 313)],
    ][b % 5] as [string, (at: number) => string];
    columns.splice(a % columns.length, 0, { label, cells: CLASSES.map((_, at) => cell(at)) });
  },
  joinedGroups(columns) {
    const classes = named(columns, 'Class')!;
    classes.cells = classes.cells.map(code => code.replace('-', ''));
  },
  groupColumn(columns, a, b) {
    const classes = named(columns, 'Class')!;
    const cells = classes.cells.map(code => (code.includes('-') ? 'N' : b % 2 ? 'Open' : ''));
    classes.cells = classes.cells.map(code => code.slice(-2));
    columns.splice(a % columns.length, 0, {
      label: ['Group', 'Category', 'Series'][b % 3]!,
      cells,
    });
  },
  indexedTotals(columns, _, b) {
    const [total, classes] = [named(columns, 'Total'), named(columns, 'Class')!];
    total?.cells.forEach((text, at) => {
      const code = classes.cells[at]!;
      if (b % 2 && !code.includes('-')) return;
      total.cells[at] = formatTime(
        paxMs(Math.round(Number(text) * 1000), INDEXES.get(code.slice(-2))!),
      );
    });
  },
  doubledRow(columns, a) {
    for (const { cells } of columns)
      cells.splice(a % CLASSES.length, 0, cells[a % CLASSES.length]!);
  },
};

function rowsOf(columns: Column[]) {
  const lines = columns[0]!.cells.map((_, at) => columns.map(({ cells }) => cells[at]!));
  return [columns.map(({ label }) => label), ...lines];
}

const PRINTERS: Record<string, (columns: Column[]) => string> = {
  csv: columns => rowsOf(columns).join('\n'),
  html: columns =>
    `<table>${rowsOf(columns)
      .map(row => `<tr><td>${row.join('<td>')}`)
      .join('')}`,
  text(columns) {
    const widths = columns.map(({ label, cells }) =>
      Math.max(...[label, ...cells].map(text => text.length)),
    );
    const padded = (text: string, at: number) =>
      SCORED.test(columns[at]!.label) ? text.padStart(widths[at]!) : text.padEnd(widths[at]!);
    return rowsOf(columns)
      .map(row => row.map(padded).join('  '))
      .join('\n');
  },
};

async function resultsOf(file: string) {
  const { results } = await inspect(file);
  return results
    .map(({ name, classCode, position, time, paxTime, runs }) => {
      const made = runs.map(({ raw, cones }) => `${raw}+${cones}`).sort();
      return [name, classCode, position, time, paxTime, made].join(' ');
    })
    .sort();
}

it.each(Object.keys(DAMAGES))('a sheet gives the same results or a question: %s', async damage => {
  const pick = fc.noBias(fc.nat(999));
  const flags = fc.array(fc.noBias(fc.boolean()), { minLength: 4, maxLength: 4 });
  const printer = fc.constantFrom(...Object.keys(PRINTERS));
  const property = fc.asyncProperty(
    pick,
    flags,
    printer,
    pick,
    pick,
    async (seed, has, format, a, b) => {
      const columns = goodSheet(seed, has);
      const expected = await resultsOf(PRINTERS[format]!(columns));
      expect(expected).toHaveLength(CLASSES.length);
      DAMAGES[damage]!(columns, a, b);
      const file = PRINTERS[format]!(columns);
      const read = await resultsOf(file).catch(error => {
        if (error instanceof FileRefusal) return expected;
        throw error;
      });
      expect(read, file).toEqual(expected);
    },
  );
  await fc.assert(property, {
    seed: 13,
    numRuns: Number(process.env.FUZZ_RUNS ?? 40),
    endOnFailure: true,
  });
});
