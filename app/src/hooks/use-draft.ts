import type { NotebookRecord } from '@autocross/rules/notebook';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { changedFields, saysTheSame } from '~/lib/notebook/changed-fields';
import { draftOf, keepDraft, useDraftStore } from '~/store/drafts';
import { type Units, useUser } from '~/store/session';

export interface DraftOptions {
  /** Says what is being edited. It is part of the stored format. */
  name: string;
  units?: Units;
  version?: NotebookRecord;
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
  const [{ user, name, units, version, opened, draft }] = useState(() => ({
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
        keepDraft(user, name, Object.keys(typed).length > 0 ? { typed, units, version } : null);
      },
    });
  }, [user, name, units, version, opened, draft, setValue, subscribe]);

  return {
    resumed: !!draft,
    drop() {
      dropped.current = true;
      keepDraft(user, name, null);
    },
  };
}

/**
 * The version for an editor to show, and to start afresh on when it changes. It follows other
 * devices' changes until the driver types, and from then on is what they typed over.
 */
export function useShownVersion<T extends NotebookRecord>(stored: T | undefined): T | undefined {
  const user = useUser()!;
  const draft = useDraftStore(() => stored && draftOf(user, stored.id));
  const [shown, setShown] = useState((draft?.version as T | undefined) ?? stored);
  if (!draft && stored && !saysTheSame(stored, shown)) setShown(stored);
  return shown;
}
