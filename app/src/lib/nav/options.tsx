import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { checkSoon } from '~/lib/query/connection';
import type { Colors } from '~/lib/theme';
import { CrashGuard } from '~/views/components/crash-guard';
import { DemoLabel } from '~/views/components/demo-label';
import { RefreshButton } from '~/views/components/refresh-button';
import { Rehearsal } from '~/views/scenes/driver-profile/rehearsal';
import { browserHeader, TITLE_STYLE } from './browser-header';
import { FrozenWhenCovered } from './frozen-when-covered';
import type { StackName } from './routes';

/** What the tabs and the stack have in common. */
export const sharedOptions = (colors: Colors) =>
  ({
    freezeOnBlur: true,
    headerStyle: { backgroundColor: colors.brand },
    headerTintColor: colors.onBrand,
    headerTitleAlign: 'center',
    headerTitleStyle: TITLE_STYLE,
    headerShadowVisible: false,
  }) as const;

export const stackOptions = (colors: Colors): NativeStackNavigationOptions => ({
  ...sharedOptions(colors),
  headerBackButtonDisplayMode: 'minimal',
  header: Platform.OS === 'web' ? browserHeader : undefined,
});

/** None on a phone, where even an empty one can be drawn as a button. */
export const refreshButton =
  Platform.OS === 'web' ? (): ReactElement => <RefreshButton /> : undefined;

/** Known before a screen opens. Set from inside it, they would render the stack a second time. */
export const ownOptions: Partial<Record<StackName, NativeStackNavigationOptions>> = {
  DriverProfile: { headerTitle: '' },
  Ranking: { headerRight: refreshButton },
  EventResults: { headerRight: refreshButton },
  Rivals: { headerRight: refreshButton },
  Contests: { headerRight: refreshButton },
  Contest: { headerRight: refreshButton },
};

/** The screen is drawn first. */
const CHECK_DELAY_MS = 600;

function checkOncePainted(): () => void {
  const timer = setTimeout(checkSoon, CHECK_DELAY_MS);
  return () => clearTimeout(timer);
}

/** A screen that comes into view may be showing replies from before a change. */
function CheckOnFocus(): null {
  useFocusEffect(checkOncePainted);
  return null;
}

export function screenLayout(screen: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return (
    <FrozenWhenCovered>
      <CheckOnFocus />
      <Rehearsal />
      <View style={{ flex: 1 }}>
        <CrashGuard>{screen.children}</CrashGuard>
      </View>
      {screen.route.name !== 'Tabs' && <DemoLabel />}
    </FrozenWhenCovered>
  );
}
