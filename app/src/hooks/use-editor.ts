import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import type { Edit } from '~/lib/notebook/edits';
import { editNotebook } from '~/store/notebook';
import { signedInOwner } from '~/store/session';
import { type DraftOptions, useDraft } from './use-draft';

export interface Editor {
  /** Stores the edit and then leaves, by going back unless told how. */
  finish: (edit: Edit, leave?: () => void) => Promise<void>;
  busy: boolean;
  /** The phone's storage refused the last edit. */
  failed: boolean;
  /** The form holds changes from an earlier visit that was cut short. */
  resumed: boolean;
  /** Set while the driver is being asked whether to leave without saving. */
  leaving: { discard: () => void; stay: () => void } | null;
}

function useWarningOnClose(unsaved: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Saving, and not losing what is typed, for a notebook form. */
export function useEditor<Form extends FieldValues, Parsed>(
  form: UseFormReturn<Form, unknown, Parsed>,
  draftOptions: DraftOptions,
): Editor {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'storing' | 'failed'>('editing');
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const stored = useRef(false);
  const { isDirty } = form.formState;

  const draft = useDraft(form, draftOptions);
  useWarningOnClose(isDirty);
  const [owner] = useState(signedInOwner);
  // A user who has left is not asked: their draft waits for them.
  usePreventRemove(isDirty, ({ data: { action } }) =>
    stored.current || signedInOwner() !== owner ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    busy: phase === 'storing',
    failed: phase === 'failed',
    resumed: draft.resumed && isDirty,
    leaving: held && {
      stay: () => setHeld(null),
      discard() {
        draft.drop();
        navigation.dispatch(held);
      },
    },
    async finish(edit, leave = () => navigation.goBack()) {
      setPhase('storing');
      try {
        await editNotebook(edit);
      } catch {
        return setPhase('failed');
      }
      // A second tap on Save must not go back a second screen.
      if (stored.current) return;
      stored.current = true;
      draft.drop();
      leave();
    },
  };
}
