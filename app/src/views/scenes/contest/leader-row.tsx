import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contest } from '~/lib/api/contests';
import { formatSeconds } from '~/lib/format';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { classTitle, type ContestClass } from './classes';
import { PickMark } from './pick-mark';

interface Props {
  contest: Contest;
  contestClass: ContestClass;
}

/** Who heads a class, with the user's pick under them. Opens the class's results. */
export function LeaderRow({ contest, contestClass }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, leaders, pick } = contestClass;
  const time = leaders[0]?.time;
  const nobody = t(contest.status === 'live' ? 'contests.noLeader' : 'contests.noWinner');
  const openResults = (): void =>
    navigation.navigate('EventResults', { eventId: contest.eventId, classCode: code });

  return (
    <Row
      testID={`class-${code}`}
      tinted={pick?.state === 'first'}
      title={
        <Text size={14} color="quiet">
          {classTitle(contestClass)}
        </Text>
      }
      subtitle={
        <>
          <Text bold={leaders.length > 0}>
            {leaders.map(({ name }) => name || t('eventResults.unnamed')).join(', ') || nobody}
          </Text>
          {contest.score && (
            <Text size={14} color="quiet">
              {pick ? t('contests.yourPick', { name: pick.name }) : t('contests.noPick')}
            </Text>
          )}
        </>
      }
      value={time ? formatSeconds(time) : undefined}
      subvalue={pick && <PickMark state={pick.state} />}
      onPress={contest.classes.includes(code) ? openResults : undefined}
    />
  );
}
