import { isEmail } from '@autocross/rules/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServerInfo } from '~/hooks/use-server-info';
import { Card } from './card';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

/** A contact is free text, so only an e-mail or web address becomes a link. */
function linkTo(contact: string): string | null {
  if (/^https?:\/\/\S+$/.test(contact)) return contact;
  return isEmail(contact) ? `mailto:${contact}` : null;
}

/** Who runs the server, and how to reach them. */
export function OperatorCard({ title }: { title: string }): ReactElement | null {
  const { t } = useTranslation();
  const { operator } = useServerInfo();
  if (!operator) return null;
  const { name, contact } = operator;
  const link = contact && linkTo(contact);
  return (
    <Card title={title}>
      <Row
        title={name ?? t('common.operator.unnamed')}
        subtitle={
          <Text selectable size={14} color={link ? 'link' : 'quiet'}>
            {contact ?? t('common.operator.noContact')}
          </Text>
        }
        right={link ? <Icon name="open-outline" color="link" /> : null}
        // A phone with no mail app refuses, and the address can still be copied.
        onPress={link ? () => void Linking.openURL(link).catch(() => {}) : undefined}
      />
    </Card>
  );
}
