import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stint } from '~/lib/api/profiles';
import { formatSeasons } from '~/lib/format';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { Cards } from '../cards';
import { Nothing } from '../nothing';
import type { SectionProps } from '../sections';
import { tallyLine } from '../tally-line';
import { ConeCard } from './cone-card';
import { FoldingCard } from './folding-card';
import { PaceCard } from './pace-card';

export function Form(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { profile, showResults } = props;
  if (profile.events === 0) return <Nothing of="form" />;

  const stintRow = (stint: Stint, by: 'carClass' | 'car'): ReactElement => (
    <Row
      chevron
      key={stint.name}
      title={stint.name}
      subtitle={tallyLine(t, stint)}
      value={
        <Text size={14} color="quiet">
          {formatSeasons(stint.firstSeason, stint.lastSeason)}
        </Text>
      }
      onPress={() => showResults({ [by]: stint.name })}
    />
  );

  return (
    <Cards>
      <PaceCard {...props} />
      <ConeCard {...props} />
      <FoldingCard
        title={t('profile.form.classes')}
        rows={profile.classes.map(stint => stintRow(stint, 'carClass'))}
      />
      <FoldingCard
        title={t('profile.form.cars')}
        rows={profile.cars.map(stint => stintRow(stint, 'car'))}
      />
    </Cards>
  );
}
