import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from '~/hooks/use-app-fonts';
import { useStartup } from '~/hooks/use-startup';
import { Router } from '~/lib/nav/router';
import { Shell } from '~/shell';

export function Root(): ReactElement {
  const fontsReady = useAppFonts();
  const restored = useStartup();

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Shell>{fontsReady && restored && <Router />}</Shell>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
