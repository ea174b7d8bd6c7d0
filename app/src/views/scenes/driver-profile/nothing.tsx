import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/views/components/empty-state';

const ICONS = {
  results: 'flag-outline',
  matches: 'funnel-outline',
  trophies: 'trophy-outline',
  form: 'speedometer-outline',
  opponents: 'people-outline',
} as const;

/** A section with nothing in it yet. */
export function Nothing({ of }: { of: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[of]}
      title={t(`profile.nothing.${of}.title`)}
      message={t(`profile.nothing.${of}.message`)}
    />
  );
}
