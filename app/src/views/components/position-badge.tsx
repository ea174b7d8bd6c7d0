import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale, useTheme } from '~/hooks/use-theme';
import { formatCount } from '~/lib/format';
import { space } from '~/lib/theme';
import { Text } from './text';

interface Props {
  /** Null is a grey dash. */
  position: number | null;
  /** Grey, beside a better place. */
  muted?: boolean;
  /** Read in place of "Place 3". */
  spokenLabel?: string;
}

/** A round badge, which stretches to a pill for a long number. */
export function PositionBadge({ position, muted, spokenLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = 16 + 16 * Math.min(useTextScale(), 2);
  const placed = position !== null;
  const filled = placed && !muted;
  const backgroundColor = filled ? colors.brand : colors.hairline;

  return (
    <View
      accessible
      role="img"
      aria-label={
        spokenLabel ?? (placed ? t('common.place', { place: position }) : t('common.noPlace'))
      }
      style={[styles.badge, { minWidth: size, height: size, backgroundColor }]}
    >
      <Text size={placed && position > 99 ? 12 : 14} bold color={filled ? 'onBrand' : 'text'}>
        {placed ? formatCount(position) : '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: 999,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
