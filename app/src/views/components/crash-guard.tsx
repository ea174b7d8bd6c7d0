import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { forgetReplies } from '~/lib/query/stored-cache';
import { EmptyState } from './empty-state';

/** Keeps a fault in one screen from taking the app down. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    // A saved reply may be the cause, and would break the screen at every launch.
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
