import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shownPace } from '~/lib/pace-text';
import { Text, type TextProps } from './text';

interface Props extends TextProps {
  from: number;
  to: number;
  /** Sets the change against what was expected. */
  isVerdict?: boolean;
}

/** In words, since a pace that falls has improved. */
export function PaceChange({ from, to, isVerdict, size = 14, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const gain = shownPace(from) - shownPace(to);
  const change = t(gain > 0 ? 'pace.quicker' : 'pace.slower', {
    percent: `${Math.abs(gain).toFixed(1)}%`,
  });
  const level = t(isVerdict ? 'pace.drive.asExpected' : 'pace.steady');
  return (
    <Text size={size} bold color={gain === 0 ? 'quiet' : gain > 0 ? 'rise' : 'fall'} {...rest}>
      {gain === 0 ? level : isVerdict ? t('pace.drive.verdict', { change }) : change}
    </Text>
  );
}
