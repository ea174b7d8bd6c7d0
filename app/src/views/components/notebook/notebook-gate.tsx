import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshNotebook, useNotebookStore } from '~/store/notebook';
import { EmptyState } from '../empty-state';
import { NotFoundState } from '../not-found-state';
import { SignInGate } from '../sign-in-gate';
import { ListSkeleton } from '../skeleton';

/** Shows its children once the signed-in user's notebook is read from the phone's storage. */
export function NotebookGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const status = useNotebookStore(notebook => notebook.status);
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

/** For a link to an entry that is not here, which the first sync may yet bring. */
export function MissingEntry(): ReactElement {
  const { t } = useTranslation();
  const awaited = useNotebookStore(notebook => notebook.lastSync === null);
  if (awaited) return <ListSkeleton />;
  return <NotFoundState title={t('notebook.gone.title')} message={t('notebook.gone.message')} />;
}
