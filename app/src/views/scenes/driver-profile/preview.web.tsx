import { getDefaultHeaderHeight } from '@react-navigation/elements';
import { type CSSProperties, memo, type ReactElement, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { afterPaint } from '~/lib/after-paint';
import type { DriverSummary } from '~/lib/api/drivers';
import { COLUMN_WIDTH } from '~/lib/theme';
import { useOpeningProfile } from '~/store/opening-profile';
import { Header } from './header';

const REST_DELAY_MS = 500;

/** Drawn between touches: the first finds its code and fonts ready, and none leaves a name behind. */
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
 * A browser shows nothing of a screen until all of it is built. So a profile's header is drawn
 * unseen while the finger is down, shown over the app as it lifts, and then replaced by its screen.
 */
export function ProfilePreview(): ReactElement {
  const { driver, push } = useOpeningProfile();
  useEffect(() => {
    if (push) {
      return afterPaint(() => {
        useOpeningProfile.setState({ driver: null, push: null });
        push();
      });
    }
    if (driver === NOBODY) return;
    const timer = setTimeout(() => useOpeningProfile.setState({ driver: NOBODY }), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [driver, push]);

  return createPortal(
    <div
      inert
      aria-hidden
      data-testid="profile-preview"
      style={{ ...LAYER, opacity: push ? 1 : 0 }}
    >
      {driver && <Cover driver={driver} />}
    </div>,
    document.body,
  );
}

const ignore = (): void => {};

const Cover = memo(function Cover({ driver }: { driver: DriverSummary }): ReactElement {
  const { colors } = useTheme();
  const barHeight = getDefaultHeaderHeight(useWindowDimensions(), false, useSafeAreaInsets().top);
  return (
    <View style={{ height: '100%', backgroundColor: colors.ground }}>
      <View style={{ height: barHeight, backgroundColor: colors.brand }} />
      <Header driver={driver} show={ignore} showResults={ignore} />
    </View>
  );
});

const LAYER: CSSProperties = {
  position: 'fixed',
  inset: 0,
  maxWidth: COLUMN_WIDTH,
  margin: 'auto',
  // Above a sheet, which react-native-web puts at 9999.
  zIndex: 10_000,
  pointerEvents: 'none',
  // Laid out and painted apart from the app, so that showing it costs neither.
  contain: 'strict',
  willChange: 'opacity',
};
