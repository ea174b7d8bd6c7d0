import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import type { Edit } from '~/lib/notebook/edits';
import { ownerOf } from '~/lib/owner';
import { editNotebook } from '~/store/notebook';
import { useSessionStore, useUser } from '~/store/session';

export interface Editor {
  /** Stores the edit and then leaves, by going back unless told how. */
  finish: (edit: Edit, leave?: () => void) => Promise<void>;
  busy: boolean;
  /** The phone's storage refused the last edit. */
  failed: boolean;
  /** Set while the driver is being asked whether to leave without saving. */
  leaving: { discard: () => void; stay: () => void } | null;
}

/** What was being typed when a session expired, until its owner is back in that editor. */
const interrupted = new Map<string, FieldValues>();

function useInterruptedDraft<Form extends FieldValues, Parsed>(
  { getValues, reset, formState: { isDirty } }: UseFormReturn<Form, unknown, Parsed>,
  name: string,
): void {
  const user = useUser();
  const [key] = useState(() => `${user && ownerOf(user)}/${name}`);
  useEffect(() => {
    const draft = interrupted.get(key);
    if (draft) reset(draft as Form, { keepDefaultValues: true });
    interrupted.delete(key);
  }, [key, reset]);
  useEffect(() => {
    if (!isDirty) return;
    return useSessionStore.subscribe(({ user }, before) => {
      if (before.user && !user) interrupted.set(key, getValues());
    });
  }, [getValues, isDirty, key]);
}

function useWarningOnClose(unsaved: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Saving, and not losing what is typed, for a notebook form. `name` says what is being edited. */
export function useEditor<Form extends FieldValues, Parsed>(
  form: UseFormReturn<Form, unknown, Parsed>,
  name: string,
): Editor {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'storing' | 'failed'>('editing');
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const stored = useRef(false);
  const { isDirty } = form.formState;

  useInterruptedDraft(form, name);
  useWarningOnClose(isDirty);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    stored.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    busy: phase === 'storing',
    failed: phase === 'failed',
    leaving: held && { discard: () => navigation.dispatch(held), stay: () => setHeld(null) },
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
      leave();
    },
  };
}
