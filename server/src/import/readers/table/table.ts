import { clipped, LIMITS, refuseOver } from '../../../sport/limits';
import { FileRefusal } from '../../../sport/refusal';

/** A row that is not empty. Its cells are trimmed, and the last is filled. */
export interface Row {
  /** From 1, as an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** How many cells were printed, with the blank ones at its end. */
  width: number;
}

/** `5.1204E+01`. A car's number, such as 1E2, has neither the point nor the sign. */
const EXPONENT_FORM = /^-?\d(?:[.,]\d+e[+-]?|e[+-])\d{1,3}$/i;

/** 64.1 - 2 in a formula is stored as 62.099999999999994. */
export function numberText(value: number): string {
  return String(Number(value.toPrecision(12)));
}

function cellOf(printed: string): string {
  const text = clipped(printed);
  return EXPONENT_FORM.test(text) ? numberText(Number(text.replace(',', '.'))) : text;
}

export function toRow(line: number, printed: readonly string[]): Row | null {
  const cells = printed.map(cellOf);
  cells.length = cells.findLastIndex(Boolean) + 1;
  refuseOver(LIMITS.columns, cells.length, `columns on line ${line}`);
  return cells.length > 0 ? { line, cells, width: printed.length } : null;
}

export function linesOf(text: string): string[] {
  const lines = text.trimEnd().split(/\r{0,2}\n|\r/, LIMITS.rows + 1);
  refuseOver(LIMITS.rows, lines.length, 'rows');
  return lines;
}

export function refusalAt({ line }: Row, cause: string): FileRefusal {
  return new FileRefusal(`Line ${line}: ${cause}`);
}
