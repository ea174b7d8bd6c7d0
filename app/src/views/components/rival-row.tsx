import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import type { Rival } from '~/hooks/use-rivals';
import { formatRating, formatScoreline, joinFacts, timesScored } from '~/lib/format';
import { useUser } from '~/store/session';
import { Change } from './change';
import { RankBadge } from './rank-badge';
import { Row } from './row';
import { Text } from './text';

interface Props {
  rival: Rival;
  /** Ignores presses. */
  inert?: boolean;
}

/** Opens the comparison with the user, or the rival's profile while no driver is claimed. */
export function RivalRow({ rival, inert }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useDriverLink();
  const driverId = useUser()?.driverId;
  const gap = rival.shownGap ?? null;

  const link = driverId
    ? { onPress: () => navigation.navigate('Compare', { driverId, otherId: rival.id }) }
    : linkTo(rival);

  return (
    <Row
      testID="rival-row"
      left={<RankBadge rank={rival.rank} />}
      title={rival.name}
      subtitle={joinFacts([
        rival.rank === null && t('common.unranked'),
        recordText(t, rival) ?? rival.region,
      ])}
      value={gap === null ? formatRating(rival.rating) : <Change size={16} value={gap} />}
      subvalue={
        gap !== null && (
          <Text size={12} color="quiet">
            {t(`rivals.${sideOf(gap)}`)}
          </Text>
        )
      }
      {...link}
      onPress={() => inert || link.onPress()}
    />
  );
}

/** By overall PAX position, or in class for two who met only where there was none. */
function recordText(t: TFunction, { record, classRecord, sharedEvents }: Rival): string | null {
  if (!record) return null;
  if (timesScored(record) > 0) return t('rivals.record', { record: formatScoreline(record) });
  if (classRecord && timesScored(classRecord) > 0) {
    return t('rivals.classRecord', { record: formatScoreline(classRecord) });
  }
  return sharedEvents ? t('rivals.unscored', { count: sharedEvents }) : t('rivals.neverMet');
}

function sideOf(gap: number): 'lead' | 'trail' | 'level' {
  if (gap === 0) return 'level';
  return gap > 0 ? 'lead' : 'trail';
}
