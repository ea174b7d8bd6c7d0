import { joinFacts } from '@autocross/rules/words';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { api, byId, client } from '../api/client';
import type { Contest } from '../api/types';
import { day, moment } from '../lib/words';
import { ActionButton, ConfirmButton } from '../parts/action-button';
import { DialogButton } from '../parts/dialog';
import { Field, Form, typed } from '../parts/form';
import { LoadedList } from '../parts/loaded';
import { Page, Section } from '../parts/page';
import { Table } from '../parts/table';
import { eventColumns } from './events/event-columns';

const STATUSES = { open: 'Open', locked: 'Locked', live: 'Live', final: 'Final' };

function LockForm({
  label,
  at,
  onSave,
}: {
  label: string;
  at: Date;
  onSave: (lockAt: string) => Promise<string>;
}): ReactNode {
  return (
    <Form label={label} onSend={form => onSave(new Date(typed(form, 'lockAt')).toISOString())}>
      <Field
        label="Picks lock at"
        name="lockAt"
        type="datetime-local"
        max="2099-12-31T23:59"
        required
        defaultValue={format(at, "yyyy-MM-dd'T'HH:mm")}
        hint={`In this computer's time zone, ${Intl.DateTimeFormat().resolvedOptions().timeZone}. The first time on the board locks them too.`}
      />
    </Form>
  );
}

async function open(eventId: string, lockAt: string): Promise<string> {
  await client.POST('/operator/contests', { body: { eventId, lockAt } });
  return 'The contest is open.';
}

async function moveLock(id: string, lockAt?: string): Promise<string> {
  const { data } = await client.PATCH('/operator/contests/{id}', { ...byId(id), body: { lockAt } });
  return data!.status === 'open' ? `Picks lock on ${moment(data!.lockAt)}.` : 'Picks are locked.';
}

async function remove(id: string): Promise<string> {
  await client.DELETE('/operator/contests/{id}', byId(id));
  return 'The contest is deleted.';
}

async function restore(id: string): Promise<string> {
  await client.POST('/operator/contests/{id}/restore', byId(id));
  return 'The contest is back, with its picks.';
}

function Actions({ id, event: { name }, status, lockAt }: Contest): ReactNode {
  return (
    <>
      {status === 'open' && (
        <ConfirmButton
          label="Lock now"
          about={name}
          look="link"
          question={`Lock the picks for ${name}?`}
          onPress={() => moveLock(id)}
        >
          Nobody will be able to make or change a pick.
        </ConfirmButton>
      )}
      {(status === 'open' || status === 'locked') && (
        <DialogButton label="Move the lock" about={name} look="link" title={name}>
          <LockForm label="Save" at={new Date(lockAt)} onSave={to => moveLock(id, to)} />
        </DialogButton>
      )}
      <ConfirmButton
        label="Delete"
        about={name}
        look="link"
        question={`Delete the contest for ${name}?`}
        onPress={() => remove(id)}
      >
        Its picks are kept, and you can restore it.
      </ConfirmButton>
    </>
  );
}

function Contests({
  label,
  contests,
  actions,
}: {
  label: string;
  contests: Contest[];
  actions: (contest: Contest) => ReactNode;
}): ReactNode {
  return (
    <Table
      label={label}
      rows={contests}
      columns={[
        { title: 'Date', kind: 'unbroken', cell: ({ event }) => day(event.date) },
        {
          title: 'Event',
          cell: ({ event }) => <Link href={`/events/${event.id}`}>{event.name}</Link>,
        },
        {
          title: 'Status',
          cell: ({ status }) => <span className={`tag ${status}`}>{STATUSES[status]}</span>,
        },
        { title: 'Picks lock', kind: 'unbroken', cell: ({ lockAt }) => moment(lockAt) },
        { title: 'Actions', kind: 'actions', cell: actions },
      ]}
    />
  );
}

export function ContestsPage(): ReactNode {
  const contests = api.useQuery('get', '/operator/contests');
  const deleted = api.useQuery('get', '/operator/contests/deleted').data?.items ?? [];
  const taken = new Set(contests.data?.items.map(({ eventId }) => eventId));
  const listed = api.useQuery(
    'get',
    '/operator/events',
    { params: { query: { status: 'scheduled', limit: 500 } } },
    { select: ({ items }) => ({ items: items.filter(({ id }) => !taken.has(id)) }) },
  );
  return (
    <Page title="Contests">
      <LoadedList
        query={contests}
        empty="No contests yet. In one, drivers pick the winner of each class before an event."
      >
        {items => (
          <Contests
            label="Contests"
            contests={items}
            actions={contest => <Actions {...contest} />}
          />
        )}
      </LoadedList>
      <Section title="Entry lists with no contest">
        <LoadedList
          query={listed}
          empty={
            <>
              To open a contest, first <Link href="/">import the entry list</Link> of an event.
            </>
          }
        >
          {events => (
            <Table
              label="Entry lists"
              rows={events}
              columns={[
                ...eventColumns<(typeof events)[number]>(({ id, name }) => (
                  <Link href={`/events/${id}`}>{name}</Link>
                )),
                {
                  title: 'Actions',
                  kind: 'actions',
                  cell: ({ id, name, date }) => (
                    <DialogButton
                      label="Open a contest"
                      about={name}
                      look="link"
                      title={joinFacts([name, day(date)])}
                    >
                      <LockForm
                        label="Open the contest"
                        at={new Date(`${date}T08:00`)}
                        onSave={lockAt => open(id, lockAt)}
                      />
                    </DialogButton>
                  ),
                },
              ]}
            />
          )}
        </LoadedList>
      </Section>
      {deleted.length > 0 && (
        <Section title="Deleted contests">
          <Contests
            label="Contests to restore"
            contests={deleted}
            actions={({ id, event }) => (
              <ActionButton
                label="Restore"
                about={event.name}
                look="link"
                onPress={() => restore(id)}
              />
            )}
          />
        </Section>
      )}
    </Page>
  );
}
