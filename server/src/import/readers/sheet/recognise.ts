import { parseDecimal } from '@autocross/rules/decimal';
import { isIndex } from '@autocross/rules/pax';
import { penalisedMs } from '@autocross/rules/run';
import { looksLikeCar, looksLikeName } from '../../../sport/looks-like';
import { fieldOf, runLabelOf } from '../labels';
import { isBlank, readRun, runStatusOf } from '../run-text';
import { type Column, isPenaltyRole, type Role, runBefore, withRole } from './roles';
import {
  classAndNumberIn,
  countIn,
  fitsTimes,
  isClass,
  isGroupWord,
  isPenalty,
  isTime,
  mostly,
  PLACE,
  TIME_ONLY,
} from './shapes';

/** What a column's cells suggest. Unless it is sure, the operator is asked. */
export interface Guess {
  role: Role;
  sure: boolean;
}

type Recogniser = (column: Column, columns: readonly Column[]) => Guess | null;

/** "2", "#2", "2nd", "Attempt 2" or "Sunday run 2". */
const NUMBERED_RUN =
  /^(no|attempt|pass|am|pm|sat|saturday|sun|sunday|left|right)?(run)?\d\d?(st|nd|rd|th)?$/;

const sure = (role: Role): Guess => ({ role, sure: true });
const perhaps = (role: Role): Guess => ({ role, sure: false });
const msAt = (column: Column | undefined, line: number): number | null => {
  const run = readRun(column?.texts[line] ?? '', 1);
  return run?.rawMs ? penalisedMs(run.rawMs, run.cones) : null;
};
const placeIn = (text = ''): number => Number(PLACE.exec(text)?.[2] ?? 0);
const holdsTimes = ({ filled }: Column): boolean =>
  mostly(
    filled.filter(text => !runStatusOf(text)),
    isTime,
  ) && mostly(filled, fitsTimes);
const holdsNames = ({ filled }: Column): boolean =>
  mostly(filled, text => /\S[ ,]+\S/.test(text) && looksLikeName(text), 0.8);

/** The columns that say who an entry is. */
export const recogniseEntrant: Recogniser = (column, columns) => {
  const { label, filled, at } = column;
  const lacks = (...roles: Role[]): boolean => !withRole(columns, ...roles);
  const before = columns.findLast(other => other.at < at && (other.label || other.role));
  if (!label && before && coversRuns(before) && mostly(filled, fitsTimes))
    return sure(before.role!);
  if (lacks('trophy') && filled.every(text => /^t$/i.test(text))) return sure('trophy');
  const leadsTimes = !columns.some(other => other.at < at && holdsTimes(other));
  const mayBePlaces = label ? filled.some(text => /\dt/i.test(text)) : leadsTimes;
  if (lacks('position') && mayBePlaces && countsUp(filled)) {
    return sure('position');
  }
  if (mostly(filled, text => isClass(text) || classAndNumberIn(text) !== null)) {
    const named = withRole(columns, 'classCode', 'className');
    if (!named) return sure('classCode');
    const isGroups = named.role === 'classCode' && !mostly(named.filled, isClass);
    if (lacks('carClass')) return { role: 'carClass', sure: isGroups };
  }
  if (lacks('name', 'firstName', 'lastName') && holdsNames(column)) {
    return { role: 'name', sure: !label && columns.filter(holdsNames).length === 1 };
  }
  const isRestOfName = !label && before?.role === 'name' && before.at === at - 1;
  if (isRestOfName && !holdsNames(before) && mostly(filled, looksLikeName))
    return perhaps('lastName');
  const half = lacks('name') && withRole(columns, 'firstName', 'lastName');
  if (half && (lacks('firstName') || lacks('lastName')) && mostly(filled, looksLikeName, 0.8)) {
    if (Math.abs(half.at - at) === 1) return perhaps(lacks('lastName') ? 'lastName' : 'firstName');
  }
  if (lacks('car') && mostly(filled, looksLikeCar)) return sure('car');
  const holdsNumbers = mostly(filled, text => /^\d{1,4}[a-z]?$/i.test(text), 0.9);
  const isVaried = new Set(filled).size * 2 > column.texts.length;
  if (lacks('number') && leadsTimes && holdsNumbers && isVaried) {
    if (!label || filled.some(text => parseInt(text) > 50)) return sure('number');
  }
  return null;
};

/** "Times" heads the first of its columns only. */
function coversRuns({ role, label }: Column): boolean {
  return role === 'indexedRun' || (role === 'run' && !runLabelOf(label)?.number);
}

function countsUp(cells: readonly string[]): boolean {
  const places = cells.map(text => placeIn(text));
  const inStep = places.filter((place, at) => place === 1 || place === places[at - 1]! + 1);
  return places[0] === 1 && inStep.length >= places.length * 0.7;
}

/** The columns that change how an entry is scored. */
export const recogniseScoring: Recogniser = (column, columns) => {
  if (holdsTimes(column)) return recogniseTimes(column, columns);
  if (mostly(column.filled, isPenalty, 0.8)) return recognisePenalty(column, columns);
  if (mostly(column.filled, text => isIndex(parseDecimal(text) ?? 0), 0.8)) {
    return withRole(columns, 'index') ? null : perhaps('index');
  }
  return recogniseGroup(column, columns);
};

