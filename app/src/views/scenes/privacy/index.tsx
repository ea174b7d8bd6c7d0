import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/lib/nav/routes';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { LinkRow } from '~/views/components/link-row';
import { OperatorCard } from '~/views/components/operator-card';
import { Page } from '~/views/components/page';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

const topics = ['free', 'guest', 'account', 'shown', 'deleting', 'results'] as const;

const credits = [
  { name: 'index', site: 'solotime.info' },
  { name: 'font', site: 'rsms.me/inter' },
  { name: 'icons', site: 'ionic.io/ionicons' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <OperatorCard title={t('common.operator.title')} />
      {topics.map(topic => (
        <Card key={topic} padded title={t(`account.stored.${topic}.title`)}>
          <Text color="quiet">{t(`account.stored.${topic}.text`)}</Text>
        </Card>
      ))}
      <Card>
        <LinkRow
          label={t('titles.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Card title={t('account.credits.title')}>
        {credits.map(({ name, site }) => (
          <Row
            key={name}
            title={t(`account.credits.${name}`)}
            subtitle={site}
            right={<Icon name="open-outline" color="link" />}
            onPress={() => void openBrowserAsync(`https://${site}`)}
          />
        ))}
      </Card>
    </Page>
  );
}
