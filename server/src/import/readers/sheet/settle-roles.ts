import { addTo } from '@autocross/rules/collections';
import { printable, quoted } from '../../../sport/printable';
import type { Interview, Question } from '../../../sport/question';
import { fieldOf } from '../labels';
import { readRun } from '../run-text';
import type { Layout } from './layouts';
import { type Guess, penaltyUnit, recogniseEntrant, recogniseScoring } from './recognise';
import {
  type Column,
  isPenaltyRole,
  labelledColumns,
  type Role,
  runBefore,
  withRole,
} from './roles';
import { countIn, isTime } from './shapes';

const CHOICES: readonly (readonly [answer: string, role: Role, label: string])[] = [
  ['driver', 'name', "The driver's name"],
  ['first-name', 'firstName', "The driver's first name"],
  ['last-name', 'lastName', "The driver's last name"],
  ['class', 'classCode', 'The class'],
  ['group', 'group', 'A group that is scored together, such as Pro or Novice'],
  ['car-class', 'carClass', "The car's own class, for an entry in a group"],
  ['number', 'number', "The car's number"],
  ['car', 'car', 'The car'],
  ['place', 'position', 'The place'],
  ['run', 'run', 'A run'],
  ['cones', 'penalty', 'Cones, to add to the time'],
  ['cones-included', 'conesIncluded', 'Cones that the time already includes'],
  ['seconds', 'seconds', 'Penalty seconds, to add to the time'],
  ['seconds-included', 'secondsIncluded', 'Penalty seconds that the time already includes'],
  ['total', 'total', 'The total, with its cones'],
  ['indexed-total', 'paxTime', 'The indexed total, or PAX time'],
  ['index', 'index', 'The index'],
  ['status', 'status', 'DNF, DNS or DSQ for the whole entry'],
  ['nothing', 'nothing', 'Nothing that results need'],
];

/** Gives every column its role: by its label, by its cells, or else by asking. */
export function settleRoles(layout: Layout, table: number, interview: Interview): Column[] {
  const columns = labelledColumns(layout);
  const unknown = (): Column[] => columns.filter(({ role, filled }) => !role && filled.length > 0);
  const doubted: Column[] = [];
  for (const recognise of [recogniseEntrant, recogniseScoring, lastResort]) {
    for (const column of unknown()) {
      const guess = recognise(column, columns, layout);
      column.role = guess?.role ?? null;
      if (guess && (!guess.sure || column.misfits)) doubted.push(column);
    }
  }
  const total = withRole(columns, 'total');
  const time = total && timeAgainst(total, columns);
  if (time) {
    [time.role, total.role] = ['time', 'nothing'];
    doubted.push(total);
  }
  const penalties = columns.filter(
    column => column.role === 'penalty' && !doubted.includes(column),
  );
  const counts = penalties.flatMap(({ filled }) => filled.filter(countIn));
  // A few even counts under Cones are chance.
  const sayCones = counts.length < 6 && penalties.some(({ label }) => label.includes('cone'));
  const saySeconds = penalties.some(({ at }) => /sec|\(s\)/i.test(layout.header.cells[at] ?? ''));
  if (saySeconds || (!sayCones && penaltyUnit(penalties, columns) !== 'penalty')) {
    doubted.push(...penalties);
  }

  for (const alike of sameKinds(doubted.sort((a, b) => a.at - b.at))) {
    const guess = isPenaltyRole(alike[0]!.role) ? penaltyUnit(alike, columns) : alike[0]!.role!;
    const answer = interview.ask(questionOf(alike, guess, layout, table));
    const role = CHOICES.find(([choice]) => choice === answer)?.[1] ?? guess;
    for (const column of alike) column.role = role;
  }
  return columns;
}

/** With no runs to check it, a Total far from the best time beside it may be points, or a sum of laps. */
function timeAgainst(total: Column, columns: readonly Column[]): Column | undefined {
  if (withRole(columns, 'run', 'runTriples')) return undefined;
  return columns.find(({ label, texts }) => {
    if (!['time', 'total'].includes(fieldOf(label)!)) return false;
    const ratios = texts.flatMap((text, line) =>
      isTime(text)
        ? (readRun(total.texts[line]!, 1)?.rawMs ?? 0) / (readRun(text, 1)?.rawMs ?? NaN) || []
        : [],
    );
    return ratios.filter(ratio => ratio < 0.6 || ratio > 1.2).length > ratios.length / 2;
  });
}

function lastResort(column: Column, columns: readonly Column[], { lines }: Layout): Guess | null {
  const runs = columns.filter(({ role }) => role === 'run');
  // What is printed run by run may change how a run is scored.
  const isRunsOwn = runBefore(column, columns) && runs.some(({ at }) => at > column.at);
  if (column.misfits || isRunsOwn) return { role: 'nothing', sure: false };
  const hasClasses =
    withRole(columns, 'classCode', 'className') ?? lines.some(line => line.heading);
  const couldBeClass = column.filled.every(
    text => /^[a-z][\w -]{0,11}$/i.test(text) && !isTime(text),
  );
  return !hasClasses && couldBeClass ? { role: 'classCode', sure: false } : null;
}

/** The runs of a sheet are one question, and so are their penalties. */
function sameKinds(columns: readonly Column[]): Column[][] {
  const kinds = new Map<unknown, Column[]>();
  for (const column of columns) {
    const { role, label, misfits } = column;
    const repeats = !misfits && (role === 'run' || isPenaltyRole(role));
    const kind = repeats ? `${role === 'run'} ${label.replace(/\d+(st|nd|rd|th)?/g, '')}` : column;
    addTo(kinds, kind, column);
  }
  return [...kinds.values()];
}

function questionOf(
  alike: Column[],
  guess: Role,
  { header, key }: Layout,
  table: number,
): Question {
  const names = alike.map(({ at }) => {
    const printed = header.cells[at];
    return `${at + 1} (${printed ? quoted(printed) : 'no label'})`;
  });
  const samples = [...new Set(alike.flatMap(({ filled }) => filled))].slice(0, 5);
  const which = alike.length > 1 ? `are columns ${names.join(', ')}` : `is column ${names[0]}`;
  return {
    id: `${table > 1 ? `table-${table}-` : ''}column-${alike[0]!.at + 1}`,
    code: 'unknown-column',
    message: `Line ${header.line}: what ${which}, with ${samples.map(quoted).join(', ')}?`,
    samples: samples.map(text => printable(text, 40)),
    choices: CHOICES.map(([answer, , label]) => ({ answer, label })),
    guess: CHOICES.find(([, role]) => role === guess)?.[0] ?? 'nothing',
    headerKey: key,
  };
}
