import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useMe } from '../../api/me';
import type { Dossier } from '../../api/types';
import { SearchField } from '../../parts/filters';
import { LoadedList } from '../../parts/loaded';
import { type Column, Table } from '../../parts/table';
import { DriverLink } from './dossiers';

const MOST_FOUND = 50;

interface Props {
  text: string;
  onSearch: (text: string) => void;
  action?: Column<Dossier>['cell'];
}

export function DriverFinder({ text, onSearch, action }: Props): ReactNode {
  const { club } = useMe();
  const query = api.useQuery(
    'get',
    '/operator/drivers',
    { params: { query: { q: text, limit: MOST_FOUND } } },
    { enabled: !!text, placeholderData: keepPreviousData },
  );
  const whose = club
    ? ' A driver who has also run at another club is for the owner to rule on.'
    : '';
  return (
    <>
      <div className="row">
        <SearchField label="Name, as a file printed it" text={text} onSearch={onSearch} />
      </div>
      {text ? (
        <LoadedList query={query} empty={`Nobody has that name. Try a part of it.${whose}`}>
          {drivers => (
            <>
              <Table
                label="Drivers found"
                rows={drivers}
                columns={[
                  { title: 'Driver', cell: driver => <DriverLink driver={driver} /> },
                  { title: 'From', cell: ({ towns, region }) => towns.at(-1) ?? region },
                  { title: 'Latest car', cell: ({ latestCar }) => latestCar },
                  { title: 'Seasons', kind: 'unbroken', cell: ({ seasons }) => seasons },
                  { title: 'Results', kind: 'figure', cell: ({ resultCount }) => resultCount },
                  action && { title: 'Actions', kind: 'actions', cell: action },
                ]}
              />
              {drivers.length === MOST_FOUND && (
                <p className="quiet">There may be more. Type more of the name.</p>
              )}
            </>
          )}
        </LoadedList>
      ) : (
        <p className="empty">Type a name to find a driver, hidden or not.</p>
      )}
    </>
  );
}
