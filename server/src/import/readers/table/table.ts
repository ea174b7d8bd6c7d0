import { foldedWords } from '@autocross/rules/fold';
import { LIMITS, refuseOver } from '../../limits';
import { FileRefusal } from '../../refusal';

/** A row that is not empty. Its cells are trimmed, and the last is filled. */
export interface Row {
  /** From 1, as an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

/** Past any text that is kept, so that a name over the limit is still seen to be. */
const LONGEST_CELL = LIMITS.textLength * 2;

export function toRow(line: number, printed: readonly string[]): Row | null {
  const cells = printed.map(cell => cell.trim().slice(0, LONGEST_CELL));
  cells.length = cells.findLastIndex(Boolean) + 1;
  refuseOver(LIMITS.columns, cells.length, `columns on line ${line}`);
  return cells.length > 0 ? { line, cells } : null;
}

/** A label without case, spacing or punctuation: "Member #" is "memberno". */
export function labelOf(cell: string): string {
  return foldedWords(cell.slice(0, 80).replace(/#/g, ' no ')).join('');
}

export function refusalAt({ line }: Row, cause: string): FileRefusal {
  return new FileRefusal(`Line ${line}: ${cause}`);
}
