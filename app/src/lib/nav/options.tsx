import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colors, fonts, space } from '~/lib/theme';
import { CrashGuard } from '~/views/components/crash-guard';
import { DemoLabel } from '~/views/components/demo-label';
import { FrozenWhenCovered } from './frozen-when-covered';

/** What the tabs and the stack have in common. */
export const sharedOptions = (colors: Colors) =>
  ({
    freezeOnBlur: true,
    headerStyle: { backgroundColor: colors.brand },
    headerTintColor: colors.onBrand,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      fontFamily: fonts.bold,
      fontSize: 18,
      fontWeight: 'normal',
      marginHorizontal: space.lg,
    },
    headerShadowVisible: false,
  }) as const;

export function screenLayout(screen: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return (
    <FrozenWhenCovered>
      <View style={{ flex: 1 }}>
        <CrashGuard>{screen.children}</CrashGuard>
      </View>
      {screen.route.name !== 'Tabs' && <DemoLabel />}
    </FrozenWhenCovered>
  );
}
