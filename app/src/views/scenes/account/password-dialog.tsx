import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetPassword } from '~/hooks/use-account';
import type { User } from '~/store/session';
import { Dialog } from '~/views/components/dialog';
import { InlineError } from '~/views/components/inline-error';
import { PasswordField } from '~/views/components/password-field';

interface Props {
  user: User;
  message?: string;
  cancelLabel?: string;
  onSaved: () => void;
  onCancel: () => void;
}

export function PasswordDialog({ user, onSaved, onCancel, ...words }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { currentPassword: '', password: '' },
  });
  const save = useSetPassword();
  const submit = handleSubmit(passwords => save.mutate(passwords, { onSuccess: onSaved }));

  return (
    <Dialog
      visible
      {...words}
      title={t(user.hasPassword ? 'account.changePassword' : 'account.setPassword')}
      confirm={{
        label: t('common.save'),
        needsNetwork: true,
        busy: save.isPending,
        onPress: submit,
      }}
      onCancel={onCancel}
    >
      {user.needsCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('account.currentPassword')}
          onSubmit={() => setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.newPassword')}
        onSubmit={submit}
      />
      <InlineError error={save.error} />
    </Dialog>
  );
}
