import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRefresh } from '~/hooks/use-account';
import { refreshReplies } from '~/lib/query/revision';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { Page } from '~/views/components/page';
import { SavedCopyBanner } from '~/views/components/query-state';
import { ContestsCard } from './contests-card';
import { RivalsCard } from './rivals-card';

/** `gone` is for a linked driver whom the server no longer has. */
export function UnclaimedHome({ gone }: { gone?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccountRefresh();
  return (
    <>
      <SavedCopyBanner query={account} />
      <Page onRefresh={refreshReplies}>
        <Card>
          <EmptyState
            icon="podium-outline"
            title={t(gone ? 'home.claim.goneTitle' : 'home.claim.title')}
            message={t(gone ? 'home.claim.goneText' : 'home.claim.text')}
            action={{
              label: t('home.claim.action'),
              onPress: () => navigation.navigate('ClaimProfile'),
            }}
          />
        </Card>
        <RivalsCard />
        <ContestsCard />
      </Page>
    </>
  );
}
