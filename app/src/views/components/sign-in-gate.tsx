import { ownerOf } from '@autocross/rules/account';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInReason } from '~/lib/nav/routes';
import { useUser } from '~/store/session';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Page } from './page';

interface Props {
  reason: SignInReason;
  children: ReactNode;
}

/** Shows its children to a user. A guest is told why to sign in, and comes back here after. */
export function SignInGate({ reason, children }: Props): ReactElement {
  const user = useUser();
  if (user) return <Fragment key={ownerOf(user)}>{children}</Fragment>;
  return (
    <Page>
      <SignInPrompt reason={reason} />
    </Page>
  );
}

export function SignInPrompt({ reason }: Pick<Props, 'reason'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person-circle-outline"
      title={t(`common.gate.${reason}`)}
      action={{
        label: t('common.gate.signIn'),
        onPress: () => navigation.navigate('SignIn', { reason }),
      }}
    >
      <Button
        variant="link"
        label={t('common.gate.signUp')}
        onPress={() => navigation.navigate('SignUp', { reason })}
      />
    </EmptyState>
  );
}
