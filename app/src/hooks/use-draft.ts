import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { changedFields } from '~/lib/notebook/changed-fields';
import { draftOf, keepDraft } from '~/store/drafts';
import { type Units, useUser } from '~/store/session';

export interface DraftOptions {
  /** Says what is being edited. It is part of the stored format. */
  name: string;
  units?: Units;
}

/**
 * Stores a form's changes as they are typed, and puts them back when it next opens. Other fields
 * are left alone, since another device may have changed them meanwhile.
 */
export function useDraft<Form extends FieldValues, Parsed>(
  { formState: { defaultValues }, setValue, subscribe }: UseFormReturn<Form, unknown, Parsed>,
  options: DraftOptions,
): { resumed: boolean; drop: () => void } {
  const signedIn = useUser()!;
  const [{ user, name, units, opened, draft }] = useState(() => ({
    ...options,
    user: signedIn,
    opened: defaultValues ?? {},
    draft: draftOf(signedIn, options.name),
  }));
  const dropped = useRef(false);

  useEffect(() => {
    for (const [path, value] of Object.entries(draft?.typed ?? {})) {
      setValue(path as Path<Form>, value as PathValue<Form, Path<Form>>, { shouldDirty: true });
    }
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form still reports, as its fields lose focus and leave the screen.
        if (dropped.current) return;
        const typed = changedFields(values, opened);
        keepDraft(user, name, Object.keys(typed).length > 0 ? { typed, units } : null);
      },
    });
  }, [user, name, units, opened, draft, setValue, subscribe]);

  return {
    resumed: !!draft,
    drop() {
      dropped.current = true;
      keepDraft(user, name, null);
    },
  };
}
