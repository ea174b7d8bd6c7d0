import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '~/hooks/use-sign-out';
import { Button } from '~/views/components/button';
import { Dialog } from '~/views/components/dialog';
import { InlineError } from '~/views/components/inline-error';
import { TextField } from '~/views/components/text-field';

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState<string | null>(null);

  return (
    <>
      <Button
        needsNetwork
        variant="warning"
        label={t('account.delete')}
        onPress={() => setTyped('')}
      />
      <Dialog
        visible={typed !== null}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirm={{
          label: t('common.delete'),
          variant: 'danger',
          needsNetwork: true,
          disabled: typed?.trim() !== t('account.deleteWord'),
          busy: deletion.isPending,
          onPress: deletion.mutate,
        }}
        onCancel={() => setTyped(null)}
      >
        <TextField
          label={t('account.deletePrompt')}
          value={typed ?? ''}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <InlineError error={deletion.error} />
      </Dialog>
    </>
  );
}
