import { beginsWords, foldedWords } from '@autocross/rules/fold';
import type { OverallRow } from '~/lib/api/events';
import { joinFacts } from '~/lib/format';

type Entrant = Pick<OverallRow, 'driverName' | 'classCode' | 'carClass' | 'car'>;

/** "N (ES) · Mazda Miata" */
export function classAndCar({ classCode, carClass, car }: Entrant): string {
  return joinFacts([carClass === classCode ? classCode : `${classCode} (${carClass})`, car]);
}

/** Those with a word of their name, class or car that begins with each word typed. */
export function findEntrants<Row extends Entrant>(rows: readonly Row[], typed: string): Row[] {
  const starts = foldedWords(typed);
  if (starts.length === 0) return [...rows];
  return rows.filter(row =>
    beginsWords(starts, foldedWords(`${row.driverName} ${classAndCar(row)}`)),
  );
}
