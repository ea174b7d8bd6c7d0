import { type ReactNode, useState } from 'react';
import { api, byId, client } from '../../api/client';
import { useMe } from '../../api/me';
import type { Invitation, Reply } from '../../api/types';
import { useFilters } from '../../lib/use-filters';
import { day } from '../../lib/words';
import { ConfirmButton } from '../../parts/action-button';
import { Changes } from '../../parts/changes';
import { ClubField } from '../../parts/club-field';
import { Field, Select, typed } from '../../parts/form';
import { LoadedList } from '../../parts/loaded';
import { Page, Section } from '../../parts/page';
import { Table } from '../../parts/table';
import { InviteButton } from './invite-button';

type Listed = Reply<'get', '/operator/operators'>['items'][number];

const STATUSES = {
  invited: 'Invited',
  expired: 'Link expired',
  active: 'Active',
  withdrawn: 'Withdrawn',
};
const REACHES = { club: "One club's events", all: 'Everything, as an owner' };

function InvitationFields(): ReactNode {
  const [reach, setReach] = useState('club');
  return (
    <>
      <Field
        label="Name"
        name="name"
        required
        hint="It is shown beside each change that they make."
      />
      <Select
        label="They may change"
        choices={REACHES}
        value={reach}
        onChange={({ target }) => setReach(target.value)}
      />
      {reach === 'club' ? (
        <ClubField name="club" required />
      ) : (
        <p>An owner can also download backups, and invite or withdraw anyone.</p>
      )}
    </>
  );
}

function invite(form: FormData): Promise<{ data?: Invitation }> {
  const club = form.has('club') ? typed(form, 'club') : null;
  return client.POST('/operator/operators', { body: { name: typed(form, 'name'), club } });
}

async function withdraw({ id, name }: Listed): Promise<string> {
  await client.DELETE('/operator/operators/{id}', byId(id));
  return `${name} no longer has access.`;
}

function Actions({ operator }: { operator: Listed }): ReactNode {
  const { id, name, status } = operator;
  if (status === 'withdrawn') return null;
  return (
    <>
      <InviteButton
        label="New link"
        about={name}
        look="link"
        title={`A new link for ${name}`}
        invite={() => client.POST('/operator/operators/{id}/invitations', byId(id))}
      >
        <p>
          For another computer, or after a cleared browser. A link that they have not used stops
          working.
        </p>
      </InviteButton>
      <ConfirmButton
        label="Withdraw"
        about={name}
        look="link"
        question={`Withdraw the access of ${name}?`}
        onPress={() => withdraw(operator)}
      >
        It ends at once, on all their devices. What they have published stays.
      </ConfirmButton>
    </>
  );
}

export function OperatorsPage(): ReactNode {
  const me = useMe();
  const { get, set } = useFilters();
  const query = api.useQuery('get', '/operator/operators');
  return (
    <Page
      title="Operators"
      actions={
        <InviteButton
          label="Invite someone"
          look="primary"
          title="Invite an operator"
          invite={invite}
        >
          <InvitationFields />
        </InviteButton>
      }
    >
      <LoadedList
        query={query}
        empty="Nobody has been invited yet. Invite a volunteer from each club."
      >
        {operators => (
          <Table
            label="Operators"
            rows={operators}
            columns={[
              { title: 'Name', cell: ({ id, name }) => (id === me.id ? `${name} (you)` : name) },
              { title: 'May change', cell: ({ club }) => club ?? 'Everything' },
              {
                title: 'Status',
                cell: ({ status }) => <span className={`tag ${status}`}>{STATUSES[status]}</span>,
              },
              { title: 'Invited', kind: 'unbroken', cell: ({ invitedAt }) => day(invitedAt) },
              { title: 'Devices', kind: 'figure', cell: ({ devices }) => devices },
              {
                title: 'Actions',
                kind: 'actions',
                cell: operator => <Actions operator={operator} />,
              },
            ]}
          />
        )}
      </LoadedList>
      <Section title="Who changed what">
        <div className="row">
          <Select
            label="By"
            none="Anyone"
            choices={query.data?.items.map(({ id, name }) => [id, name] as const) ?? []}
            value={get('by') ?? ''}
            onChange={({ target }) => set('by', target.value)}
          />
        </div>
        <Changes operatorId={get('by')} />
      </Section>
    </Page>
  );
}
