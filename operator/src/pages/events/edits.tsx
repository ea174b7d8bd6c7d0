import { joinFacts } from '@autocross/rules/words';
import type { ReactNode } from 'react';
import { api, byId, client } from '../../api/client';
import { moment } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { LoadedList } from '../../parts/loaded';
import { Table } from '../../parts/table';

const KINDS = { change: 'Corrected', add: 'Added', remove: 'Removed' };

async function undo(id: string): Promise<string> {
  const { data } = await client.DELETE('/operator/edits/{id}', byId(id));
  return `The edit to ${data!.edit.subject} is undone.`;
}

export function Edits({ eventId }: { eventId: string }): ReactNode {
  const query = api.useQuery('get', '/operator/edits', { params: { query: { eventId } } });
  return (
    <LoadedList query={query} empty="Every result is as its file printed it.">
      {edits => (
        <Table
          label="Edits"
          rows={edits.toReversed()}
          columns={[
            { title: 'When', kind: 'unbroken', cell: ({ createdAt }) => moment(createdAt) },
            { title: 'Result', cell: ({ subject }) => subject },
            {
              title: 'Edit',
              cell: ({ kind, description }) => joinFacts([KINDS[kind], description]),
            },
            {
              title: 'Actions',
              kind: 'actions',
              cell: ({ id, subject }) => (
                <ActionButton label="Undo" about={subject} look="link" onPress={() => undo(id)} />
              ),
            },
          ]}
        />
      )}
    </LoadedList>
  );
}
