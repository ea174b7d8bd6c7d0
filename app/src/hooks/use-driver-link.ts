import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { afterPaint } from '~/lib/after-paint';
import type { DriverSummary } from '~/lib/api/drivers';
import { prefetchProfile } from './use-driver-profile';

let tapped: DriverSummary | undefined;

/**
 * The handlers of a row that opens a profile. Given the row's whole summary, its header paints
 * before the server answers. `leave` then tidies the screen that is covered.
 */
export function useDriverLink(): (
  driver: DriverSummary | { id: string },
  leave?: () => void,
) => Record<'onPressIn' | 'onPress', () => void> {
  const navigation = useNavigation();
  return (driver, leave) => ({
    onPressIn: () => prefetchProfile(driver.id),
    onPress() {
      // The second tap of a double tap arrives while the screen is being covered.
      if (!navigation.isFocused()) return;
      tapped = 'winRate' in driver ? driver : undefined;
      navigation.dispatch(StackActions.push('DriverProfile', { driverId: driver.id }));
      if (leave) afterPaint(leave);
    },
  });
}

/** The summary in the row that opened this screen, if one did. */
export function useTappedDriver(id: string): DriverSummary | undefined {
  const [driver] = useState(tapped);
  return driver?.id === id ? driver : undefined;
}
