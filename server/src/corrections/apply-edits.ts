import { indexedClassOf } from '../scoring/event-indexes';
import { isCountedClass } from '../sport/class-codes';
import type { ResultChange, ResultEdit } from '../sport/result-edit';
import type { NumberedEntry, NumberedSheet } from '../store/class-sheets';
import { changeEntry, withoutIndex } from './change-entry';

export interface Edited<Edit> {
  sheets: NumberedSheet[];
  /** The codes of the classes whose printed places no longer hold. */
  unsettled: Set<string>;
  /** Edits to results that this edition lacks. */
  unused: Edit[];
}

// prettier-ignore
const blankEntry = (resultNumber: number): NumberedEntry => ({
  resultNumber, name: '', town: null, memberNumber: null, region: null, car: '', number: '',
  carClass: null, position: null, trophy: null, status: null, timeMs: null, paxMs: null,
  index: null, runs: [],
});

export function findResult(
  sheets: readonly NumberedSheet[],
  resultNumber: number,
): { sheet: NumberedSheet; entry: NumberedEntry } | undefined {
  for (const sheet of sheets) {
    const entry = sheet.entries.find(each => each.resultNumber === resultNumber);
    if (entry) return { sheet, entry };
  }
  return undefined;
}

function sheetFor(sheets: NumberedSheet[], code: string): NumberedSheet {
  const found = sheets.find(sheet => sheet.code === code);
  if (found) return found;
  sheets.push({
    code,
    name: null,
    counted: isCountedClass(code, null),
    indexed: false,
    entries: [],
  });
  return sheets.at(-1)!;
}

/** A car that moves into an indexed group keeps its own class, and one that leaves takes the new. */
function reclassed(
  entry: NumberedEntry,
  { carClass: told }: ResultChange,
  from: NumberedSheet,
  to: NumberedSheet,
): NumberedEntry {
  if (from === to && !told) return entry;
  const carClass = told ?? (to.indexed ? indexedClassOf(entry, from) : null);
  return { ...withoutIndex(entry), carClass: carClass === to.code ? null : carClass };
}

/** Lays the edits over the printed classes, oldest first. */
export function applyEdits<Edit extends ResultEdit>(
  printed: readonly NumberedSheet[],
  edits: readonly Edit[],
): Edited<Edit> {
  const sheets = printed.map(sheet => ({ ...sheet, entries: [...sheet.entries] }));
  const edited: Edited<Edit> = { sheets, unsettled: new Set(), unused: [] };
  for (const edit of edits) {
    const { kind, resultNumber, change } = edit;
    const found = findResult(sheets, resultNumber);
    if (!found && kind !== 'add') {
      if (kind === 'change') edited.unused.push(edit);
      continue;
    }
    const from = found?.sheet ?? sheetFor(sheets, change.classCode!);
    const to = change.classCode ? sheetFor(sheets, change.classCode) : from;
    const at = found ? from.entries.indexOf(found.entry) : from.entries.length;
    const [entry = blankEntry(resultNumber)] = from.entries.splice(at, 1);
    const { name, car, number, ...scoring } = change;
    const unsettles = kind === 'remove' || Object.values(scoring).some(Boolean);
    if (unsettles) edited.unsettled.add(from.code).add(to.code);
    if (kind !== 'remove') {
      const changed = reclassed(changeEntry(entry, change), change, from, to);
      if (unsettles) delete changed.unplaced;
      to.entries.splice(from === to ? at : to.entries.length, 0, { ...changed, corrected: true });
    }
  }
  return edited;
}
