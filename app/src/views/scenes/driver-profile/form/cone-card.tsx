import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount, formatPercent } from '~/lib/format';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import type { SectionProps } from '../sections';

export function ConeCard({ profile, showResults }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const record = profile.coneRecord;
  if (!record) return null;
  const { events, runs, cleanRuns, cones } = record;

  return (
    <Card title={t('profile.cones.title')} testID="cones">
      <FactRow
        label={t('profile.cones.perRun')}
        note={t('profile.cones.over', { cones: formatCount(cones), count: events })}
        value={(cones / runs).toFixed(2)}
        onPress={() => showResults({ only: 'runsKnown' })}
      />
      <FactRow
        label={t('profile.cones.clean')}
        note={t('profile.fraction', { part: formatCount(cleanRuns), whole: formatCount(runs) })}
        value={formatPercent(cleanRuns / runs)}
        onPress={() => showResults({ only: 'runsKnown' })}
      />
      {(['winsLost', 'trophiesLost'] as const).map(only => (
        <FactRow
          key={only}
          label={t(`profile.filter.only.${only}`)}
          value={record[only]}
          onPress={record[only] > 0 ? () => showResults({ only }) : undefined}
        />
      ))}
    </Card>
  );
}
