import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PickAttempt } from '~/hooks/use-contests';
import { messageOf } from '~/lib/api/error';
import { Icon } from '~/views/components/icon';
import { InlineError } from '~/views/components/inline-error';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { classTitle, type ContestClass } from './classes';
import { PickMark } from './pick-mark';

interface Props {
  contestClass: ContestClass;
  attempt?: PickAttempt;
  /** None while the pick cannot be changed. */
  onPress?: () => void;
}

export function PickRow({ contestClass, attempt, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { code, pick } = contestClass;
  // A write whose answer was lost may have arrived all the same.
  const failure =
    !!attempt?.error &&
    attempt.pick.driverId !== pick?.driverId &&
    t('contests.notSaved', { name: attempt.pick.name, reason: messageOf(attempt.error) });

  function mark(): ReactElement | undefined {
    if (attempt?.saving) return <ActivityIndicator aria-label={t('contests.saving')} />;
    if (pick?.state !== 'entered') return pick && <PickMark state={pick.state} />;
    return <Icon name="checkmark-circle" color="rise" label={t('contests.saved')} />;
  }

  return (
    <Row
      testID={`class-${code}`}
      title={
        <Text size={14} color="quiet">
          {classTitle(contestClass)}
        </Text>
      }
      subtitle={
        <>
          {pick ? (
            <Text bold>{pick.name}</Text>
          ) : (
            <Text color={onPress ? 'link' : 'quiet'}>
              {t(onPress ? 'contests.choose' : 'contests.noPick')}
            </Text>
          )}
          <InlineError error={failure} />
        </>
      }
      right={mark()}
      chevron={!!onPress}
      onPress={onPress}
    />
  );
}
