import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Measure, MEASURES } from '~/lib/api/drivers';
import { Segments } from './segments';

interface Props {
  value: Measure;
  onChange: (measure: Measure) => void;
}

export function MeasureSwitch(props: Props): ReactElement {
  const { t } = useTranslation();
  const labels = { pace: t('pace.title'), rating: t('pace.rating') };
  const options = MEASURES.map(value => ({ value, label: labels[value] }));
  return <Segments label={t('pace.measure')} options={options} {...props} />;
}
