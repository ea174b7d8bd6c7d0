import {
  type EventDetails,
  eventDetailsSchema,
  MAX_LENGTHS,
  type NotebookEvent,
} from '@autocross/rules/notebook';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Controller, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditor } from '~/hooks/use-editor';
import { useEventLog, useLastSeen } from '~/hooks/use-notebook';
import { usePageTitle } from '~/hooks/use-page-title';
import { toIsoDate } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { ScreenProps } from '~/lib/nav/routes';
import { changedFields } from '~/lib/notebook/changed-fields';
import { deleteRecord, saveEvent } from '~/lib/notebook/edits';
import { checkedBy, textFault } from '~/lib/notebook/form-errors';
import { CHECK_WHILE_TYPING } from '~/lib/typed-run';
import { Card } from '~/views/components/card';
import { DateField } from '~/views/components/date-field';
import { EditorPage } from '~/views/components/notebook/editor-page';
import { MissingEntry, NotebookGate } from '~/views/components/notebook/notebook-gate';
import { FormField } from '~/views/components/text-field';
import { EventLinkField } from './event-link-field';

export function NotebookEventEditorScreen(props: ScreenProps<'NotebookEventEditor'>): ReactElement {
  const id = props.route.params?.notebookEventId;
  return (
    <NotebookGate>
      <EventLookup key={id} id={id} />
    </NotebookGate>
  );
}

function EventLookup({ id }: { id: string | undefined }): ReactElement {
  const stored = useLastSeen(useEventLog(id)?.event.record);
  return id && !stored ? <MissingEntry /> : <EventEditor stored={stored} />;
}

const resolver: Resolver<EventDetails> = form =>
  checkedBy(eventDetailsSchema, form, (field, code) => {
    if (field === 'date') return i18n.t('notebook.invalid.date');
    if (code === 'too_small') return i18n.t('notebook.invalid.title');
    return textFault(code, MAX_LENGTHS.title);
  });

function EventEditor({ stored }: { stored: NotebookEvent | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => stored?.id ?? randomUUID());
  const [opened] = useState<EventDetails>(
    () => stored ?? { title: '', date: toIsoDate(new Date()), eventId: null },
  );
  const form = useForm({ ...CHECK_WHILE_TYPING, defaultValues: opened, resolver });
  const { control, getValues, setValue } = form;
  const editor = useEditor(form, { name: stored?.id ?? 'new event' });
  usePageTitle(t(stored ? 'notebook.editEvent' : 'notebook.addEvent'));

  const save = form.handleSubmit(details => {
    const event = { ...(stored ?? details), ...changedFields(details, opened), id };
    const openRuns = StackActions.replace('NotebookEvent', { notebookEventId: id });
    return editor.finish(
      saveEvent(event),
      stored ? undefined : () => navigation.dispatch(openRuns),
    );
  });
  const backToNotebook = (): void =>
    navigation.navigate('Tabs', { screen: 'Notebook' }, { pop: true });
  const deletion = stored && {
    label: t('notebook.event.delete'),
    title: t('notebook.event.deleteTitle'),
    message: t('notebook.event.deleteMessage', { title: stored.title }),
    onConfirm: () => editor.finish(deleteRecord(id), backToNotebook),
  };

  function fillFrom({ name, date }: { name: string; date: string }): void {
    const typed = { shouldDirty: true, shouldValidate: true };
    if (!getValues('title').trim()) setValue('title', name.slice(0, MAX_LENGTHS.title), typed);
    if (!stored && getValues('date') === opened.date) setValue('date', date, typed);
  }

  return (
    <EditorPage
      editor={editor}
      saveLabel={t('notebook.event.save')}
      onSave={save}
      deletion={deletion}
    >
      <Card padded>
        <FormField
          control={control}
          name="title"
          label={t('notebook.event.title')}
          placeholder={t('notebook.event.titleExample')}
          autoFocus={!stored}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={t('notebook.event.date')}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="eventId"
          render={({ field: { value, onChange } }) => (
            <EventLinkField
              eventId={value}
              onChange={event => {
                onChange(event?.id ?? null);
                if (event) fillFrom(event);
              }}
            />
          )}
        />
      </Card>
    </EditorPage>
  );
}
