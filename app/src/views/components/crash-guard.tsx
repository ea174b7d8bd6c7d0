import { type ReactElement, type ReactNode, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { forgetReplies, forgetSavedCopies } from '~/lib/query/stored-cache';
import { EmptyState } from './empty-state';

/** Keeps a fault in one screen from taking the app down. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  const [hasCrashed, setCrashed] = useState(false);
  // A reply that an older release stored may be the cause, so the screen first tries without them.
  const retry = (): void => {
    forgetSavedCopies();
    setCrashed(true);
  };
  if (!hasCrashed) {
    return (
      <ErrorBoundary key="first" fallback={null} onError={retry}>
        {children}
      </ErrorBoundary>
    );
  }
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={forgetReplies}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}
