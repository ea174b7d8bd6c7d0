import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventFilters, useEventSearch } from '~/hooks/use-events';
import { useTypedParam } from '~/hooks/use-typed-param';
import type { TabProps } from '~/lib/nav/routes';
import { ChipBar } from '~/views/components/chip';
import { EmptyState } from '~/views/components/empty-state';
import { PickerChip } from '~/views/components/picker-chip';
import { QueryState } from '~/views/components/query-state';
import { HeaderSearch } from '~/views/components/search-field';
import { EventList } from './event-list';

export function EventsScreen({ route, navigation }: TabProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const { q, region } = route.params ?? {};
  const year = Math.trunc(Number(route.params?.year)) || undefined;
  const search = useTypedParam(q, text => navigation.setParams({ q: text }));
  const { query: events, filter, loadMore } = useEventSearch(search.text, year, region);
  const filters = useEventFilters();

  function showAll(): void {
    search.type('');
    navigation.setParams({ year: undefined, region: undefined });
  }

  const empty =
    filter.q || year || region ? (
      <EmptyState
        icon="search"
        title={t('events.noMatch.title')}
        message={t('events.noMatch.message')}
        action={{ label: t('events.noMatch.action'), onPress: showAll }}
      />
    ) : (
      <EmptyState
        icon="flag-outline"
        title={t('events.empty.title')}
        message={t('events.empty.message')}
      />
    );

  return (
    <>
      <HeaderSearch label={t('events.search')} value={search.text} onChangeText={search.type} />
      <ChipBar>
        <PickerChip
          title={t('events.year')}
          anyLabel={t('events.allYears')}
          options={(filters.data?.years ?? []).map(value => ({ value, label: String(value) }))}
          value={year}
          onChange={value => navigation.setParams({ year: value?.toString() })}
        />
        <PickerChip
          title={t('events.region')}
          anyLabel={t('events.allRegions')}
          options={(filters.data?.regions ?? []).map(value => ({ value, label: value }))}
          value={region}
          onChange={value => navigation.setParams({ region: value })}
        />
      </ChipBar>
      <QueryState query={events}>
        {items => (
          <EventList
            // A new search starts at the top.
            key={JSON.stringify(filter)}
            events={items}
            empty={empty}
            loadingMore={events.isFetchingNextPage}
            onEndReached={loadMore}
            onRefresh={() => Promise.all([events.refetch(), filters.refetch()])}
          />
        )}
      </QueryState>
    </>
  );
}
