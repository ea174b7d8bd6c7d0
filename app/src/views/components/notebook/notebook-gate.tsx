import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshNotebook, syncNotebook, useNotebookStore } from '~/store/notebook';
import { EmptyState } from '../empty-state';
import { NotFoundState } from '../not-found-state';
import { SignInGate } from '../sign-in-gate';
import { ListSkeleton } from '../skeleton';
import { SyncBanner } from './sync-status';

/** Shows its children once the signed-in user's notebook is read, and syncs it as they open. */
export function NotebookGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const status = useNotebookStore(notebook => notebook.status);
  useFocusEffect(syncNotebook);
  return (
    <SignInGate reason="notebook">
      {status === 'loading' && <ListSkeleton />}
      {status === 'ready' && children}
      {status === 'unreadable' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('notebook.unreadable.title')}
          message={t('notebook.unreadable.message')}
          action={{ label: t('common.retry'), onPress: refreshNotebook }}
        />
      )}
    </SignInGate>
  );
}

/** Shows its children, which say that something is not there, only once the server has been heard. */
export function OnceSynced({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasCopy = useNotebookStore(notebook => notebook.cursor !== null);
  const hasTried = useNotebookStore(notebook => notebook.lastSync !== null);
  if (hasCopy) return children;
  if (!hasTried) return <ListSkeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('notebook.notLoaded.title')}
      message={t('notebook.notLoaded.message')}
    />
  );
}

/** For a link to an entry that is not here, which a sync may yet bring. */
export function MissingEntry(): ReactElement {
  const { t } = useTranslation();
  const awaited = useNotebookStore(notebook => notebook.lastSync === null);
  if (awaited) return <ListSkeleton />;
  return (
    <>
      <SyncBanner />
      <OnceSynced>
        <NotFoundState title={t('notebook.gone.title')} message={t('notebook.gone.message')} />
      </OnceSynced>
    </>
  );
}
