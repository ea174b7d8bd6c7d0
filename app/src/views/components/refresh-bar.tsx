import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { LIVE_REFRESH_MS } from '~/hooks/use-live-refresh';
import { useTheme } from '~/hooks/use-theme';

/** Fills until a live screen's next refresh. `since` comes from `useLiveRefresh`. */
export function RefreshBar({ since }: { since: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [filled] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (since === null) return;
    filled.setValue(0);
    const filling = Animated.timing(filled, {
      toValue: 1,
      duration: LIVE_REFRESH_MS,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    filling.start();
    return () => filling.stop();
  }, [filled, since]);

  if (since === null) return null;
  return (
    <View
      role="progressbar"
      aria-label={t('common.nextRefresh')}
      style={{ backgroundColor: colors.hairline }}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.accent, transform: [{ scaleX: filled }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: 4, transformOrigin: 'left' } });
