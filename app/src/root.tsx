import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from '~/hooks/use-app-fonts';
import { useStartup } from '~/hooks/use-startup';
import { useTapGuard } from '~/hooks/use-tap-guard';
import { Router } from '~/lib/nav/router';
import { Shell } from '~/shell';

export function Root(): ReactElement {
  const fontsReady = useAppFonts();
  const restored = useStartup();
  const tapGuard = useTapGuard();

  return (
    <SafeAreaProvider>
      <View testID="app" style={{ flex: 1 }} {...tapGuard}>
        <StatusBar style="light" />
        <Shell>{fontsReady && restored && <Router />}</Shell>
      </View>
    </SafeAreaProvider>
  );
}
