import type { HistoryFilter } from '@autocross/rules/history';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTappedDriver } from '~/hooks/use-driver-link';
import { keepProfile, useDriverProfile } from '~/hooks/use-driver-profile';
import { usePainted } from '~/hooks/use-painted';
import { statusOf } from '~/lib/api/error';
import type { ScreenProps } from '~/lib/nav/routes';
import { rememberDriver } from '~/store/recent-drivers';
import { DriverNotFound } from '~/views/components/driver-not-found';
import { ErrorState } from '~/views/components/error-state';
import { SavedCopyBanner } from '~/views/components/query-state';
import { ResultSheet } from '~/views/components/result-sheet';
import { ShareButton } from '~/views/components/share-button';
import { ListSkeleton } from '~/views/components/skeleton';
import { Actions } from './actions';
import { Header } from './header';
import { itemsOf } from './items';
import { ProfileList } from './profile-list';
import { filterIn, paramsOf } from './results/filter';
import { SectionTabs } from './section-tabs';
import { type Section, SECTIONS } from './sections';

export function DriverProfileScreen({
  route,
  navigation,
}: ScreenProps<'DriverProfile'>): ReactElement {
  const { t } = useTranslation();
  const { driverId } = route.params;
  const section = SECTIONS.find(name => name === route.params.show) ?? 'overview';
  const filter = useMemo(() => filterIn(route.params), [route.params]);
  const [resultId, openResult] = useState<string | null>(null);

  const query = useDriverProfile(driverId);
  const tapped = useTappedDriver(driverId);
  const isGone = statusOf(query.error) === 404;
  const profile = isGone ? undefined : query.data;
  const driver = isGone ? undefined : (profile ?? tapped);

  // The header goes on screen first, and everything else a frame later: the list is slow to mount.
  const isPainted = usePainted();

  useEffect(() => {
    if (!profile || !isPainted) return;
    rememberDriver(profile, driverId);
    if (profile.id === driverId) return;
    keepProfile(profile);
    navigation.setParams({ driverId: profile.id });
  }, [profile, isPainted, driverId, navigation]);

  const show = useCallback(
    (next: Section) => navigation.setParams({ show: next === 'overview' ? undefined : next }),
    [navigation],
  );
  const showResults = useCallback(
    (next: HistoryFilter) => navigation.setParams({ show: 'results', ...paramsOf(next) }),
    [navigation],
  );

  const items = useMemo(
    () =>
      profile && isPainted ? itemsOf(section, filter, { profile, openResult, showResults }) : [],
    [profile, isPainted, section, filter, showResults],
  );

  if (isGone) return <DriverNotFound />;
  const header = (
    <Header
      testID={driver && 'profile-header'}
      driver={driver}
      ranks={profile?.ranks}
      actions={driver && <Actions driver={driver} />}
      show={show}
      showResults={showResults}
    />
  );
  const tabs = <SectionTabs value={section} onChange={show} />;
  if (!isPainted) {
    return (
      <>
        <SavedCopyBanner query={query} />
        {header}
        {tabs}
      </>
    );
  }
  return (
    <>
      {driver && (
        <ShareButton
          title={driver.name}
          label={t('profile.share')}
          path={`/drivers/${driver.id}`}
        />
      )}
      <SavedCopyBanner query={query} />
      <ProfileList
        name={driver?.name}
        header={header}
        tabs={tabs}
        items={items}
        page={`${section} ${JSON.stringify(filter)}`}
        onRefresh={query.refetch}
        empty={
          query.error && !profile ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <ListSkeleton rows={6} badge />
          )
        }
      />
      <ResultSheet resultId={resultId} onClose={() => openResult(null)} />
    </>
  );
}
