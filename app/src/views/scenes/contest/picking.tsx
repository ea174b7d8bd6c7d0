import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicking } from '~/hooks/use-contests';
import { useOnline } from '~/hooks/use-online';
import type { Contest } from '~/lib/api/contests';
import { entrantsText } from '~/lib/event-text';
import { formatMoment, formatRating } from '~/lib/format';
import { useUser } from '~/store/session';
import { Banner } from '~/views/components/banner';
import { List } from '~/views/components/list';
import { PickerSheet } from '~/views/components/picker-sheet';
import { SectionHeader } from '~/views/components/section-header';
import { Text } from '~/views/components/text';
import { classesOf } from './classes';
import { Heading } from './heading';
import { PickRow } from './pick-row';

interface Props {
  contest: Contest;
  onRefresh: () => unknown;
}

/** A contest before its first times: open for picks, or locked. */
export function Picking({ contest, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { save, attempts } = usePicking(contest.id);
  const [picker, setPicker] = useState({ code: '', visible: false });

  const open = contest.status === 'open';
  const classes = classesOf(contest).map(each => {
    const attempt = attempts.get(each.code);
    return { ...each, attempt, pick: attempt?.saving ? attempt.pick : each.pick };
  });
  const picked = classes.filter(({ pick }) => pick).length;
  const choosing = classes.find(({ code }) => code === picker.code);
  const entrants = choosing?.entrants ?? [];

  const signIn = (): void => navigation.navigate('SignIn', { reason: 'picks' });
  const choose = (code: string): void => (user ? setPicker({ code, visible: true }) : signIn());

  function pick(driverId: string): void {
    const name = entrants.find(entrant => entrant.driverId === driverId)?.name ?? '';
    save({ classCode: picker.code, driverId, name, state: 'entered' });
  }

  return (
    <>
      {!open && <Banner icon="lock-closed-outline" message={t('contests.locked')} />}
      {open && !user && (
        <Banner
          icon="person-circle-outline"
          message={t('common.gate.picks')}
          action={{ label: t('common.gate.signIn'), onPress: signIn }}
        />
      )}
      <List
        data={classes}
        keyExtractor={({ code }) => code}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <Heading contest={contest}>
              <Text size={14}>
                {open && (
                  <Text size={14} bold>
                    {t('contests.locksAt', { time: formatMoment(contest.lockAt) })}
                    {'\n'}
                  </Text>
                )}
                {t('contests.scoring')}
              </Text>
            </Heading>
            <SectionHeader
              title={t('contests.classes')}
              detail={user ? t('contests.picked', { picked, count: classes.length }) : undefined}
            />
          </>
        }
        renderItem={({ item }) => (
          <PickRow
            contestClass={item}
            attempt={item.attempt}
            onPress={open && online && item.entrants.length ? () => choose(item.code) : undefined}
          />
        )}
      />
      <PickerSheet
        visible={open && picker.visible}
        title={t('contests.pickerTitle', { code: picker.code })}
        header={
          <SectionHeader title={entrantsText(t, entrants.length)} detail={t('profile.rating')} />
        }
        options={entrants.map(({ driverId, name, car, rating }) => ({
          value: driverId,
          label: name,
          detail: car,
          figure: formatRating(rating),
        }))}
        value={choosing?.pick?.driverId}
        onChange={pick}
        onClose={() => setPicker({ ...picker, visible: false })}
      />
    </>
  );
}
