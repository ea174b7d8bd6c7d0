import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeContext, useDeviceTheme } from '~/hooks/use-theme';
import '~/lib/i18n';
import { queryClient } from '~/lib/query/query-client';
import { COLUMN_WIDTH } from '~/lib/theme';

/** What is around every screen, in the app and in the pages that the server draws. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const theme = useDeviceTheme();
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <View style={{ flex: 1, backgroundColor: theme.colors.hairline }}>
          <View style={styles.column}>{children}</View>
        </View>
      </ThemeContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
