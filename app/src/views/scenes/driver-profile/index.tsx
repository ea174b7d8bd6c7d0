import type { HistoryFilter } from '@autocross/rules/history';
import { useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTappedDriver } from '~/hooks/use-driver-link';
import { keepProfile, useDriverProfile } from '~/hooks/use-driver-profile';
import { Later } from '~/hooks/use-painted';
import { afterPaint } from '~/lib/after-paint';
import { statusOf } from '~/lib/api/error';
import type { Profile } from '~/lib/api/profiles';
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
  const known = isGone ? undefined : (profile ?? tapped);
  // The tapped row's figures stay in the header until the chart under it is drawn.
  const driver = useDeferredValue(known) ?? known;

  const show = useCallback(
    (next: Section) => navigation.setParams({ show: next === 'overview' ? undefined : next }),
    [navigation],
  );
  const showResults = useCallback(
    (next: HistoryFilter) => navigation.setParams({ show: 'results', ...paramsOf(next) }),
    [navigation],
  );

  const items = useMemo(
    () => (profile ? itemsOf(section, filter, { profile, openResult, showResults }) : []),
    [profile, section, filter, showResults],
  );

  const header = useMemo(
    () => (
      <Header
        testID={driver && 'profile-header'}
        driver={driver}
        actions={driver && <Actions driver={driver} />}
        show={show}
        showResults={showResults}
      />
    ),
    [driver, show, showResults],
  );
  const tabs = useMemo(() => <SectionTabs value={section} onChange={show} />, [section, show]);

  if (isGone) return <DriverNotFound />;
  return (
    <>
      {/* The header goes on screen first, the section a frame later, and the rest after that. */}
      <Later isAwaited>
        <Later>{driver && <TopBar driver={driver} showsName={isNameHidden} />}</Later>
      </Later>
      {profile && <Visit profile={profile} openedAs={driverId} />}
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
          ) : (
            <Later>
              <ListSkeleton rows={6} badge />
            </Later>
          )
        }
      />
      <ResultSheet resultId={resultId} onClose={() => openResult(null)} />
    </>
  );
}

/** Lists the driver as recently viewed, and moves a merged driver's old address to the new one. */
function Visit({ profile, openedAs }: { profile: Profile; openedAs: string }): null {
  const navigation = useNavigation<ScreenProps<'DriverProfile'>['navigation']>();
  useEffect(() => {
    // After the header's frame and the chart's, even if the reader has gone back by then.
    afterPaint(() => afterPaint(() => rememberDriver(profile, openedAs)));
    if (profile.id === openedAs) return;
    keepProfile(profile);
    navigation.setParams({ driverId: profile.id });
  }, [profile, openedAs, navigation]);
  return null;
}
