import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '~/hooks/use-theme';
import { PositionBadge } from './position-badge';

interface Props {
  rank: number | null;
  /** Said in place of "Unranked". */
  noneLabel?: string;
}

/** A rank at the left of a row, in a column wide enough that names line up down to rank 9,999. */
export function RankBadge({ rank, noneLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const spokenLabel =
    rank === null ? (noneLabel ?? t('common.unranked')) : t('drivers.rank', { rank });
  return (
    <View style={[styles.column, !useLargeText() && styles.tucked]}>
      <PositionBadge position={rank} spokenLabel={spokenLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44, alignItems: 'center' },
  tucked: { marginHorizontal: -4 },
});
