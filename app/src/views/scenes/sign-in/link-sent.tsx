import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { Text } from '~/views/components/text';

interface Props {
  email: string;
  newAccount: boolean;
  onBack: () => void;
}

export function LinkSent({ email, newAccount, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="mail-unread-outline"
        title={t('account.link.sentTitle')}
        message={t('account.link.sent', { email, minutes: MAGIC_LINK_MINUTES })}
      >
        {newAccount && (
          <Text bold align="center">
            {t('account.link.newAccount')}
          </Text>
        )}
        <Button variant="link" label={t('account.link.back')} onPress={onBack} />
      </EmptyState>
    </Card>
  );
}
