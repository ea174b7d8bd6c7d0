import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { OperatorCard } from '~/views/components/operator-card';
import { Page } from '~/views/components/page';
import { Text } from '~/views/components/text';
import type { ScreenProps } from '~/lib/nav/routes';
import { DeleteAccount } from '../account/delete-account';

/** The address that a store's listing gives, for someone who no longer has the app. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page>
      <Card padded title={t('account.deletePage.title')}>
        <Text color="quiet">{t('account.stored.deleting.text')}</Text>
        {user ? (
          <>
            <Text>{t('account.deletePage.signedIn', { email: user.email })}</Text>
            <DeleteAccount />
          </>
        ) : (
          <Button
            label={t('account.deletePage.signIn')}
            onPress={() => navigation.navigate('SignIn', { reason: 'account' })}
          />
        )}
      </Card>
      <OperatorCard title={t('common.operator.orContact')} />
    </Page>
  );
}
