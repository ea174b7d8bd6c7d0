import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRefresh } from '~/hooks/use-account';
import { useTheme } from '~/hooks/use-theme';
import { linking, stackPaths } from './linking';
import { ownOptions, screenLayout, stackOptions } from './options';
import type { StackName, StackRoutes } from './routes';
import * as scenes from './scenes';
import { Tabs } from './tabs';
import { useScreensOfUser } from './use-screens-of-user';

const Stack = createNativeStackNavigator<StackRoutes>();

const screens: Record<StackName, unknown> = scenes;
const names = Object.keys(stackPaths) as StackName[];

export function Router(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const container = useNavigationContainerRef<StackRoutes>();
  useScreensOfUser(container);
  useAccountRefresh();

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.ground,
        card: colors.brand,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: options => t('common.pageTitle', { title: options?.title }) }}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={stackOptions(colors)}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {names.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => screens[name] as ComponentType}
            options={{ title: t(`titles.${name}`), ...ownOptions[name] }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
