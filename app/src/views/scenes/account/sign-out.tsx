import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '~/hooks/use-sign-out';
import { useUnsentCount } from '~/store/notebook';
import { Button } from '~/views/components/button';
import { Dialog } from '~/views/components/dialog';

export function SignOut(): ReactElement {
  const { t } = useTranslation();
  const { mutate: signOut, isPending: busy } = useSignOut();
  const count = useUnsentCount();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        label={t('account.signOut')}
        busy={busy}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      <Dialog
        visible={asking && count > 0}
        title={t('account.unsyncedTitle')}
        message={t('account.unsynced', { count })}
        confirm={{ label: t('account.signOutAnyway'), busy, onPress: signOut }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
