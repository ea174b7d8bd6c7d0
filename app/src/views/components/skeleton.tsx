import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Row } from './row';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

/** The grey shape of something that is loading. */
export function Bone({ width = '100%', height = 14, round }: BoneProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = round ? height / 2 : space.xs;
  const backgroundColor = colors.hairline;
  return <View style={{ width, height, borderRadius, backgroundColor, marginVertical: 4 }} />;
}

const widths = ['62%', '48%', '70%', '55%'] as const;

export function ListSkeleton({
  rows = 8,
  badge,
}: {
  rows?: number;
  badge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Row
          key={row}
          left={badge && <Bone width={32} height={32} round />}
          title={<Bone width={widths[row % widths.length]} />}
          subtitle={<Bone width="35%" height={12} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, overflow: 'hidden' } });
