import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount, formatPercent, joinFacts } from '~/lib/format';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import type { SectionProps } from '../sections';

export function WinCard({ profile, showResults }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { events, classWins, winRate } = profile;
  const { unopposedWins, contestedEvents, contestedWins, opponentsFaced, opponentsBeaten } =
    profile.winRecord;
  if (events === 0) return null;

  return (
    <Card title={t('profile.wins.title')} testID="wins">
      <FactRow
        label={t('profile.winRate')}
        note={joinFacts([
          t('profile.wins.ofEvents', { wins: classWins, count: events }),
          unopposedWins > 0 && t('profile.wins.unopposed', { count: unopposedWins }),
        ])}
        value={formatPercent(winRate)}
        onPress={() => showResults({ wins: true })}
      />
      {contestedEvents > 0 && contestedEvents < events && (
        <FactRow
          label={t('profile.wins.contested')}
          note={t('profile.wins.ofEvents', { wins: contestedWins, count: contestedEvents })}
          value={formatPercent(contestedWins / contestedEvents)}
          onPress={() => showResults({ wins: true, only: 'contested' })}
        />
      )}
      {opponentsFaced > 0 && (
        <FactRow
          label={t('profile.wins.beaten')}
          note={t('profile.fraction', {
            part: formatCount(opponentsBeaten),
            whole: formatCount(opponentsFaced),
          })}
          value={formatPercent(opponentsBeaten / opponentsFaced)}
          onPress={() => showResults({ only: 'contested' })}
        />
      )}
    </Card>
  );
}
