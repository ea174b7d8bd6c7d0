import { counted, joinFacts } from '@autocross/rules/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { client } from '../../api/client';
import type { FilePlan, ResultLine } from '../../api/types';
import { detailsLine } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { DetailsForm } from '../../parts/details-form';
import { DialogButton } from '../../parts/dialog';
import { LoadedList } from '../../parts/loaded';
import { Folded } from '../../parts/page';
import { resultColumns } from '../../parts/result-columns';
import { Table } from '../../parts/table';
import { EventStatus } from '../events/event-columns';
import { sayOf, useImport } from './import-store';

const LINES_SHOWN = 5;

const OUTCOMES = {
  added: { planned: 'New event', done: 'Published' },
  replaced: { planned: 'Updates the event', done: 'Updated' },
  unchanged: { planned: 'No change', done: 'No change' },
};

/** The cases in which an event keeps what it has, though the file differs. */
const OUTRANKED = ['earlier-stage', 'thinner', 'older'];

/** The files of one event. The first is one that changes it, if any does. */
export type EventFiles = [FilePlan, ...FilePlan[]];

export function eventsOf(plans: readonly FilePlan[]): EventFiles[] {
  const events = new Map<string | null, FilePlan[]>();
  for (const plan of plans) {
    if (plan.outcome in OUTCOMES)
      events.set(plan.eventId, [...(events.get(plan.eventId) ?? []), plan]);
  }
  const isIdle = ({ outcome }: FilePlan): number => Number(outcome === 'unchanged');
  return [...events.values()].map(
    files => files.sort((a, b) => isIdle(a) - isIdle(b)) as EventFiles,
  );
}

function Lines({ what, lines }: { what: string; lines: string[] }): ReactNode {
  if (!lines.length) return null;
  return (
    <Folded title={counted(lines.length, what)} open={lines.length <= LINES_SHOWN}>
      <ul>
        {lines.map((line, at) => (
          <li key={at}>{line}</li>
        ))}
      </ul>
    </Folded>
  );
}

function Preview({ file }: { file: string }): ReactNode {
  const { batchId, edition, step } = useImport();
  const params = { path: { id: batchId! }, query: { file } };
  const query = useQuery({
    queryKey: ['preview', params, edition],
    queryFn: async () => (await client.GET('/operator/imports/{id}/results', { params })).data!,
    enabled: !step,
    staleTime: 'static',
  });
  return (
    <LoadedList query={query} empty="It has no results.">
      {lines => (
        <Table
          label={`Classes in ${file}`}
          rows={lines}
          headingOf={({ classCode }) => classCode}
          columns={resultColumns<ResultLine>(({ name }) => name)}
        />
      )}
    </LoadedList>
  );
}

export function EventPlan({ files, isAlone }: { files: EventFiles; isAlone: boolean }): ReactNode {
  const isPublished = useImport(now => now.isPublished);
  const [{ file, outcome, eventId, event }] = files;
  const { name, status } = event!;
  const paths = files.map(plan => plan.file);
  const outranked = files
    .filter(({ because }) => OUTRANKED.includes(because!))
    .map(plan => plan.file);
  const standing = files.filter(plan => plan.outcome === outcome);
  const results = standing.reduce((sum, plan) => sum + plan.results, 0);
  const warnings = files.flatMap(plan =>
    plan.warnings.map(warning => (files.length > 1 ? `${plan.file}: ${warning}` : warning)),
  );
  return (
    <article className="card" aria-label={name}>
      <div className="heading">
        <h3>
          {isPublished || outcome !== 'added' ? (
            <Link href={`/events/${eventId}`}>{name}</Link>
          ) : (
            name
          )}{' '}
          <span className={`tag ${outcome}`}>
            {OUTCOMES[outcome as keyof typeof OUTCOMES][isPublished ? 'done' : 'planned']}
          </span>
        </h3>
        {isPublished ? (
          <a href={`/events/${eventId}`}>See it as drivers do</a>
        ) : (
          <>
            {outranked.length > 0 && (
              <ActionButton
                label="Use it all the same"
                about={name}
                look="link"
                onPress={() => sayOf(outranked, { use: 'anyway' })}
              />
            )}
            {outranked.length < files.length && (
              <DialogButton label="Change details" about={name} look="link" title="Event details">
                <DetailsForm details={event!} onSave={details => sayOf(paths, details)} />
              </DialogButton>
            )}
            <ActionButton
              label="Leave out"
              about={name}
              look="link"
              onPress={() => sayOf(paths, { use: 'never' })}
            />
          </>
        )}
      </div>
      <p className="row">
        <EventStatus status={status} />
        <span className="quiet">
          {joinFacts([detailsLine(event!), counted(results, 'result'), files.length === 1 && file])}
        </span>
      </p>
      {files.length > 1 && <Lines what="file" lines={paths} />}
      <Lines what="change" lines={files.flatMap(({ changes }) => changes)} />
      <Lines what="warning" lines={warnings} />
      {!isPublished && (
        <Folded title="Classes, as they will appear" open={isAlone && outcome !== 'unchanged'}>
          <Preview file={file} />
        </Folded>
      )}
    </article>
  );
}
