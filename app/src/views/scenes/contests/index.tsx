import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContests } from '~/hooks/use-contests';
import { ContestRow } from '~/views/components/contest-row';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';

export function ContestsScreen(): ReactElement {
  const { t } = useTranslation();
  const contests = useContests();
  return (
    <QueryState query={contests}>
      {({ items }) => (
        <List
          data={items}
          keyExtractor={contest => contest.id}
          onRefresh={contests.refetch}
          renderItem={({ item }) => <ContestRow contest={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="trophy-outline"
              title={t('contests.emptyTitle')}
              message={t('contests.empty')}
            />
          }
        />
      )}
    </QueryState>
  );
}
