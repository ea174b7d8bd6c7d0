import { counted } from '@autocross/rules/words';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import type { Dossier, Reply } from '../../api/types';
import { useFilters } from '../../lib/use-filters';
import { ActionButton } from '../../parts/action-button';
import { ClubAndSeason, Pager } from '../../parts/filters';
import { LoadedList } from '../../parts/loaded';
import { Page } from '../../parts/page';
import { Tabs } from '../../parts/tabs';
import { Dossiers, driverName } from './dossiers';
import { DriverFinder } from './driver-finder';
import { rule, Rulings } from './rulings';

type Pair = Reply<'get', '/operator/drivers/doubtful'>['items'][number];

const PAGE = 20;
const tabs = (
  <Tabs
    of={{
      '/drivers': 'To review',
      '/drivers/find': 'Find a driver',
      '/drivers/rulings': 'Rulings',
    }}
  />
);

function PairCard({ drivers, resemblance, shared, against }: Pair): ReactNode {
  const [one, other] = drivers as [Dossier, Dossier];
  const about = drivers.map(driverName).join(' and ');
  const settle = (kind: 'merge' | 'keep-apart') => async () =>
    (await rule({ kind, driverId: one.id, otherId: other.id })).done;
  return (
    <article className="card" aria-label={about}>
      <Dossiers drivers={drivers} />
      <div className="heading">
        <p>
          <b>Alike:</b> {[resemblance, ...shared].join(', ')}.{' '}
          {against && (
            <>
              <b>Against:</b> {against}.
            </>
          )}
        </p>
        <ActionButton label="Two people" about={about} onPress={settle('keep-apart')} />
        <ActionButton label="One person: merge" about={about} onPress={settle('merge')} />
      </div>
    </article>
  );
}

export function ReviewPage(): ReactNode {
  const { get, offset } = useFilters();
  const wanted = { club: get('club'), season: Number(get('season')) || undefined };
  const query = api.useQuery(
    'get',
    '/operator/drivers/doubtful',
    { params: { query: { ...wanted, offset, limit: PAGE } } },
    { placeholderData: keepPreviousData },
  );
  const total = query.data?.total;
  return (
    <Page title="Drivers">
      {tabs}
      <div className="row">
        <ClubAndSeason />
      </div>
      {!!total && (
        <p className="quiet">
          {counted(total, 'pair')} may be one person. Ranked and recent drivers come first. If you
          are not sure, leave a pair as it is.
        </p>
      )}
      <LoadedList query={query} empty="Nothing to review here.">
        {pairs =>
          pairs.map(pair => <PairCard key={pair.drivers.map(({ id }) => id).join()} {...pair} />)
        }
      </LoadedList>
      <Pager total={total} size={PAGE} />
    </Page>
  );
}

export function FindDriverPage(): ReactNode {
  const { get, set } = useFilters();
  return (
    <Page title="Drivers">
      {tabs}
      <DriverFinder text={get('q') ?? ''} onSearch={text => set('q', text)} />
    </Page>
  );
}

export function RulingsPage(): ReactNode {
  return (
    <Page title="Drivers">
      {tabs}
      <Rulings />
    </Page>
  );
}
