import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { api, byId, client } from '../../api/client';
import type { Dossier, Ruling, WantedRuling } from '../../api/types';
import { moment } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { LoadedList } from '../../parts/loaded';
import { Table } from '../../parts/table';

const KINDS: Record<Ruling['kind'], string> = {
  merge: 'Merged',
  'keep-apart': 'Kept apart',
  split: 'Split',
  rename: 'Renamed to',
  hide: 'Hidden',
};

function describe({ kind, names }: Ruling): string {
  return `${KINDS[kind]}: ${names.join(', ')}`;
}

/** Makes a ruling. Returns the drivers that it leaves, and what to announce. */
export async function rule(body: WantedRuling): Promise<{ drivers: Dossier[]; done: string }> {
  const { ruling, drivers } = (await client.POST('/operator/rulings', { body })).data!;
  return { drivers, done: `${describe(ruling)}. You can undo it under Rulings.` };
}

export async function undoRuling(id: string): Promise<string> {
  await client.DELETE('/operator/rulings/{id}', byId(id));
  return 'The ruling is undone.';
}

/** The rulings in force, newest first: all, or those on one driver. */
export function Rulings({ driverId }: { driverId?: string }): ReactNode {
  const query = api.useQuery(
    'get',
    '/operator/rulings',
    {},
    {
      select: ({ items }) => ({
        items: items.filter(({ driverIds }) => !driverId || driverIds.includes(driverId)).reverse(),
      }),
    },
  );
  return (
    <LoadedList query={query} empty="No merge, split, new name or hiding is in force.">
      {rulings => (
        <Table
          label="Rulings in force"
          rows={rulings}
          columns={[
            { title: 'When', kind: 'unbroken', cell: ({ createdAt }) => moment(createdAt) },
            {
              title: 'Ruling',
              cell: ruling =>
                driverId || !ruling.driverIds[0] ? (
                  describe(ruling)
                ) : (
                  <Link href={`/drivers/${ruling.driverIds[0]}`}>{describe(ruling)}</Link>
                ),
            },
            {
              title: 'Actions',
              kind: 'actions',
              cell: ruling => (
                <ActionButton
                  label="Undo"
                  about={describe(ruling)}
                  look="link"
                  onPress={() => undoRuling(ruling.id)}
                />
              ),
            },
          ]}
        />
      )}
    </LoadedList>
  );
}
