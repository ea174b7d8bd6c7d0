import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRivalIds } from '~/hooks/use-rivals';
import { space } from '~/lib/theme';
import { useUser } from '~/store/session';
import { Tag } from '~/views/components/tag';
import { Text } from '~/views/components/text';
import { TrophyMark } from '~/views/components/trophy-mark';

export type Relation = 'you' | 'rival' | undefined;

/** What an entrant is to the user. */
export function useRelations(): (driverId: string | null) => Relation {
  const myId = useUser()?.driverId;
  const rivalIds = useRivalIds();
  return driverId => {
    if (driverId === null) return undefined;
    if (driverId === myId) return 'you';
    return rivalIds.has(driverId) ? 'rival' : undefined;
  };
}

interface Props {
  name: string;
  relation: Relation;
  trophy?: boolean;
}

export function EntrantName({ name, relation, trophy }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.name}>
      <Text style={styles.shrinks}>{name || t('eventResults.unnamed')}</Text>
      {trophy && <TrophyMark />}
      {relation && <Tag label={t(`eventResults.${relation}`)} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  shrinks: { flexShrink: 1 },
});
