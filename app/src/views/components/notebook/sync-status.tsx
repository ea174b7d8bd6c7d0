import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '~/hooks/use-online';
import type { Entry } from '~/lib/notebook/entries';
import { space } from '~/lib/theme';
import { refreshNotebook, useNotebookStore } from '~/store/notebook';
import { Banner } from '../banner';
import { InlineError } from '../inline-error';
import { Tag } from '../tag';
import { OffersBanner } from './offers-banner';

/** Shows nothing while syncing works and no edit has lost to another device's. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <TroubleBanner />
      <OffersBanner />
    </>
  );
}

function TroubleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const trouble = useNotebookStore(({ lastSync, refusals }) => {
    if (lastSync === 'failed' || lastSync === 'unstored') return lastSync;
    return refusals.size > 0 ? 'someRefused' : null;
  });
  const reason = useNotebookStore(notebook => notebook.turnedAway);
  if (!online) return <Banner icon="cloud-offline-outline" message={t('notebook.sync.offline')} />;
  if (!trouble) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={[t(`notebook.sync.${trouble}`), reason].filter(Boolean).join(' ')}
      action={{ label: t('common.retry'), onPress: refreshNotebook }}
    />
  );
}

/** The badge while any of the entries is unconfirmed, with the server's reason if it refused one. */
export function PendingMark({ entries }: { entries: readonly Entry[] }): ReactElement | null {
  const { t } = useTranslation();
  const refusals = useNotebookStore(notebook => notebook.refusals);
  const pending = entries.filter(entry => entry.pendingSync);
  if (pending.length === 0) return null;
  const reason = pending.map(({ record }) => refusals.get(record.id)).find(Boolean);
  return (
    <View style={styles.mark}>
      <Tag label={t('notebook.sync.pending')} />
      <InlineError error={reason && t('notebook.sync.refused', { reason })} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'flex-start', gap: space.xs, marginTop: space.xs },
});
