import {
  nextRun,
  type NotebookEvent,
  type RunDetails,
  type RunEntry,
} from '@autocross/rules/notebook';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShownVersion } from '~/hooks/use-draft';
import { useEditor } from '~/hooks/use-editor';
import { useEventLog, useLastSeen } from '~/hooks/use-notebook';
import { usePageTitle } from '~/hooks/use-page-title';
import type { ScreenProps, StackRoutes } from '~/lib/nav/routes';
import { deleteRecord, saveRun } from '~/lib/notebook/edits';
import { newId } from '~/lib/notebook/new-id';
import { type RunForm, runResolver, runToForm } from '~/lib/notebook/run-form';
import { scalesOf } from '~/lib/notebook/scales';
import { CHECK_WHILE_TYPING } from '~/lib/typed-run';
import { draftOf } from '~/store/drafts';
import { useLastSavedRun } from '~/store/notebook';
import { useUser } from '~/store/session';
import { EditorPage } from '~/views/components/notebook/editor-page';
import { MissingEntry, NotebookGate } from '~/views/components/notebook/notebook-gate';
import { Text } from '~/views/components/text';
import { CornerFields, NotesField, SwaybarFields, TemperatureFields, TimeFields } from './fields';

export function RunEditorScreen({ route: { params } }: ScreenProps<'RunEditor'>): ReactElement {
  return (
    <NotebookGate>
      <RunLookup key={params.runId ?? params.notebookEventId} {...params} />
    </NotebookGate>
  );
}

function RunLookup({ notebookEventId, runId }: StackRoutes['RunEditor']): ReactElement {
  const log = useEventLog(notebookEventId);
  const event = useLastSeen(log?.event.record);
  const stored = useLastSeen(log?.runs.find(run => run.record.id === runId)?.record);
  const shown = useShownVersion(stored);
  if (!event || (runId && !shown)) return <MissingEntry />;
  const runs = log?.runs.map(run => run.record) ?? [];
  return <RunEditor key={shown?.updatedAt} event={event} stored={shown} runs={runs} />;
}

interface Props {
  event: NotebookEvent;
  /** Left out for a new run, which follows the last of `runs`. */
  stored: RunEntry | undefined;
  runs: RunEntry[];
}

function RunEditor({ event, stored, runs }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser()!;
  // Held from opening: were the units changed on another device, 32 psi must not become 32 bar.
  const [{ id, draft, scales, start, opened, follows }] = useState(() => {
    const last = runs.at(-1);
    const start = stored ?? nextRun(last);
    const name = stored?.id ?? `new run ${event.id}`;
    const { pressureUnit, tempUnit } = draftOf(user, name)?.units ?? user;
    const units = { pressureUnit, tempUnit };
    const scales = scalesOf(units);
    return {
      id: stored?.id ?? newId(),
      draft: { name, units, version: stored },
      scales,
      start,
      opened: runToForm(start, scales),
      follows: stored ? undefined : last?.runNumber,
    };
  });
  const takenNumbers = runs
    .filter(run => run.id !== id)
    .map(run => run.runNumber)
    .filter(number => number !== stored?.runNumber);
  const form = useForm<RunForm, unknown, RunDetails>({
    ...CHECK_WHILE_TYPING,
    defaultValues: opened,
    resolver: runResolver(opened, start, scales, takenNumbers),
  });
  const { control } = form;
  const { pressure, temperature } = scales;
  const editor = useEditor(form, draft);
  usePageTitle(stored ? t('notebook.run', { number: stored.runNumber }) : t('notebook.addRun'));

  const save = form.handleSubmit(details => {
    const run = { ...stored, ...details, id, notebookEventId: event.id };
    useLastSavedRun.setState({ id });
    return editor.finish(saveRun(run, event, stored));
  });
  const deletion = stored && {
    label: t('notebook.form.delete'),
    title: t('notebook.form.deleteTitle'),
    message: t('notebook.form.deleteMessage', { number: stored.runNumber }),
    onConfirm: () => editor.finish(deleteRecord(id)),
  };

  return (
    <EditorPage
      editor={editor}
      saveLabel={t('notebook.form.save')}
      onSave={save}
      deletion={deletion}
    >
      <TimeFields control={control} />
      {follows !== undefined && (
        <Text size={12} color="quiet" align="center">
          {t('notebook.form.carried', { number: follows })}
        </Text>
      )}
      <CornerFields control={control} name="pressuresCold" unit={pressure.symbol} />
      <CornerFields control={control} name="pressuresHot" unit={pressure.symbol} />
      <TemperatureFields control={control} unit={temperature.symbol} />
      <SwaybarFields control={control} />
      <CornerFields control={control} name="shocks" />
      <NotesField control={control} />
    </EditorPage>
  );
}
