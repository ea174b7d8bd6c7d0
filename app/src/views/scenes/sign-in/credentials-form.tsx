import { isEmail, MAX_EMAIL_LENGTH } from '@autocross/rules/account';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerInfo } from '~/hooks/use-server-info';
import { type Credentials, usePasswordSignIn, useSendLink } from '~/hooks/use-sign-in';
import { space } from '~/lib/theme';
import { useExpiredSession } from '~/store/expired-session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { InlineError } from '~/views/components/inline-error';
import { PasswordField } from '~/views/components/password-field';
import { Text } from '~/views/components/text';
import { FormField } from '~/views/components/text-field';
import { LinkSent } from './link-sent';
import { WhomToAsk } from './whom-to-ask';

interface Props {
  isNew: boolean;
  /** The path that a magic link should lead on to. */
  destination: () => string | null;
  /** Goes above the fields. */
  children: ReactNode;
}

export function CredentialsForm({ isNew, destination, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { magicLink } = useServerInfo();
  const lastEmail = useExpiredSession(expired => expired?.email);
  const { control, handleSubmit, setFocus, trigger, getValues, clearErrors, resetField } =
    useForm<Credentials>({
      defaultValues: { email: lastEmail ?? '', password: '' },
    });
  const signIn = usePasswordSignIn(isNew);
  const sendLink = useSendLink();

  useEffect(() => {
    if (lastEmail === '') resetField('email', { defaultValue: '' });
  }, [lastEmail, resetField]);

  const { reset } = signIn;
  useEffect(() => {
    reset();
    clearErrors();
  }, [isNew, reset, clearErrors]);

  const submit = handleSubmit(credentials => {
    sendLink.reset();
    signIn.mutate(credentials);
  });
  const askForLink = async (): Promise<void> => {
    signIn.reset();
    clearErrors();
    if (!(await trigger('email', { shouldFocus: true }))) return;
    sendLink.mutate({ email: getValues('email').trim(), destination: destination() });
  };

  if (sendLink.data && sendLink.variables) {
    return (
      <LinkSent
        email={sendLink.variables.email}
        newAccount={sendLink.data.newAccount}
        onBack={sendLink.reset}
      />
    );
  }
  return (
    <Card padded>
      {children}
      <View role="form" style={styles.form}>
        <FormField
          control={control}
          name="email"
          label={t('account.email')}
          validate={text => isEmail(text) || t('account.emailInvalid')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_EMAIL_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('account.password')}
          isNew={isNew}
          onSubmit={submit}
        />
        <InlineError error={signIn.error} />
        <Button
          needsNetwork
          label={t(isNew ? 'account.signUp.submit' : 'account.signIn.submit')}
          busy={signIn.isPending}
          onPress={submit}
        />
      </View>
      {!magicLink && !isNew && <WhomToAsk />}
      {magicLink && (
        <>
          <Button
            needsNetwork
            variant="secondary"
            icon="mail-outline"
            label={t('account.link.send')}
            busy={sendLink.isPending}
            onPress={askForLink}
          />
          <InlineError error={sendLink.error} />
          {!isNew && (
            <Text size={14} color="quiet" align="center">
              {t('account.link.sendHint')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