const recogniseTimes: Recogniser = (column, columns) => {
  const best = column.filled.reduce((most, text) => Math.max(most, parseDecimal(text) ?? 0), 0);
  // Points are out of a hundred, or a thousand.
  if (best === 100 || best === 1000) return null;
  const total = withRole(columns, 'total', 'time');
  // The checks will hold these against the total.
  if (total && NUMBERED_RUN.test(column.label) && !columns.some(({ label }) => runLabelOf(label)))
    return sure('run');
  const runs = columns.filter(({ role }) => role === 'run');
  const ratios = column.texts
    .flatMap((_, line) => {
      const times = (total ? [total] : runs).flatMap(other => msAt(other, line) ?? []);
      const ms = msAt(column, line);
      return ms && times.length > 0 ? ms / Math.min(...times) : [];
    })
    .sort((a, b) => a - b);
  if (total && ratios.length > 2 && ratios.every(ratio => ratio === 1)) return null;
  const ratio = ratios[ratios.length >> 1];
  if (ratio === undefined) return perhaps(/\d/.test(column.label) ? 'run' : 'total');
  if (ratio > 0.7 && ratio < 0.93) return perhaps('paxTime');
  if (ratio === 1 && !total) return { role: 'total', sure: ratios.length > 5 && runs.length > 1 };
  return perhaps(ratio > 0.7 && ratio < 1.3 ? 'run' : 'nothing');
};

const recognisePenalty: Recogniser = (column, columns) => {
  const counts = column.filled.flatMap(text => countIn(text) || []);
  const hasWords = column.filled.some(text => runStatusOf(text));
  if (!withRole(columns, 'run', 'time', 'total') || !(hasWords || counts.length > 0)) return null;
  const isDaysCount = fieldOf(column.label) === 'cones';
  const run = runBefore(column, columns);
  if (run === columns[column.at - 1] && run && !isDaysCount) {
    const isCones = /^[cp]\d+$/.test(column.label) && counts.includes(1);
    if (counts.length === 0 || isCones) return sure('penalty');
    return perhaps(penaltyUnit([column], columns));
  }
  if (counts.length === 0) return perhaps('status');
  const runs = columns.filter(({ role }) => role === 'run');
  const conesAreRead =
    withRole(columns, 'runTriples') !== undefined ||
    (runs.length > 0 && columns.filter(({ role }) => isPenaltyRole(role)).length >= runs.length) ||
    runs.some(({ filled }) => filled.some(text => readRun(text, 1)?.cones));
  // With no runs, only places can show that a best time lacks its cones.
  const total = withRole(columns, 'total');
  const isBareBest = total?.label.startsWith('best') && !withRole(columns, 'position');
  const totalHasCones = total && (runs.length > 0 ? isDaysCount : !isBareBest);
  const isCounted = mostly(column.texts, text => isBlank(text) || countIn(text)! < 10);
  return conesAreRead || totalHasCones || !isCounted ? null : perhaps('penalty');
};

/** Cones are sometimes odd in number, and seconds for cones never are. */
export function penaltyUnit(penalties: readonly Column[], columns: readonly Column[]): Role {
  const total = withRole(columns, 'total');
  const counts = penalties.flatMap(({ filled }) => filled.flatMap(text => countIn(text) || []));
  const isIncluded = penalties.some(column => {
    const run = runBefore(column, columns);
    return column.texts.some(
      (text, line) => countIn(text) && msAt(total, line) && msAt(run, line) === msAt(total, line),
    );
  });
  if (counts.length < 3 || counts.some(count => count % 2)) return 'penalty';
  return isIncluded ? 'secondsIncluded' : 'seconds';
}

/** A group is scored if, without it, classes would have several winners or none. */
const recogniseGroup: Recogniser = (column, columns) => {
  const values = [...new Set(column.filled.map(text => text.toLowerCase()))];
  const isLabelled = fieldOf(column.label) === 'group';
  // An X alone is a tick, and an N on every row is a no.
  const isFlag =
    values.join() === 'x' || values.includes('y') || column.texts.every(text => text === 'N');
  const namesGroups = mostly(values, isGroupWord) && !isFlag;
  const classes = withRole(columns, 'classCode', 'className');
  if (!classes) return isLabelled ? perhaps('classCode') : null;
  if (!withRole(columns, 'run', 'time', 'total')) return namesGroups ? perhaps('group') : null;
  if (!isLabelled && !namesGroups) return null;

  const places =
    withRole(columns, 'position')?.texts.map(text => placeIn(text)) ?? placesByGap(columns);
  const wins = new Map<string, number>();
  classes.texts.forEach((code, line) => {
    if (places[line]) wins.set(code, (wins.get(code) ?? 0) + Number(places[line] === 1));
  });
  const winners = places.filter(place => place === 1).length;
  const broken = [...wins.values()].filter(count => count !== 1).length;
  if (winners < 2 || (broken === 0 && values.some(text => TIME_ONLY.test(text))))
    return perhaps('group');
  return broken === 0 ? null : { role: 'group', sure: isLabelled && (namesGroups || broken > 1) };
};

/** With no places printed, a gap to first still tells a winner from the rest. */
function placesByGap(columns: readonly Column[]): number[] {
  const total = withRole(columns, 'total', 'time');
  const gaps = withRole(columns, 'gapToFirst')?.texts ?? [];
  return gaps.map((gap, line) => (msAt(total, line) ? (/[1-9]/.test(gap) ? 2 : 1) : 0));
}
