import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/use-theme';
import { fonts } from '~/lib/theme';
import { Icon } from '~/views/components/icon';
import { AccountButton } from '~/views/scenes/home/account-button';
import { refreshButton, screenLayout, sharedOptions } from './options';
import type { TabRoutes } from './routes';
import * as scenes from './scenes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabs = [
  { name: 'Home', icon: 'home' },
  { name: 'Events', icon: 'flag' },
  { name: 'Drivers', icon: 'people' },
  { name: 'Tools', icon: 'calculator' },
  { name: 'Notebook', icon: 'book' },
] as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{
        ...sharedOptions(colors),
        tabBarStyle: { backgroundColor: colors.brand, borderTopWidth: 0, height: 56 + bottom },
        tabBarActiveTintColor: colors.onBrand,
        tabBarInactiveTintColor: colors.onBrand,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.regular,
          fontSize: 12,
          lineHeight: 16,
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
      }}
    >
      {tabs.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={() => scenes[name] as ComponentType}
          options={{
            title: t(`titles.${name}`),
            headerLeft: name === 'Tools' || name === 'Notebook' ? undefined : refreshButton,
            headerRight: name === 'Home' ? () => <AccountButton /> : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={22} color="onBrand" />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
