import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRivals } from '~/hooks/use-rivals';
import { Card } from '~/views/components/card';
import { LinkRow } from '~/views/components/link-row';
import { RivalRow } from '~/views/components/rival-row';
import { ListSkeleton } from '~/views/components/skeleton';

const RIVALS_SHOWN = 3;

export function RivalsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, rivals } = useRivals();
  return (
    <Card testID="home-rivals" title={t('titles.Rivals')}>
      {query.isPending && <ListSkeleton rows={1} />}
      {rivals.slice(0, RIVALS_SHOWN).map(rival => (
        <RivalRow key={rival.id} rival={rival} />
      ))}
      <LinkRow
        label={t('rivals.all')}
        note={query.data && !rivals.length ? t('rivals.empty') : undefined}
        onPress={() => navigation.navigate('Rivals')}
      />
    </Card>
  );
}
