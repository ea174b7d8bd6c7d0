import { getDefaultHeaderHeight } from '@react-navigation/elements';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { afterPaint } from '~/lib/after-paint';
import type { DriverSummary } from '~/lib/api/drivers';
import { useOpeningProfile } from '~/store/opening-profile';
import { Header } from './header';

const REHEARSAL_DELAY_MS = 500;

const NOBODY: DriverSummary = {
  id: '',
  name: '–',
  region: '',
  rank: 1,
  rankedCount: 234_567_890,
  rating: 1500,
  ratingChange: 1,
  events: 1,
  classWins: 1,
  trophies: 1,
  winRate: 1,
  usualClass: null,
  latestCar: null,
  firstSeason: 2000,
  lastSeason: 2001,
};

/**
 * A phone answers a tap by sliding the next screen in. A browser shows nothing until the screen is
 * built, so there a profile's header is painted over the app first, and its screen then replaces it.
 */
export function ProfilePreview(): ReactNode {
  const opening = useOpeningProfile();
  useEffect(() => {
    if (!opening) return;
    return afterPaint(() => {
      useOpeningProfile.setState(null);
      opening.push();
    });
  }, [opening]);

  return (
    <>
      {opening && <Cover driver={opening.driver} />}
      <Rehearsal />
    </>
  );
}

/** Lays a header out once, unseen, so that the first tap finds its code, styles and fonts ready. */
function Rehearsal(): ReactNode {
  const [isOn, setOn] = useState(false);
  const cover = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => setOn(true), REHEARSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useLayoutEffect(() => {
    cover.current?.getBoundingClientRect();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it must be gone before the paint
    setOn(false);
  }, [isOn]);
  return isOn && <Cover ref={cover} driver={NOBODY} />;
}

const ignore = (): void => {};

function Cover({ driver, ref }: { driver: DriverSummary; ref?: Ref<View> }): ReactElement {
  const { colors } = useTheme();
  const barHeight = getDefaultHeaderHeight(useWindowDimensions(), false, useSafeAreaInsets().top);
  return (
    <View ref={ref} aria-hidden style={[styles.cover, { backgroundColor: colors.ground }]}>
      <View style={{ height: barHeight, backgroundColor: colors.brand }} />
      <Header driver={driver} show={ignore} showResults={ignore} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-only' },
});
