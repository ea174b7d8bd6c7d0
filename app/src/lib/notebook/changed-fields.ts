import { isRunEntry, nextRun, type NotebookRecord } from '@autocross/rules/notebook';
import type { FieldValues } from 'react-hook-form';

/** What differs from the form as it was opened, by path: `{ cones: '1', 'shocks.fl': '4' }`. */
export function changedFields(form: FieldValues, opened: FieldValues): Record<string, unknown> {
  const changes = (now: FieldValues, before: FieldValues, path: string): [string, unknown][] =>
    Object.entries(now).flatMap(([name, value]) => {
      if (value && typeof value === 'object')
        return changes(value, before[name], `${path}${name}.`);
      return value === before[name] ? [] : [[path + name, value]];
    });
  return Object.fromEntries(changes(form, opened, ''));
}

const NOT_TYPED = ['id', 'notebookEventId', 'updatedAt', 'deleted'];
const BLANK_RUN = { ...nextRun(undefined), runNumber: null };
const BLANK_EVENT = { eventId: null };

/** The paths of what a driver typed to get from `before` to `record`. With no `before`, all of it. */
export function typedFields(record: NotebookRecord, before: NotebookRecord | undefined): string[] {
  const changed = changedFields(record, before ?? (isRunEntry(record) ? BLANK_RUN : BLANK_EVENT));
  return Object.keys(changed).filter(path => !NOT_TYPED.includes(path));
}

/** Whether two versions say the same, whatever their stamps. */
export function saysTheSame(a: NotebookRecord, b: NotebookRecord | undefined): boolean {
  return a.deleted === b?.deleted && typedFields(a, b).length === 0;
}

/** `record`, with these paths as they are in `source`. */
export function withFields(
  record: NotebookRecord,
  source: FieldValues,
  paths: readonly string[],
): NotebookRecord {
  const next: FieldValues = { ...record };
  for (const path of paths) {
    const [name, corner] = path.split('.') as [string, string?];
    next[name] = corner ? { ...next[name], [corner]: source[name][corner] } : source[name];
  }
  return next as NotebookRecord;
}
