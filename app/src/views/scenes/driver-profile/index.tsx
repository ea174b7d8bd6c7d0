import type { HistoryFilter } from '@autocross/rules/history';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTappedDriver } from '~/hooks/use-driver-link';
import { keepProfile, useDriverProfile } from '~/hooks/use-driver-profile';
import { Later, usePainted } from '~/hooks/use-painted';
import { statusOf } from '~/lib/api/error';
import type { ScreenProps } from '~/lib/nav/routes';
import { rememberDriver } from '~/store/recent-drivers';
import { DriverNotFound } from '~/views/components/driver-not-found';
import { ErrorState } from '~/views/components/error-state';
import { SavedCopyBanner } from '~/views/components/query-state';
import { ResultSheet } from '~/views/components/result-sheet';
import { ListSkeleton } from '~/views/components/skeleton';
import { Actions } from './actions';
import { Header } from './header';
import { itemsOf } from './items';
import { ProfileList } from './profile-list';
import { filterIn, paramsOf } from './results/filter';
import { SectionTabs } from './section-tabs';
import { type Section, SECTIONS } from './sections';
import { TopBar } from './top-bar';

export function DriverProfileScreen({
  route,
  navigation,
}: ScreenProps<'DriverProfile'>): ReactElement {
  const { driverId } = route.params;
  const section = SECTIONS.find(name => name === route.params.show) ?? 'overview';
  const filter = useMemo(() => filterIn(route.params), [route.params]);
  const [isNameHidden, setNameHidden] = useState(false);
  const [resultId, openResult] = useState<string | null>(null);

  const query = useDriverProfile(driverId);
  const tapped = useTappedDriver(driverId);
  const isGone = statusOf(query.error) === 404;
  const profile = isGone ? undefined : query.data;
  const driver = isGone ? undefined : (profile ?? tapped);

  // The header goes on screen first, the section a frame later, and the rest after that.
  const isPainted = usePainted({ isAwaited: true });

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

  const ranks = profile?.ranks;
  const header = useMemo(
    () => (
      <Header
        testID={driver && 'profile-header'}
        driver={driver}
        ranks={ranks}
        actions={driver && <Actions driver={driver} />}
        show={show}
        showResults={showResults}
      />
    ),
    [driver, ranks, show, showResults],
  );
  const tabs = useMemo(() => <SectionTabs value={section} onChange={show} />, [section, show]);

  if (isGone) return <DriverNotFound />;
  return (
    <>
      {driver && isPainted && (
        <Later>
          <TopBar driver={driver} showsName={isNameHidden} />
        </Later>
      )}
      <SavedCopyBanner query={query} />
      <ProfileList
        onNameHidden={setNameHidden}
        header={header}
        tabs={tabs}
        items={items}
        page={`${section} ${JSON.stringify(filter)}`}
        onRefresh={query.refetch}
        empty={
          query.error && !profile ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : isPainted ? (
            <Later>
              <ListSkeleton rows={6} badge />
            </Later>
          ) : null
        }
      />
      <ResultSheet resultId={resultId} onClose={() => openResult(null)} />
    </>
  );
}
