import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opponent } from '~/lib/api/profiles';
import { formatScoreline, timesScored } from '~/lib/format';
import { Row } from '~/views/components/row';
import { SectionHeader } from '~/views/components/section-header';
import { Text } from '~/views/components/text';
import { Nothing } from './nothing';
import { block, type Item, type SectionProps } from './sections';

export function opponentItems({ profile }: SectionProps): Item[] {
  if (profile.opponents.length === 0) return [block('no-opponents', <Nothing of="opponents" />)];
  return [
    { key: 'opponents', kind: 'heading', element: <OpponentsHeader /> },
    ...profile.opponents.map((opponent): Item => ({
      key: `opponent ${opponent.driver.id}`,
      kind: 'opponent',
      element: <OpponentRow driverId={profile.id} opponent={opponent} />,
    })),
  ];
}

function OpponentsHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionHeader title={t('profile.opponents.title')} detail={t('profile.opponents.record')} />
  );
}

function OpponentRow(props: { driverId: string; opponent: Opponent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driver, classMeetings, overall, inClass } = props.opponent;
  const lead = inClass.ahead - inClass.behind;
  const onPax = timesScored(overall);
  const params = { driverId: props.driverId, otherId: driver.id };

  return (
    <Row
      chevron
      title={driver.name}
      subtitle={
        <>
          <Text size={14} color="quiet">
            {t('profile.opponents.met', { count: classMeetings })}
          </Text>
          {onPax > 0 && (
            <Text size={12} color="quiet">
              {t('profile.opponents.overall', { record: formatScoreline(overall), count: onPax })}
            </Text>
          )}
        </>
      }
      value={
        <Text bold color={lead > 0 ? 'rise' : lead < 0 ? 'fall' : 'text'}>
          {formatScoreline(inClass)}
        </Text>
      }
      onPress={() => navigation.dispatch(StackActions.push('Compare', params))}
    />
  );
}
