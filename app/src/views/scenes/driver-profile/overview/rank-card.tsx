import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankingFilter } from '~/lib/api/drivers';
import { formatCount, formatDate, formatRating, joinFacts } from '~/lib/format';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import { Icon } from '~/views/components/icon';
import { LinkRow } from '~/views/components/link-row';
import { Row } from '~/views/components/row';
import type { SectionProps } from '../sections';

/** Long enough to reach from the end of one season to the start of the next. */
const WARNING_DAYS = 180;

export function RankCard({ profile, openResult }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { national, regional, class: inClass, eventsNeeded, lapsesOn } = profile.ranks;
  const { pace, clubs = [] } = profile.ranks;
  const { peak } = profile;

  const rankRow = (
    label: string,
    { rank, of }: { rank: number; of: number },
    list: RankingFilter,
    note?: string,
  ): ReactElement => (
    <FactRow
      key={JSON.stringify(list)}
      label={label}
      note={note}
      value={t('profile.fraction', { part: formatCount(rank), whole: formatCount(of) })}
      onPress={() => navigation.navigate('Ranking', { ...list, driverId: profile.id })}
    />
  );

  return (
    <Card title={t('titles.Ranking')} testID="ranks">
      {national ? (
        rankRow(t('profile.ranks.national'), national, {})
      ) : (
        <Row
          title={t('profile.ranks.unranked', { count: eventsNeeded })}
          subtitle={t('profile.ranks.rule')}
        />
      )}
      {pace && rankRow(t('profile.ranks.pace'), pace, { by: 'pace' })}
      {clubs.map(({ club, by, ...place }) =>
        rankRow(club, place, { club, by }, t(`profile.ranks.club.${by}`)),
      )}
      {regional &&
        rankRow(regional.region, regional, { region: regional.region }, t('profile.ranks.home'))}
      {inClass &&
        rankRow(t('profile.ranks.class', inClass), inClass, { classCode: inClass.classCode })}
      {lapsesOn && differenceInCalendarDays(parseISO(lapsesOn), startOfToday()) <= WARNING_DAYS && (
        <Row
          tinted
          left={<Icon name="hourglass-outline" color="accent" />}
          title={t('profile.ranks.lapses', { date: formatDate(lapsesOn) })}
          subtitle={t('profile.ranks.rule')}
        />
      )}
      {peak && (
        <FactRow
          label={t('profile.peak')}
          note={joinFacts([peak.eventName, formatDate(peak.date)])}
          value={formatRating(peak.rating)}
          onPress={() => openResult(peak.resultId)}
        />
      )}
      <LinkRow
        label={t('titles.HowRatingsWork')}
        onPress={() => navigation.navigate('HowRatingsWork')}
      />
    </Card>
  );
}
