import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from '~/hooks/use-app-fonts';
import { useStartup } from '~/hooks/use-startup';
import { useTheme } from '~/hooks/use-theme';
import '~/lib/i18n';
import { Router } from '~/lib/nav/router';
import { queryClient } from '~/lib/query/query-client';
import { COLUMN_WIDTH } from '~/lib/theme';

export function Root(): ReactElement {
  const { colors } = useTheme();
  const fontsReady = useAppFonts();
  const restored = useStartup();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.hairline }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <View style={styles.column}>{fontsReady && restored && <Router />}</View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
