import { queryWords } from '@autocross/rules/search/query';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLikelyProfile } from '~/hooks/use-driver-profile';
import { type Matches, useDriverSearch } from '~/hooks/use-driver-search';
import type { FoundDriver } from '~/lib/api/drivers';
import { formatCount } from '~/lib/format';
import { Banner } from './banner';
import { Concealed } from './concealed';
import { DriverRow } from './driver-row';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { List } from './list';
import { QueryState } from './query-state';
import { type PressHandlers, Row } from './row';
import { SectionHeader } from './section-header';
import { ListSkeleton } from './skeleton';

interface RowHandlers {
  /** Leave it out where `renderRight` gives a button: one control cannot hold another. */
  pressOf?: (driver: FoundDriver) => PressHandlers;
  renderRight?: (driver: FoundDriver) => ReactNode;
  /** Offers the ranking of a club whose name is typed. */
  onClub?: (club: string) => void;
}

interface Props extends RowHandlers {
  /** As typed. */
  query: string;
  /** Shown before anything is typed. */
  idle?: ReactNode;
}

/** The drivers that match a search field, in every state from empty to offline. */
export function DriverSearchList({ query, idle, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  const words = queryWords(query).join(' ');
  const isIdle = query.trim() === '';
  // Once shown it stays under the search, so that clearing the field returns to the same place.
  const [wasIdle, setWasIdle] = useState(isIdle);
  if (isIdle && !wasIdle) setWasIdle(true);

  return (
    <View style={{ flex: 1 }}>
      <Concealed when={!isIdle} style={StyleSheet.absoluteFill}>
        {wasIdle && idle}
      </Concealed>
      {words !== '' && <Search words={words} {...handlers} />}
      {words === '' && !isIdle && (
        <EmptyState
          icon="search"
          title={t('drivers.tooShort.title')}
          message={t('drivers.tooShort.message')}
        />
      )}
    </View>
  );
}

function Search({ words, ...handlers }: RowHandlers & { words: string }): ReactElement {
  const { t } = useTranslation();
  const { read, onPhone } = useDriverSearch(words);
  if (!onPhone) {
    return (
      <QueryState query={read} skeleton={<ListSkeleton badge />}>
        {matches => <Found matches={matches} advice={t('drivers.noMatch.message')} {...handlers} />}
      </QueryState>
    );
  }
  const { matches, among } = onPhone;
  return (
    <>
      <Banner
        icon="cloud-offline-outline"
        message={t('drivers.offline', { count: among, shown: formatCount(among) })}
        action={{ label: t('common.retry'), onPress: read.refetch }}
      />
      <Found matches={matches} advice={t('drivers.noMatch.offline')} {...handlers} />
    </>
  );
}

function Found(props: RowHandlers & { matches: Matches; advice: string }): ReactElement {
  const { matches, advice, pressOf, renderRight, onClub } = props;
  const { words, items, more } = matches;
  const { t } = useTranslation();
  useLikelyProfile(pressOf && items[0]?.id);
  const list = useRef<FlashListRef<FoundDriver>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  const clubs = (onClub ? (matches.clubs ?? []) : []).map(({ value: club, count }) => (
    <Row
      key={club}
      chevron
      left={<Icon name="podium-outline" size={24} color="accent" />}
      title={t('drivers.ranking.of', { filter: t('drivers.ranking.clubNamed', { club }) })}
      subtitle={t('drivers.regulars', { count })}
      onPress={() => onClub?.(club)}
    />
  ));

  if (items.length === 0) {
    if (clubs.length > 0) return <View>{clubs}</View>;
    const title = t('drivers.noMatch.title', { query: words });
    return (
      <View role="status">
        <EmptyState icon="search" title={title} message={advice} />
      </View>
    );
  }

  return (
    <List
      ref={list}
      testID="found-drivers"
      data={items}
      keyExtractor={driver => driver.id}
      ListHeaderComponent={
        <>
          {clubs}
          <View role="status">
            <SectionHeader
              title={t(more ? 'drivers.foundMore' : 'drivers.found', { count: items.length })}
              detail={more ? t('drivers.narrow') : undefined}
            />
          </View>
        </>
      }
      renderItem={({ item }) => (
        <DriverRow driver={item} right={renderRight?.(item)} {...pressOf?.(item)} />
      )}
    />
  );
}
