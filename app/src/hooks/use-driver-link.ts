import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { afterPaint } from '~/lib/after-paint';
import type { DriverSummary } from '~/lib/api/drivers';
import { useOpeningProfile } from '~/store/opening-profile';
import { prefetchProfile } from './use-driver-profile';

type Link = Record<'onPointerDown' | 'onPressIn' | 'onPress', () => void>;

let tapped: DriverSummary | undefined;

/**
 * The handlers of a row that opens a profile. Given the row's whole summary, its header paints
 * before the server answers, and before `leave` tidies the screen that is left.
 */
export function useDriverLink(): (
  driver: DriverSummary | { id: string },
  leave?: () => void,
) => Link {
  const navigation = useNavigation();
  const isFree = (): boolean => navigation.isFocused() && !useOpeningProfile.getState().push;
  return (driver, leave) => {
    const summary = 'winRate' in driver ? driver : undefined;
    const previewed = Platform.OS === 'web' && summary;
    function push(): void {
      // The second tap of a double tap arrives while the screen is being covered.
      if (!navigation.isFocused()) return;
      leave?.();
      tapped = summary;
      navigation.dispatch(StackActions.push('DriverProfile', { driverId: driver.id }));
    }
    return {
      onPointerDown() {
        if (previewed && isFree()) useOpeningProfile.setState({ driver: previewed });
      },
      // A quick tap reports this as it ends, so the request waits for a frame.
      onPressIn: () => void afterPaint(() => prefetchProfile(driver.id)),
      onPress() {
        if (!previewed) push();
        else if (isFree()) useOpeningProfile.setState({ driver: previewed, push });
      },
    };
  };
}

/** The summary in the row that opened this screen, if one did. */
export function useTappedDriver(id: string): DriverSummary | undefined {
  const [driver] = useState(tapped);
  return driver?.id === id ? driver : undefined;
}
