import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadData } from '~/hooks/use-account';
import { useOnline } from '~/hooks/use-online';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { InlineError } from '~/views/components/inline-error';
import { Row } from '~/views/components/row';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const download = useDownloadData();
  const note = download.isPending ? 'account.downloading' : 'account.downloadNote';

  return (
    <Card title={t('account.yourData')}>
      <Row chevron title={t('titles.Privacy')} onPress={() => navigation.navigate('Privacy')} />
      <Row chevron title={t('titles.Reports')} onPress={() => navigation.navigate('Reports')} />
      <Row
        title={t('account.download')}
        subtitle={t(online ? note : 'common.needsConnection')}
        right={<Icon name="download-outline" color={online ? 'link' : 'quiet'} />}
        onPress={online && !download.isPending ? download.mutate : undefined}
      />
      {download.error && <Row title={<InlineError error={download.error} />} />}
    </Card>
  );
}
