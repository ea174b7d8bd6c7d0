import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Text } from '~/views/components/text';

export function FindDriverCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padded>
      <Text heading size={20}>
        {t('home.find.title')}
      </Text>
      <Text color="quiet">{t('home.find.text')}</Text>
      <Button
        icon="search"
        label={t('home.find.search')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Drivers' })}
      />
    </Card>
  );
}
