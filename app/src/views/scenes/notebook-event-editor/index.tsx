import {
  type EventDetails,
  eventDetailsSchema,
  MAX_LENGTHS,
  type NotebookEvent,
} from '@autocross/rules/notebook';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShownVersion } from '~/hooks/use-draft';
import { useEditor } from '~/hooks/use-editor';
import { useEventLog } from '~/hooks/use-notebook';
import { usePageTitle } from '~/hooks/use-page-title';
import { toIsoDate } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { ScreenProps } from '~/lib/nav/routes';
import { deleteRecord, saveEvent } from '~/lib/notebook/edits';
import { checkedBy, textFault } from '~/lib/notebook/form-errors';
import { newId } from '~/lib/notebook/new-id';
import { CHECK_WHILE_TYPING } from '~/lib/typed-run';
import { Card } from '~/views/components/card';
import { DateField } from '~/views/components/date-field';
import { EditorPage } from '~/views/components/notebook/editor-page';
import { MissingEntry, NotebookGate } from '~/views/components/notebook/notebook-gate';
import { FormField } from '~/views/components/text-field';
import { EventLinkField, type Linked } from './event-link-field';

export function NotebookEventEditorScreen(props: ScreenProps<'NotebookEventEditor'>): ReactElement {
  const id = props.route.params?.notebookEventId;
  return (
    <NotebookGate>
      <EventLookup key={id} id={id} />
    </NotebookGate>
  );
}

function EventLookup({ id }: { id: string | undefined }): ReactElement {
  const shown = useShownVersion(useEventLog(id)?.event.record);
  return id && !shown ? <MissingEntry /> : <EventEditor key={shown?.updatedAt} stored={shown} />;
}

/** Outside these, the year is a slip of the keys, such as 0027. */
const YEARS = { min: 1950, max: new Date().getFullYear() + 2 };

const schema = eventDetailsSchema.extend({
  date: eventDetailsSchema.shape.date.refine(date => {
    const year = Number(date.slice(0, 4));
    return year >= YEARS.min && year <= YEARS.max;
  }),
});

const resolver: Resolver<EventDetails> = form =>
  checkedBy(schema, form, (field, code) => {
    if (field === 'date') return i18n.t('notebook.invalid.date', YEARS);
    if (code === 'too_small') return i18n.t('notebook.invalid.title');
    return textFault(code, MAX_LENGTHS.title);
  });

function EventEditor({ stored }: { stored: NotebookEvent | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => stored?.id ?? newId());
  const [opened] = useState<EventDetails>(
    () => stored ?? { title: '', date: toIsoDate(new Date()), eventId: null },
  );
  const form = useForm({ ...CHECK_WHILE_TYPING, defaultValues: opened, resolver });
  const { control, getValues, setValue } = form;
  const editor = useEditor(form, { name: stored?.id ?? 'new event', version: stored });
  usePageTitle(t(stored ? 'notebook.editEvent' : 'notebook.addEvent'));

  const save = form.handleSubmit(details => {
    const event = { ...stored, ...details, id };
    const openRuns = StackActions.replace('NotebookEvent', { notebookEventId: id });
    return editor.finish(
      saveEvent(event, stored),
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

  /** What the driver typed stays. What is blank, or came from the previous link, follows this one. */
  function fillFrom(event: Linked, previous: Linked | undefined): void {
    const typed = { shouldDirty: true, shouldValidate: true };
    const titleOf = ({ name }: Linked): string => name.slice(0, MAX_LENGTHS.title).trim();
    const [title, date] = [getValues('title').trim(), getValues('date')];
    if (!title || (previous && title === titleOf(previous)))
      setValue('title', titleOf(event), typed);
    if (date === (previous?.date ?? (!stored && opened.date))) setValue('date', event.date, typed);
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
              onChange={(event, previous) => {
                onChange(event?.id ?? null);
                if (event) fillFrom(event, previous);
              }}
            />
          )}
        />
      </Card>
    </EditorPage>
  );
}
