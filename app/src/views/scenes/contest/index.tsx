import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContest } from '~/hooks/use-contests';
import { useLiveRefresh } from '~/hooks/use-live-refresh';
import type { ScreenProps } from '~/lib/nav/routes';
import { NotFoundState } from '~/views/components/not-found-state';
import { QueryState } from '~/views/components/query-state';
import { RefreshBar } from '~/views/components/refresh-bar';
import { Picking } from './picking';
import { Scoring } from './scoring';

export function ContestScreen({ route }: ScreenProps<'Contest'>): ReactElement {
  const { t } = useTranslation();
  const query = useContest(route.params.contestId);
  const status = query.data?.status;
  // A locked contest is asked for too, so that it turns live by itself.
  const since = useLiveRefresh(query.refetch, status === 'live' || status === 'locked');

  return (
    <QueryState query={query} notFound={<NotFoundState title={t('contests.notFound')} />}>
      {contest => (
        <>
          {status === 'live' && <RefreshBar since={since} />}
          {status === 'open' || status === 'locked' ? (
            <Picking contest={contest} onRefresh={query.refetch} />
          ) : (
            <Scoring contest={contest} onRefresh={query.refetch} />
          )}
        </>
      )}
    </QueryState>
  );
}
