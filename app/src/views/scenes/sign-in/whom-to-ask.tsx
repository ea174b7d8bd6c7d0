import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '~/hooks/use-server-info';
import { Text } from '~/views/components/text';

/** The way out of a forgotten password on a server that sends no mail. */
export function WhomToAsk(): ReactElement {
  const { t } = useTranslation();
  const { operator } = useServerInfo();
  const name = operator?.name ?? t('account.link.operator');
  return (
    <Text selectable size={14} color="quiet" align="center">
      {t(operator?.contact ? 'account.link.askAt' : 'account.link.ask', {
        name,
        contact: operator?.contact,
      })}
    </Text>
  );
}
