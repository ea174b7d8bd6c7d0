import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colors, fonts, space } from '~/lib/theme';
import { CrashGuard } from '~/views/components/crash-guard';
import { DemoLabel } from '~/views/components/demo-label';
import { FrozenWhenCovered } from './frozen-when-covered';
import type { StackName } from './routes';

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

/** Known before a screen opens. Set from inside it, they would render the stack a second time. */
export const ownOptions: Partial<Record<StackName, NativeStackNavigationOptions>> = {
  DriverProfile: { headerTitle: '' },
};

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
