import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import type { User } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { PasswordDialog } from './password-dialog';

export function YouCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [password, setPassword] = useState<'resting' | 'editing' | 'saved'>('resting');
  const passwordState = user.hasPassword ? 'account.passwordSet' : 'account.passwordNone';

  return (
    <Card title={t('account.you')}>
      <Row title={t('account.email')} subtitle={user.email} />
      <Row
        title={t('account.linkedDriver')}
        subtitle={user.driverId ? <DriverName id={user.driverId} /> : t('account.noDriver')}
        value={
          <Button
            needsNetwork
            variant="link"
            label={t(user.driverId ? 'account.change' : 'account.claimShort')}
            spokenLabel={t(user.driverId ? 'account.changeDriver' : 'account.claimDriver')}
            onPress={() => navigation.navigate('ClaimProfile')}
          />
        }
      />
      <Row
        title={t('account.password')}
        subtitle={t(password === 'saved' ? 'account.passwordChanged' : passwordState)}
        value={
          <Button
            needsNetwork
            variant="link"
            label={t(user.hasPassword ? 'account.change' : 'account.set')}
            spokenLabel={t(user.hasPassword ? 'account.changePassword' : 'account.setPassword')}
            onPress={() => setPassword('editing')}
          />
        }
      />
      {password === 'editing' && (
        <PasswordDialog
          user={user}
          onSaved={() => setPassword('saved')}
          onCancel={() => setPassword('resting')}
        />
      )}
    </Card>
  );
}

function DriverName({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { data } = useDriverProfile(id);
  return (
    <Text size={14} color="quiet">
      {data?.name ?? t('account.unknownDriver')}
    </Text>
  );
}
