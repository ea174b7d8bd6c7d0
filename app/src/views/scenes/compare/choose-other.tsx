import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import { usePageTitle } from '~/hooks/use-page-title';
import type { DriverSummary } from '~/lib/api/drivers';
import { statusOf } from '~/lib/api/error';
import { useRecentDrivers } from '~/store/recent-drivers';
import { useUser } from '~/store/session';
import { Banner } from '~/views/components/banner';
import { DriverNotFound } from '~/views/components/driver-not-found';
import { DriverRow } from '~/views/components/driver-row';
import { DriverSearchList } from '~/views/components/driver-search-list';
import { EmptyState } from '~/views/components/empty-state';
import { HeaderSearch } from '~/views/components/search-field';
import { SectionHeader } from '~/views/components/section-header';

interface Props {
  driverId: string;
  onChoose: (otherId: string) => void;
}

export function ChooseOther({ driverId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [choseSelf, setChoseSelf] = useState(false);
  const { data: profile, error } = useDriverProfile(driverId);
  const isGone = statusOf(error) === 404;
  usePageTitle(isGone ? undefined : profile ? t('compare.choose', profile) : t('titles.Compare'));
  if (isGone) return <DriverNotFound />;

  const ownId = profile?.id ?? driverId;
  function choose({ id }: DriverSummary): void {
    Keyboard.dismiss();
    if (id === ownId) setChoseSelf(true);
    else onChoose(id);
  }
  const opponents = profile?.opponents.map(opponent => opponent.driver) ?? [];
  return (
    <>
      <HeaderSearch label={t('compare.search')} value={query} onChangeText={setQuery} />
      {choseSelf && <Banner icon="information-circle-outline" message={t('compare.sameDriver')} />}
      <DriverSearchList
        query={query}
        pressOf={driver => ({ onPress: () => choose(driver) })}
        idle={<Suggestions ownId={ownId} opponents={opponents} onChoose={choose} />}
      />
    </>
  );
}

function Suggestions(props: {
  ownId: string;
  opponents: DriverSummary[];
  onChoose: (driver: DriverSummary) => void;
}): ReactElement {
  const { t } = useTranslation();
  const me = useDriverProfile(useUser()?.driverId).data;
  const recent = useRecentDrivers();
  const paddingBottom = useBottomInset();

  const listed = new Set([props.ownId]);
  const groups = (
    [
      ['you', me ? [me] : []],
      ['opponents', props.opponents],
      ['recent', recent],
    ] as [name: 'you' | 'opponents' | 'recent', drivers: DriverSummary[]][]
  )
    .map(([name, all]) => ({
      name,
      drivers: all.filter(({ id }) => !listed.has(id) && listed.add(id)),
    }))
    .filter(group => group.drivers.length > 0);

  if (groups.length === 0) return <EmptyState icon="search" title={t('compare.search')} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
      {groups.flatMap(({ name, drivers }) => [
        <SectionHeader key={name} title={t(`compare.suggestions.${name}`)} />,
        ...drivers.map(driver => (
          <DriverRow key={driver.id} driver={driver} onPress={() => props.onChoose(driver)} />
        )),
      ])}
    </ScrollView>
  );
}
