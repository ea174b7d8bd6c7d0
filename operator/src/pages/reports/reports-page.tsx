import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { api } from '../../api/client';
import { useFilters } from '../../lib/use-filters';
import { Pager } from '../../parts/filters';
import { LoadedList } from '../../parts/loaded';
import { Page } from '../../parts/page';
import { Tabs } from '../../parts/tabs';
import { ReportCard } from './report-card';

const PAGE = 20;

const EMPTY = {
  open: 'No report is waiting. Drivers send them from a profile or a result in the app.',
  settled: 'No report has been settled yet.',
};

export function ReportsPage(): ReactNode {
  const [location] = useLocation();
  const status = location === '/reports/settled' ? 'settled' : 'open';
  const { offset } = useFilters();
  const query = api.useQuery('get', '/operator/reports', {
    params: { query: { status, offset, limit: PAGE } },
  });
  return (
    <Page title="Drivers' reports">
      <Tabs of={{ '/reports': 'Open', '/reports/settled': 'Settled' }} />
      <LoadedList query={query} empty={EMPTY[status]}>
        {reports => reports.map(report => <ReportCard key={report.id} report={report} />)}
      </LoadedList>
      <Pager total={query.data?.total} size={PAGE} />
    </Page>
  );
}

/** Its name in the header, with how many are open. */
export function ReportsTab(): ReactNode {
  const { data } = api.useQuery('get', '/operator/reports', { params: { query: { limit: 1 } } });
  return <>Reports {!!data?.total && <span className="count">{data.total}</span>}</>;
}
