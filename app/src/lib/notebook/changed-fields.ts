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
