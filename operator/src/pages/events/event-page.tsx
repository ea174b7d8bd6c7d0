import { counted } from '@autocross/rules/words';
import type { ReactNode } from 'react';
import { Link, useLocation, useParams } from 'wouter';
import { api, byId, client } from '../../api/client';
import type { Details, Event } from '../../api/types';
import { detailsLine } from '../../lib/words';
import { ActionButton, ConfirmButton } from '../../parts/action-button';
import { Changes } from '../../parts/changes';
import { DetailsForm } from '../../parts/details-form';
import { DialogButton } from '../../parts/dialog';
import { Loaded } from '../../parts/loaded';
import { Page } from '../../parts/page';
import { Tabs } from '../../parts/tabs';
import { startReplacing } from '../import/import-store';
import { Edits } from './edits';
import { EventStatus } from './event-columns';
import { Originals } from './originals';
import { Results } from './results';

function Actions({ event }: { event: Event }): ReactNode {
  const { id, name, status, entrantCount } = event;
  const [, navigate] = useLocation();
  async function save(body: Details): Promise<string | undefined> {
    if (!Object.keys(body).length) return undefined;
    await client.PATCH('/operator/events/{id}', { ...byId(id), body });
    return body.status === 'final' ? `${name} is final.` : 'The details are saved.';
  }
  async function remove(): Promise<string> {
    await client.DELETE('/operator/events/{id}', byId(id));
    navigate('/events/deleted');
    return `${name} is deleted.`;
  }
  return (
    <div className="row">
      {status === 'live' && (
        <ActionButton label="Mark final" look="primary" onPress={() => save({ status: 'final' })} />
      )}
      <DialogButton label="Edit details" title="Event details">
        <DetailsForm details={event} onSave={save} />
      </DialogButton>
      <ActionButton
        label="Replace with a file"
        onPress={() => {
          startReplacing(event);
          navigate('/');
        }}
      />
      <ConfirmButton label="Delete" question={`Delete ${name}?`} onPress={remove}>
        Its results will leave the profiles and ratings of {counted(entrantCount, 'entrant')}. You
        can restore it later.
      </ConfirmButton>
    </div>
  );
}

export function EventPage(): ReactNode {
  const { id, part } = useParams<{ id: string; part?: string }>();
  const query = api.useQuery('get', '/operator/events/{id}', byId(id));
  const path = `/events/${id}`;
  return (
    <Page
      title={query.data?.name ?? 'Event'}
      actions={query.data && <Actions event={query.data} />}
    >
      <Loaded query={query}>
        {event => (
          <>
            <p className="row">
              <EventStatus status={event.status} />
              <span className="quiet">{detailsLine(event)}</span>
              <a href={path}>See it as drivers do</a>
            </p>
            <Tabs
              of={{
                [path]: 'Results',
                [`${path}/edits`]: 'Edits',
                [`${path}/files`]: 'Original files',
                [`${path}/changes`]: 'Who changed what',
              }}
            />
            {!part && <Results event={event} />}
            {part === 'edits' && <Edits eventId={id} />}
            {part === 'files' && <Originals eventId={id} />}
            {part === 'changes' && <Changes eventId={id} />}
          </>
        )}
      </Loaded>
      {query.isError && <Link href="/events">Go to Events</Link>}
    </Page>
  );
}
