import { type FieldErrors, type FieldValues, type ResolverResult, set } from 'react-hook-form';
import { i18n } from '~/lib/i18n';

interface Schema<Parsed> {
  safeParse: (
    value: unknown,
  ) =>
    | { success: true; data: Parsed }
    | { success: false; error: { issues: { path: PropertyKey[]; code: string }[] } };
}

/** Checks a form by the schema that the server uses, and puts each fault in the app's words. */
export function checkedBy<Form extends FieldValues, Parsed>(
  schema: Schema<Parsed>,
  value: unknown,
  explain: (field: keyof Parsed, code: string) => string,
): ResolverResult<Form, Parsed> {
  const result = schema.safeParse(value);
  if (result.success) return { values: result.data, errors: {} };
  const errors: FieldErrors<Form> = {};
  for (const { path, code } of result.error.issues) {
    set(errors, path.join('.'), { type: code, message: explain(path[0] as keyof Parsed, code) });
  }
  return { values: {}, errors };
}

export function textFault(code: string, max: number): string {
  return code === 'too_big'
    ? i18n.t('notebook.invalid.tooLong', { max })
    : i18n.t('notebook.invalid.character');
}
