import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { forgetReplies, forgetSavedCopies } from '~/lib/query/stored-cache';
import { EmptyState } from './empty-state';

/** Keeps a fault in one screen from taking the app down. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  // A reply that an older release stored may be the cause, so the screen starts again without them.
  useLayoutEffect(() => {
    if (forgetSavedCopies()) resetErrorBoundary();
  }, [resetErrorBoundary]);
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: () => { forgetReplies(); resetErrorBoundary(); } }}
    />
  );
}
