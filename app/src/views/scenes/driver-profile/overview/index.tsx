import { seasonOf } from '@autocross/rules/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Later } from '~/hooks/use-painted';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { LinkRow } from '~/views/components/link-row';
import { ReportLink } from '~/views/components/report-link';
import { ResultRow } from '~/views/components/result-row';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { Cards } from '../cards';
import type { SectionProps } from '../sections';
import { HistoryCard } from './history-card';
import { RankCard } from './rank-card';
import { UpcomingCard } from './upcoming-card';
import { WinCard } from './win-card';

const LATEST = 3;

export function Overview(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { profile, openResult, showResults } = props;
  const { results } = profile;

  return (
    <Cards>
      <Titles {...props} />
      <HistoryCard {...props} />
      <Later>
        <UpcomingCard {...props} />
        {results.length > 0 && (
          <Card title={t('profile.latestResults')}>
            {results.slice(0, LATEST).map(result => (
              <ResultRow key={result.id} result={result} withYear onOpen={openResult} />
            ))}
            {results.length > LATEST && (
              <LinkRow
                label={t('profile.allResults', { count: results.length })}
                onPress={() => showResults({})}
              />
            )}
          </Card>
        )}
        <RankCard {...props} />
        <WinCard {...props} />
        <ReportLink driverId={profile.id} />
      </Later>
    </Cards>
  );
}

/** The sport's highest honour goes above everything else. */
function Titles({ profile, showResults }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const level = 'national-championship';
  const titles = profile.results.filter(result => result.win && result.level === level);
  if (titles.length === 0) return null;
  return (
    <Card>
      <Row
        tinted
        chevron
        left={<Icon name="ribbon" size={28} color="trophy" />}
        title={<Text bold>{t('profile.champion', { count: titles.length })}</Text>}
        subtitle={[...new Set(titles.map(title => seasonOf(title.date)))].reverse().join(', ')}
        onPress={() => showResults({ level, wins: true })}
      />
    </Card>
  );
}
